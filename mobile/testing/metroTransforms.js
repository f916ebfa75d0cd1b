const { inlineRequiresPlugin } = require('metro-transform-plugins');

/** Jest cannot run `import(name)`, so it becomes a promise of `require(name)`, as it is in a phone's bundle. */
const requireLazily = ({ template }) => ({
    visitor: {
        CallExpression(path) {
            if (path.node.callee.type !== 'Import') return;
            path.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${path.node.arguments[0]}))`);
        },
    },
});

/**
 * A Babel preset with what Metro does to the app's code after babel.config.js. With inline requires a module runs only
 * when it is first used, so a test fails if the app counts on an import to start something.
 */
module.exports = () => ({
    plugins: [requireLazily],
    overrides: [
        {
            test: /[\\/](mobile|domain)[\\/]src[\\/]/,
            exclude: /__tests__|node_modules/,
            plugins: [inlineRequiresPlugin],
        },
    ],
});
