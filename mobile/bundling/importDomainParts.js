const PARTS = require('./domainExports');

const DOMAIN = '@mercado-textil/domain';

/**
 * A Babel plugin that imports each value from its own part of the domain instead of from the index, so that a large
 * part, as the advert reader, is downloaded with the screen that uses it.
 */
module.exports = ({ types }) => ({
    visitor: {
        Program(program) {
            for (const path of program.get('body')) {
                const { node } = path;
                if (!path.isImportDeclaration() || node.source.value !== DOMAIN || node.importKind === 'type') continue;
                const partOf = (specifier) => specifier.importKind !== 'type' && PARTS.get(specifier.imported.name);
                const imports = node.specifiers.map((specifier) => {
                    const part = partOf(specifier);
                    return types.importDeclaration(
                        [specifier],
                        types.stringLiteral(part ? `${DOMAIN}/src/${part}` : DOMAIN),
                    );
                });
                path.replaceWithMultiple(imports);
            }
            program.scope.crawl();
        },
    },
});
