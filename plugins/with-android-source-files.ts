import { cp } from 'node:fs/promises';
import path from 'node:path';

import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

/** Copies `plugins/android-source-files` into `android/app/src`. */
const withAndroidSourceFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, 'plugins', 'android-source-files'),
        path.join(platformProjectRoot, 'app', 'src'),
        { recursive: true },
      );
      return modConfig;
    },
  ]);

export default withAndroidSourceFiles;
