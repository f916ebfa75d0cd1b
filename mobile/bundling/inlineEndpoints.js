const SENDERS = ['call', 'send'];

/**
 * A Babel plugin that writes the route of `call(api.name)` or `api.name.path` in place, without its schemas. Requests
 * need none of them, and building them all would hold up the first screen. A form's `api.name.body` is left as it is.
 */
module.exports = ({ types }, { endpoints }) => ({
    visitor: {
        Program(program) {
            const api = program.scope.getBinding('api');
            if (!api?.path.isImportSpecifier() || !api.path.parent.source.value.startsWith('@mercado-textil/domain'))
                return;
            for (const { parentPath: route } of api.referencePaths) {
                const isSent =
                    route.listKey === 'arguments' && route.key === 0 && SENDERS.includes(route.parent.callee.name);
                const needsNoSchema = isSent || (route.key === 'object' && route.parent.property.name === 'path');
                const endpoint = needsNoSchema && !route.node.computed && endpoints[route.node.property?.name];
                if (endpoint) route.replaceWith(types.valueToNode(endpoint));
            }
            program.scope.crawl();
        },
    },
});
