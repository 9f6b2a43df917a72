const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Keeps parts that a library declares out of the Android app: `{ service: [name], ... }`. */
module.exports = (config, parts) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [kind, names] of Object.entries(parts)) {
      application[kind] = [
        ...(application[kind] ?? []).filter(({ $ }) => !names.includes($['android:name'])),
        ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
      ];
    }
    return mod;
  });
