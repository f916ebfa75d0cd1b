import { formatNumber } from '@mercado-textil/domain/amounts';
import { CommonFilters } from '../components/browse/CommonFilters';
import { MoreFilters } from '../components/browse/MoreFilters';
import { Button, Screen, Text } from '../components/kit';
import { useFilterForm } from '../hooks/browse/useFilterForm';
import { useLeaveQuestion } from '../hooks/useLeaveQuestion';
import { useTexts } from '../i18n';
import { goToTab } from '../services/navigation/navigationRef';
import { setSearch } from '../stores/search';

export default function FiltersScreen() {
    const { browse } = useTexts();
    const words = browse.filters;
    const form = useFilterForm();
    const { filters, total, values } = form;
    const allowLeaving = useLeaveQuestion(form.hasUnappliedText, words.leave);

    function apply() {
        if (!filters) return;
        allowLeaving();
        setSearch(filters);
        goToTab('Home');
    }

    return (
        <Screen
            title={words.title}
            back="close"
            actions={<Button compact variant="ghost" label={words.clear} onPress={form.clear} />}
            footer={
                <Button
                    label={total === undefined ? words.apply : `${words.apply} (${browse.count(formatNumber(total))})`}
                    disabledReason={!filters && words.fixFirst}
                    onPress={apply}
                />
            }
        >
            {values.q ? (
                <Text variant="small" color="secondary">
                    {words.within(values.q)}
                </Text>
            ) : null}
            <CommonFilters form={form} />
            <MoreFilters form={form} />
        </Screen>
    );
}
