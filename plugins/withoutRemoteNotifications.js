const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement and Live Activities, which expo-notifications and expo-widgets always declare
 * and the app does not use. Mods run in reverse order, so this plugin is listed before those two.
 */
module.exports = function withoutRemoteNotifications(config) {
  const configWithoutPush = withEntitlementsPlist(config, (iosConfig) => {
    delete iosConfig.modResults['aps-environment'];
    return iosConfig;
  });
  return withInfoPlist(configWithoutPush, (iosConfig) => {
    delete iosConfig.modResults.NSSupportsLiveActivities;
    delete iosConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return iosConfig;
  });
};
