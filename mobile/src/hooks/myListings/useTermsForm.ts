import type { Listing, ListingChanges, SellingUnit } from '@mercado-textil/domain';
import { PRICE_PLACES, formatMoney, quantityPlaces } from '@mercado-textil/domain/amounts';
import { typedField } from '@mercado-textil/domain/api/fields';
import { amountToText, parseAmount } from '@mercado-textil/domain/input/amount';
import { soldBy } from '@mercado-textil/domain/listing/pricing';
import { useState } from 'react';
import { z } from 'zod';
import { useTexts } from '../../i18n';
import { unlessUnconfirmed } from '../../services/attempts';
import { StaleEdit, changeListing } from '../../services/posting/changeListing';
import { toast } from '../../services/toast';
import { useForm } from '../useForm';

const optionalAmount = (places: number, unit: SellingUnit) =>
    typedField<number | null>((text) => (text.trim() ? parseAmount(text, places, unit) : { value: null }));

const textOf = (amount: number | null, places: number) => (amount === null ? '' : amountToText(amount, places));

/** The value that was on screen when the seller began to type over it. */
function useValueSeen(current: number | null, touched: boolean) {
    const [seen, setSeen] = useState(current);
    if (!touched && seen !== current) setSeen(current);
    return [seen, setSeen] as const;
}

export type TermsForm = ReturnType<typeof useTermsForm>;

/**
 * Changes a listing's price or stock from its row. A field that is not touched is not sent, and one that has changed
 * elsewhere meanwhile is not overwritten until the seller has been told.
 */
export function useTermsForm(listing: Listing, onSaved?: () => void) {
    const { common, myListings, tradeTerms } = useTexts();
    const unit = soldBy(listing);
    const places = quantityPlaces(unit);
    const [firstTier] = listing.priceTiers;
    const newPrice = optionalAmount(PRICE_PLACES, unit).refine(
        (price) => !firstTier || (price ?? 0) > firstTier.price,
        tradeTerms.tiers.staysAbove(formatMoney(firstTier?.price ?? 0)),
    );
    const newQuantity = optionalAmount(places, unit);
    const form = useForm(
        z.object({ price: newPrice, quantity: newQuantity }),
        { price: textOf(listing.price, PRICE_PLACES), quantity: textOf(listing.quantityLeft, places) },
        { live: true },
    );
    const [expectedPrice, setExpectedPrice] = useValueSeen(listing.price, 'price' in form.touched);
    const [expectedQuantity, setExpectedQuantity] = useValueSeen(listing.quantityLeft, 'quantity' in form.touched);

    const save = () =>
        form.submit(async ({ price, quantity }) => {
            const changes: ListingChanges = {
                ...('price' in form.touched && { price, expectedPrice }),
                ...('quantity' in form.touched && { quantity, expectedQuantity }),
            };
            if (Object.keys(changes).length > 0) {
                const saved = await changeListing(listing, changes).catch((error: unknown) => {
                    // The seller is now told the real value, so saving again is a choice.
                    if (error instanceof StaleEdit) {
                        if (error.code === 'stale_price') setExpectedPrice(error.current.price);
                        else setExpectedQuantity(error.current.quantityLeft);
                    }
                    return unlessUnconfirmed(error);
                });
                if (!saved) return;
                toast.success(changes.quantity === 0 ? myListings.done.sold : common.saved);
            }
            if (onSaved) onSaved();
            else form.reset();
        });

    const sellsOut = listing.kind === 'offer' && newQuantity.safeParse(form.values.quantity).data === 0;
    return { ...form, save, sellsOut };
}
