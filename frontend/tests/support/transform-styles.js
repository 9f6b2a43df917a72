// Compiles the app's style sheet for a phone, as NativeWind does under Metro.
const { execFileSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const APP = path.join(__dirname, '../..');

/** Tailwind makes only the classes that the source names. */
const sources = () =>
  ['app', 'src'].flatMap((folder) =>
    readdirSync(path.join(APP, folder), { recursive: true })
      .filter((name) => /\.(tsx?|css)$/.test(name))
      .map((name) => path.join(folder, name)),
  );

function compile(file, platform) {
  const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
  const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

  const tailwind = [require.resolve('tailwindcss/lib/cli'), '--no-autoprefixer', '-i', file];
  const css = execFileSync(process.execPath, tailwind, {
    cwd: APP,
    env: { ...process.env, NATIVEWIND_OS: platform },
    stdio: 'pipe',
  });
  return cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
}

/** As JSON, but with `undefined` kept, which NativeWind tells from null. */
const asSource = (data) =>
  JSON.stringify(data, (_key, value) => (value === undefined ? '<undefined>' : value)).replaceAll(
    '"<undefined>"',
    'undefined',
  );

exports.createTransformer = ({ platform }) => ({
  getCacheKey: () =>
    [__filename, 'tailwind.config.js', '../package-lock.json', ...sources()]
      .reduce(
        (hash, file) => hash.update(readFileSync(path.resolve(APP, file))),
        createHash('sha1'),
      )
      .digest('hex'),
  process: (_source, file) => ({
    // Under Jest, NativeWind leaves React Native's components alone until they are asked for.
    code: `require('react-native-css-interop/dist/runtime/components');
      require('react-native-css-interop/dist/runtime/native/styles')
        .injectData(${asSource(compile(file, platform))});`,
  }),
});
