import type { Language, Listing } from '@mercado-textil/domain';
import { PRICE_PLACES, formatMoney, formatQuantity, quantityPlaces } from '@mercado-textil/domain/amounts';
import { FAILURES } from '@mercado-textil/domain/api';
import { typedField } from '@mercado-textil/domain/api/fields';
import { complain, validate } from '@mercado-textil/domain/api/validate';
import { amountToText, parseAmount } from '@mercado-textil/domain/input/amount';
import { INPUT_PROBLEMS } from '@mercado-textil/domain/input/problems';
import { saleTotal, stockAfterSale } from '@mercado-textil/domain/sales/stock';
import { priceFor, soldBy, tierFor } from '@mercado-textil/domain/listing/pricing';
import { useState } from 'react';
import { z } from 'zod';
import { useLanguage, useTexts } from '../../i18n';
import { unlessUnconfirmed } from '../../services/attempts';
import { hasUnseenSale, recordSale } from '../../services/sales';
import { toast } from '../../services/toast';
import { useForm } from '../useForm';

function saleFields(listing: Listing) {
    const oversold = (language: Language) =>
        FAILURES.oversold[language].replace(
            '{quantity}',
            formatQuantity(listing.quantityLeft ?? 0, soldBy(listing), language),
        );
    return z.object({
        quantity: typedField((text) => parseAmount(text, quantityPlaces(soldBy(listing)), soldBy(listing))).transform(
            (sold, context) => {
                const stock = stockAfterSale(listing, sold);
                if ('left' in stock) return { sold, left: stock.left };
                const { problem } = stock;
                const text =
                    problem === 'oversold' ? { es: oversold('es'), en: oversold('en') } : INPUT_PROBLEMS[problem];
                complain(context, text);
                return z.NEVER;
            },
        ),
        unitPrice: typedField((text) => parseAmount(text, PRICE_PLACES, soldBy(listing))),
    });
}

export function useSaleForm(listing: Listing, startsWithAll: boolean, onRecorded: () => void) {
    const { sales } = useTexts();
    const language = useLanguage();
    const schema = saleFields(listing);
    const everything = amountToText(listing.quantityLeft ?? 0, quantityPlaces(soldBy(listing)));
    // The price follows the quantity's tier until the seller types one.
    const [pricedFor, setPricedFor] = useState(0);
    const proposed = priceFor(listing, pricedFor);
    const form = useForm(
        schema,
        {
            quantity: startsWithAll ? everything : '',
            unitPrice: proposed === null ? '' : amountToText(proposed),
        },
        { live: true },
    );

    const quantity = schema.shape.quantity.safeParse(form.values.quantity).data;
    if ((quantity?.sold ?? 0) !== pricedFor) setPricedFor(quantity?.sold ?? 0);
    const unitPrice = schema.shape.unitPrice.safeParse(form.values.unitPrice).data;
    const checked = validate(schema, form.values, language);
    // Too large a quantity is flagged while typing. A zero is not, since it may become "0.5".
    const typed = parseAmount(form.values.quantity, quantityPlaces(soldBy(listing)), soldBy(listing));
    const typedProblem =
        !form.busy && 'value' in typed && typed.value > 0 && 'fields' in checked ? checked.fields.quantity : undefined;

    const submit = () =>
        form.submit(async (valid) => {
            const body = { quantity: valid.quantity.sold, unitPrice: valid.unitPrice };
            // Most likely this is that same sale, entered again or corrected.
            if (await hasUnseenSale(listing.id)) return;
            if (!(await recordSale(listing, body).catch(unlessUnconfirmed))) return;
            onRecorded();
            const total = Number(saleTotal(body.quantity, body.unitPrice));
            toast.success(sales.recorded(formatQuantity(body.quantity, soldBy(listing), language), formatMoney(total)));
        });

    return {
        quantityField: { ...form.field('quantity'), error: form.errors.quantity ?? typedProblem },
        priceField: form.field('unitPrice'),
        tier: unitPrice === proposed ? tierFor(listing, pricedFor) : undefined,
        left: quantity?.left,
        total: quantity && unitPrice !== undefined ? Number(saleTotal(quantity.sold, unitPrice)) : undefined,
        sellAll: () => form.set('quantity', everything),
        problem: form.problem,
        busy: form.busy,
        submit,
    };
}
