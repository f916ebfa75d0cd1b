import type { Listing, ListingChanges, SellingUnit } from '@mercado-textil/domain';
import { PRICE_PLACES, formatMoney, quantityPlaces } from '@mercado-textil/domain/amounts';
import { typedField } from '@mercado-textil/domain/api/fields';
import { amountToText, parseAmount } from '@mercado-textil/domain/input/amount';
import { soldBy } from '@mercado-textil/domain/listing/pricing';
import { useState } from 'react';
import { z } from 'zod';
import { useTexts } from '../../i18n';
import { unlessUnconfirmed } from '../../services/attempts';
import { StaleStock, changeListing } from '../../services/posting/changeListing';
import { toast } from '../../services/toast';
import { useForm } from '../useForm';
import { useLatestListing } from './useLatestListing';

const optionalAmount = (places: number, unit: SellingUnit) =>
    typedField<number | null>((text) => (text.trim() ? parseAmount(text, places, unit) : { value: null }));

const textOf = (amount: number | null, places: number) => (amount === null ? '' : amountToText(amount, places));

/** Changes a listing's price or stock from its row. A field that is not touched is not sent. */
export function useTermsForm(row: Listing, onSaved: () => void) {
    const { common, myListings, tradeTerms } = useTexts();
    const listing = useLatestListing(row);
    const unit = soldBy(listing);
    const places = quantityPlaces(unit);
    const [firstTier] = listing.priceTiers;
    const newPrice = optionalAmount(PRICE_PLACES, unit).refine(
        (price) => !firstTier || (price ?? 0) > firstTier.price,
        tradeTerms.tiers.staysAbove(formatMoney(firstTier?.price ?? 0)),
    );
    const form = useForm(
        z.object({ price: newPrice, quantity: optionalAmount(places, unit) }),
        { price: textOf(listing.price, PRICE_PLACES), quantity: textOf(listing.quantityLeft, places) },
        { live: true },
    );
    // The stock that was on screen when the seller began to type over it.
    const [expectedQuantity, setExpectedQuantity] = useState(listing.quantityLeft);
    if (!('quantity' in form.touched) && expectedQuantity !== listing.quantityLeft)
        setExpectedQuantity(listing.quantityLeft);

    const save = () =>
        form.submit(async ({ price, quantity }) => {
            const changes: ListingChanges = {
                ...('price' in form.touched && { price }),
                ...('quantity' in form.touched && { quantity, expectedQuantity }),
            };
            if (Object.keys(changes).length > 0) {
                const saved = await changeListing(listing, changes).catch((error: unknown) => {
                    // The seller is now told the real stock, so saving again is a choice.
                    if (error instanceof StaleStock) setExpectedQuantity(error.quantityLeft);
                    return unlessUnconfirmed(error);
                });
                if (!saved) return;
                toast.success(changes.quantity === 0 ? myListings.done.sold : common.saved);
            }
            onSaved();
        });

    return { ...form, listing, save };
}
