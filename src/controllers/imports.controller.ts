import { api } from '@mercado-textil/domain';
import { exportListings } from '../services/imports/export.service';
import { correctImport, createImport, deleteImport } from '../services/imports/preview.service';
import { publishImport } from '../services/imports/publishing.service';
import { getImport, listImportRows, listImports } from '../services/imports/reading.service';
import { changeListings } from '../services/listings/bulk.service';
import type { Controller } from './controller';

const EXPORT_NAME = { es: 'mis-anuncios.xlsx', en: 'my-listings.xlsx' };

export const create: Controller<typeof api.createImport> = ({ context, viewer, file, request, language }) =>
    createImport(context, viewer.id, { name: request.file?.originalname ?? '', bytes: file }, language);

export const list: Controller<typeof api.myImports> = ({ context, viewer }) => listImports(context, viewer.id);

export const show: Controller<typeof api.getImport> = ({ context, viewer, params }) =>
    getImport(context, viewer.id, params.id);

export const listRows: Controller<typeof api.importRows> = ({ context, viewer, params, query }) =>
    listImportRows(context, viewer.id, params.id, query);

export const correct: Controller<typeof api.correctImport> = ({ context, viewer, params, body, language }) =>
    correctImport(context, viewer.id, params.id, body, language);

export const publish: Controller<typeof api.publishImport> = ({ context, viewer, params }) =>
    publishImport(context, viewer.id, params.id);

export const remove: Controller<typeof api.deleteImport> = ({ context, viewer, params }) =>
    deleteImport(context, viewer.id, params.id);

export const download: Controller<typeof api.exportListings> = async ({ context, viewer, language, response }) => {
    const workbook = await exportListings(context, viewer.id, language);
    response
        .attachment(EXPORT_NAME[language])
        .type(api.exportListings.download)
        .set('Cache-Control', 'no-store')
        .send(workbook);
};

export const changeMany: Controller<typeof api.changeListings> = ({ context, viewer, body, language, idempotency }) =>
    changeListings(context, viewer.id, body, language, idempotency);
