import {type ConfigPlugin, withEntitlementsPlist} from 'expo/config-plugins';

/** expo-notifications asks for push, but every alert here is local. */
const withoutPush: ConfigPlugin = config =>
  withEntitlementsPlist(config, mod => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

export default withoutPush;
