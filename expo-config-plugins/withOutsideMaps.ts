import {
  type ConfigPlugin,
  withAndroidManifest,
  withInfoPlist,
} from 'expo/config-plugins';

const SCHEMES = ['kakaomap', 'nmap'];

/** Declares the map apps that "View on site" opens. */
const withOutsideMaps: ConfigPlugin = config => {
  const withIos = withInfoPlist(config, mod => {
    const declared = mod.modResults.LSApplicationQueriesSchemes ?? [];
    mod.modResults.LSApplicationQueriesSchemes = [
      ...new Set([...declared, ...SCHEMES]),
    ];
    return mod;
  });

  return withAndroidManifest(withIos, mod => {
    const {manifest} = mod.modResults;
    const declared = JSON.stringify(manifest.queries);
    const intent = SCHEMES.filter(
      scheme => !declared.includes(`"${scheme}"`),
    ).map(scheme => ({
      action: [{$: {'android:name': 'android.intent.action.VIEW'}}],
      data: [{$: {'android:scheme': scheme}}],
    }));
    if (intent.length > 0) manifest.queries.push({intent});
    return mod;
  });
};

export default withOutsideMaps;
