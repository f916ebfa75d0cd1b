import { type ListingFigures, type Period, formatInterest, formatMoney } from '@mercado-textil/domain';
import { useNavigation } from '@react-navigation/native';
import { Card, Row } from '..';
import { useLanguage, useTexts } from '../../i18n';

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
