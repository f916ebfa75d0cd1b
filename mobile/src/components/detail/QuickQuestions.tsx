import type { Kind } from '@mercado-textil/domain';
import { QUICK_QUESTIONS } from '@mercado-textil/domain/interest/contactMessage';
import type { Contact } from '../../hooks/detail/useContact';
import { useOnline } from '../../hooks/useOnline';
import { useTexts } from '../../i18n';
import { Chip, ChipRow } from '../kit';
import { Section } from './Section';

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
