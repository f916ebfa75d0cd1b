const DOMAIN = '@mercado-textil/domain';

/** A Babel plugin that gives each value imported from the domain its own import, from `<domain>?<name>`. */
module.exports = ({ types }) => ({
    visitor: {
        Program(program) {
            for (const path of program.get('body')) {
                const { node } = path;
                if (!path.isImportDeclaration() || node.source.value !== DOMAIN || node.importKind === 'type') continue;
                const values = node.specifiers.filter((specifier) => specifier.importKind !== 'type');
                path.replaceWithMultiple(
                    values.map((value) =>
                        types.importDeclaration([value], types.stringLiteral(`${DOMAIN}?${value.imported.name}`)),
                    ),
                );
            }
            program.scope.crawl();
        },
    },
});
