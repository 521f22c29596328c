import type { ExpoConfig } from 'expo/config';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
const appId = process.env.APP_ID ?? 'org.campushealth.app';
const linkHost = serverUrl?.startsWith('https://') ? new URL(serverUrl).host : undefined;

if (process.env.EAS_BUILD_PROFILE === 'production' && !linkHost) {
  throw new Error('A release build needs EXPO_PUBLIC_SERVER_URL, starting with https://.');
}

const config: ExpoConfig = {
  name: 'Campus Health',
  slug: 'campus-health',
  version: '0.1.0',
  scheme: 'campushealth',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    infoPlist: {
      CFBundleLocalizations: ['en', 'ko'],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/icon.png', backgroundColor: '#14573D' },
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, path: '/sign-in/link' }],
          },
        ]
      : [],
  },
  web: { output: 'single' },
  experiments: { reactCompiler: true },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true } }],
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { enableRemoteNotifications: false }],
    ['expo-splash-screen', { image: './assets/icon.png', imageWidth: 200, backgroundColor: '#14573D' }],
    'expo-localization',
  ],
};

export default config;
