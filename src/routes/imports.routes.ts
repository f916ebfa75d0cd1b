import { api } from '@mercado-textil/domain';
import * as imports from '../controllers/imports.controller';
import { endpoint } from './endpoint';

export const importEndpoints = [
    endpoint(api.createImport, imports.create, { perMinute: 120 }),
    endpoint(api.myImports, imports.list),
    endpoint(api.getImport, imports.show),
    endpoint(api.importRows, imports.listRows),
    endpoint(api.correctImport, imports.correct, { perMinute: 120 }),
    endpoint(api.publishImport, imports.publish),
    endpoint(api.deleteImport, imports.remove),
    endpoint(api.exportListings, imports.download, { perMinute: 20 }),
    endpoint(api.changeListings, imports.changeMany, { perMinute: 120 }),
];
