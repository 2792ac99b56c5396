import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** The default is 6 MB. The database grows only as needed. */
const MAX_DATABASE_SIZE_MB = 256;

/** Raises the total size limit of AsyncStorage on Android. */
const withAsyncStorageSize: ConfigPlugin = config =>
  withGradleProperties(config, gradleConfig => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(MAX_DATABASE_SIZE_MB)
    );
    return gradleConfig;
  });

export default withAsyncStorageSize;
