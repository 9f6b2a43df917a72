module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, where `await import()` has to become `require`.
  plugins: ['@babel/plugin-transform-dynamic-import'],
};
