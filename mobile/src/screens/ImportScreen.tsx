import { useQuery } from '@tanstack/react-query';
import { ImportProgress, ImportResult } from '../components/imports/ImportResult';
import { ImportReview } from '../components/imports/ImportReview';
import { QueryView, Screen } from '../components/kit';
import { useTexts } from '../i18n';
import { importQuery } from '../services/imports/imports';
import type { ScreenProps } from '../services/navigation/types';

const STAGES = { preview: ImportReview, publishing: ImportProgress, done: ImportResult };

export default function ImportScreen({ route }: ScreenProps<'Import'>) {
    const { title } = useTexts().imports.review;
    const query = useQuery(importQuery(route.params.id));
    if (!query.data) {
        return (
            <Screen title={title}>
                <QueryView query={query}>{() => null}</QueryView>
            </Screen>
        );
    }
    const Stage = STAGES[query.data.status];
    return <Stage detail={query.data} />;
}
