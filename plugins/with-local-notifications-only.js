const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

/**
 * expo-notifications prepares for push, which the app never uses. List this plugin before it:
 * mods run in the reverse of the list's order.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withLocalNotificationsOnly(config) {
  const withoutPushEntitlement = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withAndroidManifest(withoutPushEntitlement, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const name of [
      'firebase_messaging_auto_init_enabled',
      'firebase_analytics_collection_enabled',
    ]) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false');
    }
    return mod;
  });
};
