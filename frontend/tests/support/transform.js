// Babel takes minutes over all of the app's modules, so it gets only those that esbuild cannot do.
const babelJest = require('babel-jest').default;
const esbuild = require('esbuild');
const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');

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

  /** Jest keeps a cache for each platform, but what Babel makes of a library seldom differs. */
  function withBabel(source, file, options) {
    if (!file.includes('node_modules')) return babel.process(source, file, options);
    const { cacheDirectory, rootDir } = options.config;
    const key = hashOf(
      TOOLS,
      source.includes('EXPO_OS') && platform,
      path.relative(rootDir, file),
      source,
    );
    const kept = path.join(cacheDirectory, 'both-platforms', key);
    if (!existsSync(kept)) {
      const draft = `${kept}.${process.pid}`;
      mkdirSync(path.dirname(kept), { recursive: true });
      // Without its source map, which is most of it, and would be read again for each test file.
      writeFileSync(
        draft,
        babel.process(source, file, options).code.split('\n//# sourceMappingURL=')[0],
      );
      renameSync(draft, kept);
    }
    return { code: readFileSync(kept, 'utf8') };
  }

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
      NEEDS_BABEL.test(source) ? withBabel(source, file, options) : withEsbuild(source, file),
  };
};
