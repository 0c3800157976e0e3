import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

const BACKUP_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

/** Writes `xml` to `filePath`, which is relative to `android/app/src`. */
const withXmlFile: ConfigPlugin<{ filePath: string; xml: XML.XMLObject }> = (
  config,
  { filePath, xml },
) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      await XML.writeXMLAsync({ path: path.join(sourceDirectory, filePath), xml });
      return modConfig;
    },
  ]);

/**
 * The release build type's manifest overrides the main and library manifests, so only debug builds
 * keep INTERNET, which they need to reach Metro.
 */
const withOfflineRelease: ConfigPlugin = (config) =>
  withXmlFile(config, {
    filePath: 'release/AndroidManifest.xml',
    xml: {
      manifest: {
        $: {
          'xmlns:android': 'http://schemas.android.com/apk/res/android',
          'xmlns:tools': 'http://schemas.android.com/tools',
        },
        'uses-permission': [
          { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
        ],
      },
    },
  });

/** Since Android 12, `allowBackup="false"` does not prevent device-to-device transfer. */
const withDataExtractionRules: ConfigPlugin = (config) => {
  const rules = { exclude: BACKUP_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
  const configWithRules = withXmlFile(config, {
    filePath: 'main/res/xml/data_extraction_rules.xml',
    xml: { 'data-extraction-rules': { 'cloud-backup': rules, 'device-transfer': rules } },
  });
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};

const withAndroidPrivacy: ConfigPlugin = (config) =>
  withPlugins(config, [withOfflineRelease, withDataExtractionRules]);

export default withAndroidPrivacy;
