import type { MarketWeek } from '@mercado-textil/domain';
import { formatNumber } from '@mercado-textil/domain/amounts';
import { useQuery } from '@tanstack/react-query';
import { useServerInfo } from '../../hooks/useServerInfo';
import { useLanguage, useTexts } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import { weeksQuery } from '../../services/insights';
import { Card, QueryView, Text } from '../kit';
import { FigureTable } from '../statistics/FigureTable';

export function WeeksCard() {
    const { title, samples, columns } = useTexts().insights.weeks;
    const language = useLanguage();
    const isDemo = useServerInfo().data?.demo;
    const query = useQuery(weeksQuery);
    const headings = [columns.start, columns.members, columns.listings, columns.contacts];

    function rowOf({ start, members, listings, contacts }: MarketWeek) {
        const figures = [members, listings, contacts].map((figure) => formatNumber(figure));
        const cells = [formatDate(start, language, 'short'), ...figures];
        return { cells, label: cells.map((cell, column) => `${headings[column]}: ${cell}`).join(', ') };
    }

    return (
        <QueryView query={query}>
            {({ items }) => (
                <Card>
                    <Text role="heading" variant="heading">
                        {title}
                    </Text>
                    {isDemo && (
                        <Text variant="small" color="muted">
                            {samples}
                        </Text>
                    )}
                    <FigureTable headings={headings} rows={items.map(rowOf)} textScaleMax={1.1} />
                </Card>
            )}
        </QueryView>
    );
}
