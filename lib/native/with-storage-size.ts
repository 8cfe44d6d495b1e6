import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Sets Android's AsyncStorage size limit. The default, 6 MiB, holds about 700 reports. */
export const withStorageSize: ConfigPlugin<{ sizeMib: number }> = (config, { sizeMib }) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter(
        (item) => item.type !== 'property' || item.key !== PROPERTY_KEY,
      ),
      { type: 'property', key: PROPERTY_KEY, value: String(sizeMib) },
    ];
    return gradleConfig;
  });
