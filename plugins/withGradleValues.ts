import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** Sets entries of `android/gradle.properties`. */
const withGradleValues: ConfigPlugin<Record<string, string>> = (config, values) =>
  withGradleProperties(config, (modConfig) => {
    for (const [key, value] of Object.entries(values)) {
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(modConfig.modResults, key, value);
    }
    return modConfig;
  });

export default withGradleValues;
