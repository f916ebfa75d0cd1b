/** A Babel plugin that turns `import(name)` into a promise of `require(name)`. */
module.exports = ({ template }) => ({
    visitor: {
        CallExpression(path) {
            if (path.node.callee.type !== 'Import') return;
            path.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${path.node.arguments[0]}))`);
        },
    },
});
