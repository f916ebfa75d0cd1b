import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTexts } from '../../i18n';
import { myImportsQuery } from '../../services/imports/imports';
import { Row, RowGroup } from '../kit';

/** Previews are kept on the server, so they outlast the app and open on any device. */
export function UnfinishedImports() {
    const { start, result } = useTexts().imports;
    const navigation = useNavigation();
    const unfinished = useQuery(myImportsQuery).data?.items.filter(({ status }) => status !== 'done') ?? [];
    if (unfinished.length === 0) return null;
    return (
        <RowGroup title={start.unfinished}>
            {unfinished.map(({ id, status, fileName, counts: { created, updated, unchanged, skipped } }) => (
                <Row
                    key={id}
                    icon={status === 'preview' ? 'document-text-outline' : 'hourglass-outline'}
                    label={fileName}
                    hint={
                        status === 'preview' ? start.rows(created + updated + unchanged + skipped) : result.publishing
                    }
                    onPress={() => navigation.navigate('Import', { id })}
                />
            ))}
        </RowGroup>
    );
}
