const { AndroidConfig, withEntitlementsPlist, withPlugins } = require('expo/config-plugins');

const removeFromManifest = require('./remove-from-manifest');

const FIREBASE = {
  provider: ['com.google.firebase.provider.FirebaseInitProvider'],
  receiver: ['com.google.firebase.iid.FirebaseInstanceIdReceiver'],
  service: [
    'com.google.firebase.messaging.FirebaseMessagingService',
    'expo.modules.notifications.service.ExpoFirebaseMessagingService',
  ],
};

// The first is Firebase's. The others are for a count on the app's icon, which it never shows.
const UNUSED_PERMISSIONS = [
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

// With this entitlement, a free Apple ID could not sign the app.
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/**
 * expo-notifications sets an app up for push, and reminders need none of that. This must stand
 * before that library's plugin in app.json, because the changes are made from last to first.
 */
module.exports = (config) =>
  withPlugins(config, [
    withoutPushEntitlement,
    [removeFromManifest, FIREBASE],
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_PERMISSIONS],
  ]);
