/** Large libraries that come compiled and minified, with no JSX, styles or worklets in them. */
const isReadyMade = (file = '') => /node_modules[\\/](unpdf|pdfmake|jszip)[\\/]/.test(file);

/**
 * pdf.js has code for Node and for loading its worker from any address. Neither runs here, but Metro
 * refuses a computed `import()`, and neither Hermes nor a classic script can parse `import.meta`.
 */
const withoutModuleSyntax = ({ template }) => ({
  visitor: {
    CallExpression(call) {
      if (call.get('callee').isImport() && !call.get('arguments.0').isLiteral()) {
        call.replaceWith(template.expression.ast`Promise.reject(new Error('Not in the bundle'))`);
      }
    },
    MetaProperty(property) {
      if (property.node.meta.name === 'import') property.replaceWith(template.expression.ast`{}`);
    },
  },
});

module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    overrides: [
      {
        exclude: isReadyMade,
        presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
      },
      {
        include: isReadyMade,
        // Browsers run them as they are. Hermes needs their classes rewritten.
        presets: isWeb ? [] : [['babel-preset-expo', { worklets: false, reanimated: false }]],
        plugins: [withoutModuleSyntax],
      },
    ],
  };
};
