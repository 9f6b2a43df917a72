// Babel takes minutes over all of the app's modules, so it gets only those that esbuild cannot do.
const babelJest = require('babel-jest').default;
const esbuild = require('esbuild');
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');

const NEEDS_BABEL = /@flow|\bjest\s*\.mock\(|codegenNative/;

const hashOf = (...parts) => createHash('sha1').update(parts.join()).digest('hex');
const TOOLS = hashOf(
  readFileSync(module.filename),
  esbuild.version,
  require('babel-preset-expo/package.json').version,
);

exports.createTransformer = ({ platform }) => {
  const babel = babelJest.createTransformer({
    configFile: false,
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'metro', platform },
  });

  const withEsbuild = (source, file) =>
    esbuild.transformSync(source, {
      sourcefile: file,
      sourcemap: !file.includes('node_modules'),
      loader: /tsx?$/.exec(file)?.[0] ?? 'jsx',
      jsx: 'automatic',
      jsxImportSource: file.includes('node_modules') ? 'react' : 'nativewind',
      format: 'cjs',
      supported: { 'dynamic-import': false },
      define: { 'process.env.EXPO_OS': `"${platform}"` },
      // As Metro compiles them.
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    });

  return {
    getCacheKey: (source, file) => hashOf(TOOLS, platform, file, source),
    process: (source, file, options) =>
      NEEDS_BABEL.test(source) ? babel.process(source, file, options) : withEsbuild(source, file),
  };
};
