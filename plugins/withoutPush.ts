import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * The notification and widget plugins claim push and Live Activities, which Fondays never uses.
 * Apply this before them: the change that was registered first is made last.
 */
export const withoutPush: ConfigPlugin = (config) => {
  const withoutEntitlement = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(withoutEntitlement, (mod) => {
    delete mod.modResults.NSSupportsLiveActivities;
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return mod;
  });
};
