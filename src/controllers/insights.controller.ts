import type { api } from '@mercado-textil/domain';
import { listMissedSearches } from '../services/insights/missedSearches.service';
import { addSynonym, listSynonyms, removeSynonym } from '../services/insights/synonyms.service';
import { marketWeeks } from '../services/insights/weeks.service';
import type { Controller } from './controller';

const onlyPage = <Item>(items: Item[]) => ({ items, nextCursor: null });

export const weeks: Controller<typeof api.marketWeeks> = ({ context }) => marketWeeks(context).then(onlyPage);

export const misses: Controller<typeof api.missedSearches> = ({ context }) =>
    listMissedSearches(context).then(onlyPage);

export const synonyms: Controller<typeof api.synonyms> = ({ context }) => listSynonyms(context).then(onlyPage);

export const add: Controller<typeof api.addSynonym> = ({ context, body }) => addSynonym(context, body);

export const remove: Controller<typeof api.removeSynonym> = ({ context, params }) => removeSynonym(context, params.id);
