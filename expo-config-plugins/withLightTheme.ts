import {type ConfigPlugin, withAndroidStyles} from 'expo/config-plugins';

/** The app is light only, so Android's own widgets must not follow dark mode. */
const withLightTheme: ConfigPlugin = config =>
  withAndroidStyles(config, mod => {
    for (const {$} of mod.modResults.resources.style ?? []) {
      if ($.name === 'AppTheme') $.parent = 'Theme.AppCompat.Light.NoActionBar';
    }
    return mod;
  });

export default withLightTheme;
