const { withEntitlementsPlist } = require('expo/config-plugins');

/** Config plugin that removes the push entitlement: the app schedules only local notifications. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
