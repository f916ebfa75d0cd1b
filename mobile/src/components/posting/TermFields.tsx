import type { SellingUnit } from '@mercado-textil/domain';
import { PRICE_TO_AGREE, formatPrice, formatQuantity, quantityPlaces, unitName } from '@mercado-textil/domain/amounts';
import { useLanguage, useTexts } from '../../i18n';
import { AmountField } from './AmountField';

interface TermFieldProps {
    unit: SellingUnit;
    value: string;
    onChangeText: (text: string) => void;
    hint?: string;
    error?: string;
}

export function PriceField({ unit, ...field }: TermFieldProps) {
    const language = useLanguage();
    return (
        <AmountField
            {...field}
            label={useTexts().posting.terms.price}
            unit={unit}
            prefix="$"
            placeholder={PRICE_TO_AGREE[language]}
            describe={(price) => formatPrice(price, unit, language, { exact: true })}
        />
    );
}

export function QuantityField({ unit, ...field }: TermFieldProps) {
    const language = useLanguage();
    return (
        <AmountField
            {...field}
            optional
            label={useTexts().posting.terms.quantity}
            unit={unit}
            places={quantityPlaces(unit)}
            suffix={unitName(unit, language, 2)}
            describe={(quantity) => formatQuantity(quantity, unit, language)}
        />
    );
}
