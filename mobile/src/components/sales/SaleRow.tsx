import type { ListingStatistics, Sale } from '@mercado-textil/domain';
import { formatMoney, formatQuantity } from '@mercado-textil/domain/amounts';
import { canDeleteSale } from '@mercado-textil/domain/sales/stock';
import { soldBy } from '@mercado-textil/domain/listing/pricing';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../constants/theme';
import { useOnline } from '../../hooks/useOnline';
import { useLanguage, useTexts } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import { deleteSale } from '../../services/sales';
import { Card, IconButton, Text, confirm, toast } from '../kit';

export function SaleRow({ sale, listing }: { sale: Sale; listing: ListingStatistics['listing'] }) {
    const { common, sales } = useTexts();
    const language = useLanguage();
    const online = useOnline();
    const quantity = formatQuantity(sale.quantity, soldBy(listing), language);
    const deletable = canDeleteSale(sale.createdAt);

    async function askToDelete() {
        if (!online) return toast.error(common.noConnection);
        const message =
            `${sales.deleteMessage(quantity)} ${listing.status === 'sold' && listing.quantityLeft === 0 ? sales.reopens : ''}`.trim();
        const question = { title: sales.deleteTitle, message, confirmLabel: sales.deleteConfirm, danger: true };
        if (await confirm(question)) await deleteSale(sale.id).then(() => toast.success(sales.deleted), toast.error);
    }

    return (
        <Card flush style={[styles.row, deletable && styles.endsInButton]}>
            <View accessible style={styles.cells}>
                <View style={styles.what}>
                    <Text>{sales.quantityAt(quantity, formatMoney(sale.unitPrice))}</Text>
                    <Text variant="small" color="muted">
                        {formatDate(sale.createdAt, language, 'dayAndTime')}
                    </Text>
                </View>
                <Text variant="bodyStrong">{formatMoney(sale.total)}</Text>
            </View>
            {deletable && (
                <IconButton
                    icon="trash-outline"
                    color={online ? 'danger' : 'muted'}
                    label={sales.deleteLabel(quantity)}
                    onPress={askToDelete}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: size.touch,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
    },
    endsInButton: { paddingRight: space.xs },
    cells: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
    what: { flexGrow: 1, flexShrink: 1 },
});
