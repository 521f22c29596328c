import type { ExpoConfig } from 'expo/config';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
const appId = process.env.APP_ID ?? 'org.campushealth.app';
const linkHost = serverUrl?.startsWith('https://') ? new URL(serverUrl).hostname : undefined;

if (process.env.EAS_BUILD_PROFILE === 'production' && !linkHost) {
  throw new Error('A release build needs EXPO_PUBLIC_SERVER_URL, starting with https://.');
}

const GREEN = '#14573D';

/** Libraries ask for these, for push, biometrics and launchers' badges. The app uses none. */
const UNUSED_PERMISSIONS = {
  android: [
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'READ_APP_BADGE',
  ],
  'com.google.android.c2dm': ['RECEIVE'],
  'com.google.android.finsky': ['BIND_GET_INSTALL_REFERRER_SERVICE'],
  'com.anddoes.launcher': ['UPDATE_COUNT'],
  'com.htc.launcher': ['READ_SETTINGS', 'UPDATE_SHORTCUT'],
  'com.huawei.android.launcher': ['CHANGE_BADGE', 'READ_SETTINGS', 'WRITE_SETTINGS'],
  'com.majeur.launcher': ['UPDATE_BADGE'],
  'com.oppo.launcher': ['READ_SETTINGS', 'WRITE_SETTINGS'],
  'com.sec.android.provider.badge': ['READ', 'WRITE'],
  'com.sonyericsson.home': ['BROADCAST_BADGE'],
  'com.sonymobile.home': ['PROVIDER_INSERT_BADGE'],
  'me.everything.badger': ['BADGE_COUNT_READ', 'BADGE_COUNT_WRITE'],
};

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
    adaptiveIcon: {
      foregroundImage: './assets/icon.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: GREEN,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: Object.entries(UNUSED_PERMISSIONS).flatMap(([owner, names]) =>
      names.map((name) => `${owner}.permission.${name}`),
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
    ['expo-router', { asyncRoutes: { web: true }, sitemap: false }],
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-notifications',
      { enableRemoteNotifications: false, icon: './assets/notification.png', color: GREEN },
    ],
    ['expo-splash-screen', { image: './assets/icon.png', imageWidth: 200, backgroundColor: GREEN }],
    'expo-localization',
    './no-device-transfer.js',
  ],
};

export default config;
