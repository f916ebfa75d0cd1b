import type { ImportSummary } from '@mercado-textil/domain';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTexts } from '../../i18n';
import { myImportsQuery } from '../../services/imports/imports';
import { Row, RowGroup } from '../kit';

const productsIn = ({ counts }: ImportSummary) => counts.created + counts.updated + counts.unchanged + counts.skipped;

/** A preview is left out once the same list has been loaded again, as after a lost reply. `imports` is newest first. */
function isUnfinished(one: ImportSummary, index: number, imports: ImportSummary[]): boolean {
    if (one.status !== 'preview') return one.status === 'publishing';
    return !imports
        .slice(0, index)
        .some((later) => later.fileName === one.fileName && productsIn(later) === productsIn(one));
}

/** Previews are kept on the server, so they outlast the app and open on any device. */
export function UnfinishedImports() {
    const { start, result } = useTexts().imports;
    const navigation = useNavigation();
    const unfinished = useQuery(myImportsQuery).data?.items.filter(isUnfinished) ?? [];
    if (unfinished.length === 0) return null;
    return (
        <RowGroup title={start.unfinished}>
            {unfinished.map((listed) => (
                <Row
                    key={listed.id}
                    icon={listed.status === 'preview' ? 'document-text-outline' : 'hourglass-outline'}
                    label={listed.fileName}
                    hint={listed.status === 'preview' ? start.rows(productsIn(listed)) : result.publishing}
                    onPress={() => navigation.navigate('Import', { id: listed.id })}
                />
            ))}
        </RowGroup>
    );
}
