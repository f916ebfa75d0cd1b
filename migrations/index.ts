import { accounts } from './001_accounts';
import { listings } from './002_listings';
import { search } from './003_search';
import { interest } from './004_interest';
import { sales } from './005_sales';
import { statistics } from './006_statistics';
import { trust } from './007_trust';
import { speed } from './008_speed';
import { searchChanges } from './009_search_changes';
import { searchSteps } from './010_search_steps';
import { idempotency } from './011_idempotency';
import { writtenTexts } from './012_written_texts';
import { abuseLimits } from './013_abuse_limits';
import { tradeTerms } from './014_trade_terms';
import { photoRemoval } from './015_photo_removal';
import { writtenProfiles } from './016_written_profiles';
import { searchInMemory } from './017_search_in_memory';
import { imports } from './018_imports';
import { leads } from './019_leads';
import { defences } from './020_defences';
import { matching } from './021_matching';
import { insights } from './022_insights';
import { moderationIndexes } from './023_moderation_indexes';

/** Applied in order, once each. A released migration never changes: add another. */
export const MIGRATIONS: Record<string, string> = {
    '001_accounts': accounts,
    '002_listings': listings,
    '003_search': search,
    '004_interest': interest,
    '005_sales': sales,
    '006_statistics': statistics,
    '007_trust': trust,
    '008_speed': speed,
    '009_search_changes': searchChanges,
    '010_search_steps': searchSteps,
    '011_idempotency': idempotency,
    '012_written_texts': writtenTexts,
    '013_abuse_limits': abuseLimits,
    '014_trade_terms': tradeTerms,
    '015_photo_removal': photoRemoval,
    '016_written_profiles': writtenProfiles,
    '017_search_in_memory': searchInMemory,
    '018_imports': imports,
    '019_leads': leads,
    '020_defences': defences,
    '021_matching': matching,
    '022_insights': insights,
    '023_moderation_indexes': moderationIndexes,
};
