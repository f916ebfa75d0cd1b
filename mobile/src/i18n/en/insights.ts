import type { insights as source } from '../es/insights';

export const insights: typeof source = {
    title: 'How the market is doing',
    tabs: { weeks: 'Weeks', searches: 'Searches' },
    weeks: {
        title: 'New each week',
        samples: 'These are sample figures.',
        columns: { start: 'Week', members: 'Members', listings: 'Listings', contacts: 'Contacts' },
    },
    misses: {
        title: 'Searched for and not found',
        none: 'There are no searches without results for now.',
        hint: 'Tap a search to say what listings call it.',
        people: (count) => (count === 1 ? '1 person' : `${count} people`),
    },
    synonyms: {
        title: 'Synonyms',
        add: 'Add synonym',
        words: 'When people search for',
        alsoFinds: 'Also search for',
        hint: 'It applies at once, to saved searches too.',
        save: 'Save synonym',
        added: 'Synonym added',
        finds: (words) => `Also searches for: ${words}`,
        remove: (words, alsoFinds) => `Stop searching for ${alsoFinds} as ${words}`,
        removed: 'Synonym removed',
    },
};
