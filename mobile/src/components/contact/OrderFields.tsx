import type { ListingCard } from '@mercado-textil/domain';
import { formatMoney, formatQuantity, quantityPlaces, unitName } from '@mercado-textil/domain/amounts';
import { colorName } from '@mercado-textil/domain/listing/colors';
import { formatListingPrice, priceFor, soldBy } from '@mercado-textil/domain/listing/pricing';
import { saleTotal } from '@mercado-textil/domain/sales/stock';
import type { Contact } from '../../hooks/detail/useContact';
import { useLanguage, useTexts } from '../../i18n';
import { Section } from '../detail/Section';
import { Chip, ChipRow, Text } from '../kit';
import { Swatch } from '../listing/Swatch';
import { AmountField } from '../posting/AmountField';

/** An offer's colors and a quantity, for the WhatsApp text. It shows nothing where there is nothing to choose. */
export function OrderFields({ listing, order }: { listing: ListingCard; order: Contact['order'] }) {
    const words = useTexts().leads.order;
    const language = useLanguage();
    const unit = soldBy(listing);
    const hasColors = order.colors.length > 1;
    const hasQuantity = unit !== 'service' && listing.quantityLeft !== 1;
    if (listing.kind !== 'offer' || !(hasColors || hasQuantity)) return null;

    function describe(quantity: number) {
        const price = priceFor(listing, quantity);
        const amount = formatQuantity(quantity, unit, language);
        if (price === null) return amount;
        const total = formatMoney(Number(saleTotal(quantity, price)));
        return `${amount} × ${formatListingPrice({ ...listing, price }, language)} = ${total}`;
    }

    return (
        <Section title={words.title}>
            <Text variant="small" color="muted">
                {words.hint}
            </Text>
            {hasColors && (
                <ChipRow>
                    {order.colors.map((name) => (
                        <Chip
                            key={name}
                            leading={<Swatch name={name} />}
                            label={colorName(name, language)}
                            selected={name === order.chosen.color}
                            onPress={() => order.setColor(name === order.chosen.color ? undefined : name)}
                        />
                    ))}
                </ChipRow>
            )}
            {hasQuantity && (
                <AmountField
                    label={words.quantity}
                    places={quantityPlaces(unit)}
                    unit={unit}
                    suffix={unitName(unit, language, 2)}
                    describe={describe}
                    value={order.quantityText}
                    onChangeText={order.setQuantityText}
                />
            )}
        </Section>
    );
}
