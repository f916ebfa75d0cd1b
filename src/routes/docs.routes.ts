import type { Route } from '@mercado-textil/domain';
import type { Router } from 'express';
import swaggerUi from 'swagger-ui-express';
import { describeApi } from './openapi';

export function mountApiDocs(router: Router, routes: Route[]): void {
    const description = describeApi(routes);
    router.get('/openapi.json', (_request, response) => void response.json(description));
    // With no validatorUrl, the page calls no outside service.
    const page = swaggerUi.setup(undefined, { swaggerOptions: { url: '/openapi.json', validatorUrl: null } });
    router.use('/docs', swaggerUi.serve, page);
}
