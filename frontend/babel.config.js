/** pdf.js can load its worker from any address. It never does here, but Metro refuses such a call. */
const withoutComputedImports = ({ template }) => ({
  visitor: {
    CallExpression(call, { filename }) {
      const isComputed = call.get('callee').isImport() && !call.get('arguments.0').isLiteral();
      if (isComputed && /[\\/]unpdf[\\/]/.test(filename)) {
        call.replaceWith(template.expression.ast`Promise.reject(new Error('Not in the bundle'))`);
      }
    },
  },
});

module.exports = {
  presets: [
    // pdf.js mentions `import.meta`, which neither Hermes nor a classic script can parse.
    ['babel-preset-expo', { jsxImportSource: 'nativewind', unstable_transformImportMeta: true }],
    'nativewind/babel',
  ],
  plugins: [withoutComputedImports],
};
