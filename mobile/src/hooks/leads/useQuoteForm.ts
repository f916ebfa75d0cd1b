import type { FieldErrors, Language, Listing, QuoteInput } from '@mercado-textil/domain';
import { PRICE_PLACES } from '@mercado-textil/domain/amounts';
import { amountToText } from '@mercado-textil/domain/input/amount';
import { QUOTE_DAYS_MAX, offerPriceFor } from '@mercado-textil/domain/interest/quotes';
import { soldBy } from '@mercado-textil/domain/listing/pricing';
import { useQuery } from '@tanstack/react-query';
import { currentTexts } from '../../i18n';
import { ownQuoteQuery, recordContact } from '../../services/events';
import { toast } from '../../services/toast';
import { readAmount } from '../../utils/readAmount';
import { useContactLink } from '../detail/useContactLink';
import { type Checked, useCheckedForm } from '../useForm';
import { useGoBack } from '../useGoBack';
import { useLeaveQuestion } from '../useLeaveQuestion';

const EMPTY = { offer: null as Listing | null, price: '', plusVat: false, days: '', note: '' };

function checkQuote(request: Listing, values: typeof EMPTY, language: Language): Checked<QuoteInput> {
    const words = currentTexts().leads.quote;
    const { offer, plusVat, note } = values;
    const fields: FieldErrors = {};

    const { amount, problem } = readAmount(values.price, language, PRICE_PLACES, soldBy(offer ?? request));
    const price = amount ?? undefined;
    if (problem) fields.price = problem;
    else if (price === undefined && !offer) fields.price = words.priceMissing;

    const days = values.days.trim() ? Number(/^\s*(\d+)\s*(d[ií]as?|days?)?\s*$/i.exec(values.days)?.[1]) : undefined;
    if (days !== undefined && !(days <= QUOTE_DAYS_MAX)) fields.days = words.daysInvalid(QUOTE_DAYS_MAX);

    return Object.keys(fields).length > 0 ? { fields } : { value: { price, plusVat, days, note, offerId: offer?.id } };
}

export function useQuoteForm(request: Listing) {
    const earlier = useQuery(ownQuoteQuery(request.id)).data;
    const initial = earlier
        ? {
              offer: earlier.offer,
              // A price for another unit would be wrong for this one.
              price:
                  earlier.price !== null && earlier.unit === soldBy(earlier.offer ?? request)
                      ? amountToText(earlier.price)
                      : '',
              plusVat: earlier.plusVat ?? false,
              days: earlier.days?.toString() ?? '',
              note: earlier.note ?? '',
          }
        : EMPTY;
    const form = useCheckedForm((values, language) => checkQuote(request, values, language), initial, { live: true });
    const link = useContactLink();
    const goBack = useGoBack();
    const { offer, price, days, note } = form.touched;
    const markSaved = useLeaveQuestion(Boolean(offer || price || days || note));

    function chooseOffer(chosen: Listing | null) {
        const asked = chosen && offerPriceFor(chosen, request);
        form.set('offer', chosen);
        form.set('price', asked === null ? '' : amountToText(asked));
        form.set('plusVat', chosen?.plusVat ?? false);
    }

    function finish() {
        markSaved();
        toast.success(currentTexts().leads.quote.sent);
        goBack();
    }

    const type = 'contact_whatsapp';
    const send = () =>
        form.submit(async (quote) => {
            if (await link.open(type, 'quote', () => recordContact({ listingId: request.id, type, quote }))) finish();
        });

    // The quote is recorded even where WhatsApp did not open.
    function dismissUnopened() {
        link.dismiss();
        markSaved();
        toast.success(currentTexts().leads.quote.sent);
    }

    return { ...form, replacesEarlier: Boolean(earlier), chooseOffer, send, unopened: link.unopened, dismissUnopened };
}
