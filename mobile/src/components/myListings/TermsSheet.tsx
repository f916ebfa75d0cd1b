import type { Listing } from '@mercado-textil/domain';
import { soldBy } from '@mercado-textil/domain/listing/pricing';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useLatestListing } from '../../hooks/myListings/useLatestListing';
import { useTermsForm } from '../../hooks/myListings/useTermsForm';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useTexts } from '../../i18n';
import { Button, ErrorBox, Sheet, Text } from '../kit';
import { PriceField, QuantityField } from '../posting/TermFields';
import { AttemptNotices } from './AttemptNotices';

function TermsForm({ row, onSaved }: { row: Listing; onSaved: () => void }) {
    const { common, myListings } = useTexts();
    const offline = useOfflineReason();
    const listing = useLatestListing(row);
    const form = useTermsForm(listing, onSaved);
    return (
        <View style={styles.form}>
            <Text variant="bodyStrong">{listing.title}</Text>
            <PriceField unit={soldBy(listing)} {...form.field('price')} />
            <QuantityField unit={soldBy(listing)} {...form.field('quantity')} />
            {form.sellsOut && <Text variant="small">{myListings.zeroSells}</Text>}
            <AttemptNotices about={({ listingId }) => listingId === listing.id} />
            <ErrorBox message={form.problem} />
            <Button label={common.save} loading={form.busy} disabledReason={offline} onPress={form.save} />
        </View>
    );
}

/** A new price or stock without opening the wizard. */
export function TermsSheet({ listing, visible, onClose }: { listing: Listing; visible: boolean; onClose: () => void }) {
    const { terms } = useTexts().myListings.actions;
    return (
        <Sheet visible={visible} title={terms} onClose={onClose}>
            <TermsForm key={listing.id} row={listing} onSaved={onClose} />
        </Sheet>
    );
}

const styles = StyleSheet.create({ form: { gap: space.md } });
