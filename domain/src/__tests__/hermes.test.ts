import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { hasHermes, runOnNodeAndHermes } from '../../../tests/hermes/engines';

const FIXTURES = join(__dirname, '../../../tests/fixtures');

/** Every `text` of every fixture: adverts, amounts, phones and the rest. */
function fixtureTexts(): string[] {
    const texts = new Set(['🔥 Plancha para sublimar 38x38 $4,500']);
    for (const name of readdirSync(FIXTURES, { recursive: true }).filter((file) => file.endsWith('.json'))) {
        JSON.parse(readFileSync(join(FIXTURES, name), 'utf8'), (key, value) => {
            if (key === 'text' && typeof value === 'string') texts.add(value);
            return value;
        });
    }
    return [...texts];
}

(hasHermes ? it : it.skip)('reads every fixture on Hermes, the phones’ engine, as it does on Node', () => {
    const texts = fixtureTexts();
    const { node, hermes } = runOnNodeAndHermes(
        `import { readTexts } from './readTexts'; print(JSON.stringify(readTexts(${JSON.stringify(texts)})));`,
    );
    expect(texts.length).toBeGreaterThan(200);
    expect(node).toHaveLength(texts.length);
    expect(hermes).toEqual(node);
});
