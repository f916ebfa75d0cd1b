import type { ListingCard } from '@mercado-textil/domain';
import { quickQuestionsFor } from '@mercado-textil/domain/interest/quickQuestions';
import type { Contact } from '../../hooks/detail/useContact';
import { useOnline } from '../../hooks/useOnline';
import { useTexts } from '../../i18n';
import { Chip, ChipRow } from '../kit';
import { Section } from './Section';

/** Each opens WhatsApp with its own last sentence. */
export function QuickQuestions({ listing, contact }: { listing: ListingCard; contact: Contact }) {
    const words = useTexts().listing.contact[listing.kind];
    const online = useOnline();
    return (
        <Section title={words.title}>
            <ChipRow>
                {quickQuestionsFor(listing).map((question) => (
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
