import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Applies the rules in `android-source-files`, which limit Android's Auto Backup to the database.
 * Above 25 MB, which is about 35 photos, the system abandons the whole backup. A device-to-device
 * transfer has no such quota and keeps the photos.
 */
const withBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifestConfig;
  });

export default withBackupRules;
