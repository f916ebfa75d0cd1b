import { type Kind, QUICK_QUESTIONS } from '@mercado-textil/domain';
import { useOnline } from '../../hooks/useOnline';
import { useTexts } from '../../i18n';
import { Chip, ChipRow } from '..';
import { Section } from './Section';
import type { Contact } from './useContact';

/** Each opens WhatsApp with its own last sentence. */
export function QuickQuestions({ kind, contact }: { kind: Kind; contact: Contact }) {
    const words = useTexts().listing.contact[kind];
    const online = useOnline();
    return (
        <Section title={words.title}>
            <ChipRow>
                {QUICK_QUESTIONS.map((question) => (
                    <Chip
                        key={question}
                        label={words[question]}
                        disabled={!online}
                        onPress={() => contact.start('contact_whatsapp', question)}
                    />
                ))}
            </ChipRow>
        </Section>
    );
}
