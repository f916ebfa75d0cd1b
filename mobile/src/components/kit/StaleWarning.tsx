import type { UseQueryResult } from '@tanstack/react-query';
import { useOnline } from '../../hooks/useOnline';
import { useTexts } from '../../i18n';
import { Button } from './Button';
import { ErrorBox } from './TipBox';

type Query = Pick<UseQueryResult, 'isRefetchError' | 'isFetching'> & { refetch: () => unknown };

/** Says that what is on screen is an old copy, because reloading it failed. Offline, the strip already says so. */
export function StaleWarning({ query }: { query: Query }) {
    const { common } = useTexts();
    const online = useOnline();
    if (!query.isRefetchError || query.isFetching || !online) return null;
    return (
        <ErrorBox message={common.errors.outdated}>
            <Button compact variant="secondary" label={common.retry} onPress={() => query.refetch()} />
        </ErrorBox>
    );
}
