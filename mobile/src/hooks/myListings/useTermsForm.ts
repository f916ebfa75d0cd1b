import type { Listing, ListingChanges } from '@mercado-textil/domain';
import { PRICE_PLACES, quantityPlaces } from '@mercado-textil/domain/amounts';
import { typedField } from '@mercado-textil/domain/api/fields';
import { amountToText, parseAmount } from '@mercado-textil/domain/input/amount';
import { useState } from 'react';
import { z } from 'zod';
import { useTexts } from '../../i18n';
import { StaleStock, changeListing } from '../../services/posting/changeListing';
import { toast } from '../../services/toast';
import { useForm } from '../useForm';

const optionalAmount = (places: number) =>
    typedField<number | null>((text) => (text.trim() ? parseAmount(text, places) : { value: null }));

const textOf = (amount: number | null, places: number) => (amount === null ? '' : amountToText(amount, places));

/** Changes a listing's price or stock from its row. */
export function useTermsForm(listing: Listing, onSaved: () => void) {
    const { common, myListings } = useTexts();
    const places = quantityPlaces(listing.unit);
    const [expectedQuantity, setExpectedQuantity] = useState(listing.quantityLeft);
    const form = useForm(z.object({ price: optionalAmount(PRICE_PLACES), quantity: optionalAmount(places) }), {
        price: textOf(listing.price, PRICE_PLACES),
        quantity: textOf(listing.quantityLeft, places),
    });

    const save = () =>
        form.submit(async ({ price, quantity }) => {
            const changes: ListingChanges = {
                ...(price !== listing.price && { price }),
                ...(quantity !== listing.quantityLeft && { quantity, expectedQuantity }),
            };
            if (Object.keys(changes).length > 0) {
                const saved = await changeListing(listing.id, changes).catch((error: unknown) => {
                    // The seller is now told the real stock, so saving again is a choice.
                    if (error instanceof StaleStock) setExpectedQuantity(error.quantityLeft);
                    throw error;
                });
                toast.success(saved.status === 'sold' ? myListings.done.sold : common.saved);
            }
            onSaved();
        });

    return { ...form, save };
}
