import fc from 'fast-check';
import { JsonText } from '../../jsonText';
import { CardStore } from '../cardStore';

const read = (store, position) => new JsonText(`{${store.get(position)}}`).parse();
const cardWith = (title, businessName = 'Taller') => ({ id: 'a', title, businessName, state: 'PUE', kind: 'offer' });

it('gives back any card as it was', () => {
    const store = new CardStore();
    const text = fc.string({ unit: 'binary' });
    fc.assert(
        fc.property(text, text, (title, name) => {
            expect(read(store, store.add(cardWith(title, name)))).toEqual(cardWith(title, name));
        }),
    );
});

it('loses the oldest cards when it is full, and never gives another in their place', () => {
    const store = new CardStore();
    const titles = Array.from({ length: 100 }, (_, at) => `${at}`.padEnd(700_000 + at, 'x'));
    const positions = titles.map((title) => store.add(cardWith(title)));
    const firstKept = positions.findIndex((position) => store.get(position));

    expect(firstKept).toBeGreaterThan(50);
    expect(firstKept).toBeLessThan(60);
    expect(
        positions.slice(firstKept).every((position, at) => read(store, position).title === titles[firstKept + at]),
    ).toBe(true);
});
