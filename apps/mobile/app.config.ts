import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.portfoliobrief';

const notifeeDirectory = path.dirname(require.resolve('@notifee/react-native/package.json'));

const config: ExpoConfig = {
  name: 'Portfolio Brief',
  slug: 'portfolio-brief',
  scheme: 'portfoliobrief',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // The cache holds the user's portfolio, which must not be copied to a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-foreground.png',
    },
    // Libraries declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-audio',
      { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-build-properties',
      { android: { extraMavenRepos: [path.join(notifeeDirectory, 'android/libs')] } },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 96,
        backgroundColor: '#F3F5F9',
        dark: { backgroundColor: '#0B0F1C' },
      },
    ],
    'expo-web-browser',
    ['./plugins/with-notification-icon', { icon: './assets/notification-icon.png' }],
  ],
};

export default config;
