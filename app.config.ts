import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { accents, dark, light } from './src/theme/tokens.json';

const APPLICATION_ID = 'com.homebrewbatchtracker.app';

const config: ExpoConfig = {
  // The home screen truncates longer names. The stores take the full name separately.
  name: 'Homebrew',
  // Also the name of the iCloud Drive directory in the Files app.
  slug: 'Homebrew',
  scheme: 'homebrew-batch-tracker',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: light.background,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // By default, an iPhone restore would bring back the photos but not the log.
      RCTAsyncStorageExcludeFromBackup: false,
      // Required by "Save Image" in the share sheet.
      NSPhotoLibraryAddUsageDescription: 'Save the photos of a batch to your library.',
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    // The project template and the libraries' manifests add these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    // The generated list of routes would otherwise open from a link in release builds.
    ['expo-router', { sitemap: false }],
    // The text is English, and mirroring would reverse the buttons over the stars and the charts.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 200,
        backgroundColor: light.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: dark.background },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Take photos of your brews to keep with each batch.',
        photosPermission: 'Choose photos of your brews to keep with each batch.',
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: accents.amber.light,
        enableRemoteNotifications: false,
      },
    ],
    'react-native-cloud-storage',
    './plugins/with-async-storage-size.ts',
    './plugins/with-backup-rules.ts',
    './plugins/with-android-source-files.ts',
  ],
};

export default config;
