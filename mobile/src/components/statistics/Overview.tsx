import type { Statistics } from '@mercado-textil/domain';
import { useNavigation } from '@react-navigation/native';
import { useTexts } from '../../i18n';
import { Card, Row, Text } from '../kit';
import { CategoryRanking } from './CategoryRanking';
import { StateChart } from './StateChart';
import { Totals } from './Totals';

/** Everything above the per-listing list. */
export function Overview({ totals, byState, byCategory }: Omit<Statistics, 'listings'>) {
    const { statistics } = useTexts();
    const navigation = useNavigation();
    return (
        <>
            <Totals totals={totals} />
            {byState.length > 0 && <StateChart states={byState} />}
            <CategoryRanking categories={byCategory} />
            <Card flush>
                <Row
                    icon="bulb-outline"
                    label={statistics.summary.title}
                    hint={statistics.summary.teaser}
                    onPress={() => navigation.navigate('Summary')}
                />
            </Card>
            <Text role="heading" variant="heading">
                {statistics.byListing}
            </Text>
        </>
    );
}
