const removeFromManifest = require('./remove-from-manifest');

/** ML Kit reports its use to Google and has no switch for that. Without this service it cannot. */
module.exports = (config) =>
  removeFromManifest(config, {
    service: ['com.google.android.datatransport.runtime.backends.TransportBackendDiscovery'],
  });
