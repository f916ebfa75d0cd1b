import type { ImportChanges, ImportDetail, RowOutcome } from '@mercado-textil/domain';
import { ROUTES } from '@mercado-textil/domain/api/routes';
import { infiniteQueryOptions, keepPreviousData, queryOptions } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { currentTexts } from '../../i18n';
import { call } from '../client';
import type { UploadFile } from '../filePart';
import { byCursor } from '../listings';
import { queryClient } from '../queryClient';
import { saveFile, textFileUri } from './deviceFiles';

const IMPORTS = 'imports';
const PROGRESS_EVERY_MS = 700;

export const myImportsQuery = queryOptions({
    queryKey: [IMPORTS, 'mine'],
    queryFn: ({ signal }) => call('myImports', { signal }),
});

export const importQuery = (id: string) =>
    queryOptions({
        queryKey: [IMPORTS, 'detail', id],
        queryFn: ({ signal }) => call('getImport', { params: { id }, signal }),
        refetchInterval: ({ state }) => state.data?.status === 'publishing' && PROGRESS_EVERY_MS,
    });

export const importRowsQuery = (id: string, filter: { outcome: RowOutcome[]; q?: string }) =>
    infiniteQueryOptions({
        ...byCursor,
        queryKey: [IMPORTS, 'rows', id, filter],
        async queryFn({ pageParam, signal }) {
            const page = await call('importRows', { params: { id }, query: { ...filter, cursor: pageParam }, signal });
            return { ...page, items: page.items.map((row) => ({ id: String(row.id), row })) };
        },
        placeholderData: keepPreviousData,
    });

async function show(detail: ImportDetail): Promise<ImportDetail> {
    const { queryKey } = importQuery(detail.id);
    // A read that started earlier would put the old preview back.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, detail);
    void queryClient.invalidateQueries({ queryKey: [IMPORTS, 'rows', detail.id] });
    void queryClient.invalidateQueries({ queryKey: myImportsQuery.queryKey });
    return detail;
}

/** Any type may be chosen, since Android knows a CSV by several. The server says what is wrong with a PDF. */
export async function choosePriceList(): Promise<UploadFile | undefined> {
    const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
    return asset && { uri: asset.uri, name: asset.name, type: asset.mimeType ?? 'application/octet-stream' };
}

export const pastedList = (text: string): UploadFile => ({
    uri: textFileUri(text),
    name: currentTexts().imports.start.pastedName,
    type: 'text/plain',
});

export const createImport = async (file: UploadFile) => show(await call('createImport', { file }));

/** A call whose reply was lost may still have worked, so after a failure the preview is read again. */
async function change(id: string, send: () => Promise<ImportDetail>): Promise<ImportDetail> {
    try {
        return await show(await send());
    } catch (error) {
        void queryClient.invalidateQueries({ queryKey: [IMPORTS], predicate: ({ queryKey }) => queryKey.includes(id) });
        throw error;
    }
}

export const correctImport = (id: string, body: ImportChanges) =>
    change(id, () => call('correctImport', { params: { id }, body }));

export const publishImport = (id: string) => change(id, () => call('publishImport', { params: { id } }));

export async function discardImport(id: string): Promise<void> {
    await call('deleteImport', { params: { id } });
    await queryClient.invalidateQueries({ queryKey: myImportsQuery.queryKey });
}

export async function exportListings(): Promise<void> {
    const name = `${currentTexts().myListings.title}.xlsx`;
    await saveFile(name, ROUTES.exportListings.download, await call('exportListings'));
}
