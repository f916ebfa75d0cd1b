import { Button, ErrorBox, QueryView, Screen } from '../components/kit';
import { SummaryCard } from '../components/statistics/SummaryCard';
import { useSummary } from '../hooks/statistics/useSummary';
import { useTexts } from '../i18n';

export default function SummaryScreen() {
    const { summary } = useTexts().statistics;
    const { status, busy, generate, problem, disabledReason } = useSummary();
    const footer = (
        <>
            <ErrorBox message={problem} />
            <Button
                label={busy ? summary.writing : summary.generate}
                onPress={generate}
                loading={busy}
                disabledReason={!busy && disabledReason}
            />
        </>
    );
    return (
        <Screen title={summary.title} footer={status.data && footer}>
            <QueryView query={status}>{(data) => <SummaryCard {...data} />}</QueryView>
        </Screen>
    );
}
