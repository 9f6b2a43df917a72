const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const METRICS_SERVICE = {
  'android:name': 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
  'tools:node': 'remove',
};

/** ML Kit reports its use to Google and has no switch for that. Without this service it cannot. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application.service ?? []).filter(
      ({ $ }) => $['android:name'] !== METRICS_SERVICE['android:name'],
    );
    application.service = [...others, { $: METRICS_SERVICE }];
    return mod;
  });
