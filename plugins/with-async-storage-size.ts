import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';
const MAX_DATABASE_SIZE_MB = 256;

/** Raises AsyncStorage's 6 MB limit on Android, which holds only about 2,000 batches. */
const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter(
        (item) => item.type !== 'property' || item.key !== PROPERTY_KEY,
      ),
      { type: 'property', key: PROPERTY_KEY, value: String(MAX_DATABASE_SIZE_MB) },
    ];
    return gradleConfig;
  });

export default withAsyncStorageSize;
