import type { ListingFigures, Period } from '@mercado-textil/domain';
import { formatMoney } from '@mercado-textil/domain/amounts';
import { formatInterest } from '@mercado-textil/domain/sales/wording';
import { useNavigation } from '@react-navigation/native';
import { useLanguage, useTexts } from '../../i18n';
import { Card, Row } from '../kit';

export function ListingFiguresRow({ listing, days }: { listing: ListingFigures; days: Period }) {
    const { common, statistics } = useTexts();
    const language = useLanguage();
    const navigation = useNavigation();
    const outcome = [
        listing.soldValue > 0 && statistics.sold(formatMoney(listing.soldValue)),
        listing.status !== 'active' && common.statuses[listing.status],
    ];
    const lines = [formatInterest(listing, language), outcome.filter(Boolean).join(' · ')];
    return (
        <Card flush>
            <Row
                label={listing.title}
                hint={lines.join('\n').trim()}
                onPress={() => navigation.navigate('ListingStats', { id: listing.id, days })}
            />
        </Card>
    );
}
