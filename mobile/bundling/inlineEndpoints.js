const SENDERS = ['call', 'send'];

/**
 * A Babel plugin that writes the route of `call(api.name)` in place, without its schemas. The app's requests need none
 * of them, and building them all would hold up the first screen. A form that reads `api.name.body` still gets its own.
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
                const endpoint = isSent && !route.node.computed && endpoints[route.node.property?.name];
                if (endpoint) route.replaceWith(types.valueToNode(endpoint));
            }
            program.scope.crawl();
        },
    },
});
