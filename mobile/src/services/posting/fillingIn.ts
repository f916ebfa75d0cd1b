import type { AdvertProduct, User } from '@mercado-textil/domain';
import { readTitle } from '@mercado-textil/domain/advert';
import type { DraftForm } from '../../stores/draftSchema';
import { chosenSubcategory, formFrom } from './draftForm';
import { hasWriting, newDraft } from './drafts';
import { QUESTIONS } from './questions';

/** The fields that a reading gave, as `filledIn` names them. */
const pathsOf = ({ attributes = {}, description, ...fields }: AdvertProduct) => [
    ...Object.entries(fields).flatMap(([key, value]) => (value === undefined || key in QUESTIONS ? [] : key)),
    ...Object.keys(attributes).map((key) => `attributes.${key}`),
];

/**
 * The whole form for a pasted advert. A kind, category or place chosen just before pasting stays unless the advert
 * states another. If the form had writing, those choices were about that, and go with it.
 */
export function formFromAdvert(advert: AdvertProduct, current: DraftForm, owner: User): DraftForm {
    const { kind, category, subcategory, state, municipality } = hasWriting(current) ? newDraft(owner).form : current;
    const keepsPlace = !advert.state || (advert.state === state && !advert.municipality);
    return {
        ...formFrom(advert),
        kind: advert.kind ?? kind,
        ...(!advert.category && { category, subcategory }),
        ...(keepsPlace && { state, municipality }),
        filledIn: pathsOf(advert),
    };
}

/**
 * The changes for a title being typed. The details that it names are filled in, and follow it as it changes. What the
 * poster has typed or cleared themselves is left alone.
 */
export function changesForTitle(form: DraftForm, title: string): Partial<DraftForm> {
    const read = (text: string) => formFrom(readTitle(text, chosenSubcategory(form)?.name.es));
    const [before, after] = [read(form.title), read(title)];
    const filledIn = new Set(form.filledIn);
    filledIn.delete('title');

    function follow<Value>(path: string, current: Value, was: Value, is: Value): Value {
        const isOurs = !current || (current === was && filledIn.has(path));
        if (was === is || !isOurs) return current;
        if (is) filledIn.add(path);
        else filledIn.delete(path);
        return is;
    }

    const attributes = { ...form.attributes };
    for (const key of Object.keys({ ...before.attributes, ...after.attributes })) {
        const value = follow(`attributes.${key}`, attributes[key], before.attributes[key], after.attributes[key]);
        attributes[key] = value ?? '';
    }
    const condition = follow('condition', form.condition, before.condition, after.condition);
    return { title, attributes, ...(condition !== form.condition && { condition }), filledIn: [...filledIn] };
}
