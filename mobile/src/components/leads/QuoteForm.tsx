import type { Listing } from '@mercado-textil/domain';
import { perUnit } from '@mercado-textil/domain/amounts';
import { QUOTE_NOTE_MAX, formatQuotePrice } from '@mercado-textil/domain/interest/quotes';
import { soldBy } from '@mercado-textil/domain/listing/pricing';
import { useQuoteForm } from '../../hooks/leads/useQuoteForm';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useLanguage, useTexts } from '../../i18n';
import { ListingLine } from '../contact/ListingLine';
import { ReplyConsent } from '../contact/ReplyConsent';
import { UnopenedDialog } from '../detail/UnopenedDialog';
import { Button, Card, ErrorBox, RowGroup, Screen, SwitchRow, TextField, TipBox } from '../kit';
import { AmountField } from '../posting/AmountField';
import { OfferPicker } from './OfferPicker';

export function QuoteForm({ request }: { request: Listing }) {
    const words = useTexts().leads.quote;
    const language = useLanguage();
    const offline = useOfflineReason();
    const form = useQuoteForm(request);
    const { offer, plusVat } = form.values;
    const unit = soldBy(offer ?? request);

    const footer = (
        <>
            <ErrorBox message={form.problem} />
            <ReplyConsent listingId={request.id} />
            <Button
                variant="whatsapp"
                icon="logo-whatsapp"
                label={words.send}
                loading={form.busy}
                disabledReason={offline}
                onPress={form.send}
            />
        </>
    );
    return (
        <Screen title={words.title} back="close" footer={footer}>
            <Card>
                <ListingLine listing={request} />
            </Card>
            {form.replacesEarlier && <TipBox tone="info" icon="information-circle-outline" message={words.replaces} />}
            <OfferPicker request={request} value={offer} onChange={form.chooseOffer} />
            <AmountField
                label={words.price}
                prefix="$"
                suffix={perUnit(unit, language)}
                unit={unit}
                describe={(price) => formatQuotePrice({ price, plusVat }, unit, language)}
                {...form.field('price')}
            />
            <RowGroup>
                <SwitchRow label={words.plusVat} value={plusVat} onChange={(value) => form.set('plusVat', value)} />
            </RowGroup>
            <TextField optional label={words.days} inputMode="numeric" {...form.field('days')} />
            <TextField
                optional
                multiline
                label={words.note}
                hint={words.noteHint}
                maxLength={QUOTE_NOTE_MAX}
                {...form.field('note')}
            />
            {form.unopened && <UnopenedDialog contact={form.unopened} onClose={form.dismissUnopened} />}
        </Screen>
    );
}
