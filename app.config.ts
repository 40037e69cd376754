import type { ExpoConfig } from 'expo/config';
import englishTexts from './locales/en.json';
import packageJson from './package.json';

const APPLICATION_ID = 'app.benchtag';
// Expo transpiles only this file, so it cannot import protocol/languages.ts. `check:native` compares them.
const LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'pl', 'tr'];
const DARK_PAGE_COLOR = '#1a1533';
const LIGHT_PAGE_COLOR = '#fcf7ee';

/** These fail when the platform's Google services file is missing. */
const FIREBASE_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  // With Swift Package Manager, the symbol upload looks for that file in a directory that Expo does not use.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

/** Expo sets NODE_ENV to production for `expo export` and when Xcode or Gradle bundles a release. */
function readApiUrl(): string | undefined {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim() || undefined;
  const isHttps = apiUrl !== undefined && URL.canParse(apiUrl) && apiUrl.startsWith('https://');
  if (process.env.NODE_ENV === 'production' && !isHttps) {
    throw new Error(
      `A release build requires an https:// URL in EXPO_PUBLIC_API_URL, but it is ${apiUrl ?? 'not set'}`,
    );
  }
  return apiUrl;
}

export default function createConfig(): ExpoConfig {
  const iosFirebaseFile = process.env.GOOGLE_SERVICES_PLIST || undefined;
  const androidFirebaseFile = process.env.GOOGLE_SERVICES_JSON || undefined;

  return {
    name: 'Benchtag',
    slug: 'benchtag',
    version: packageJson.version,
    // Printed labels contain this scheme, so it can never change.
    scheme: 'fixlog',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: Object.fromEntries(LANGUAGES.map((language) => [language, `./locales/${language}.json`])),
    extra: { apiUrl: readApiUrl() },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      googleServicesFile: iosFirebaseFile,
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...englishTexts.ios },
    },
    android: {
      package: APPLICATION_ID,
      googleServicesFile: androidFirebaseFile,
      // Auto Backup stops at 25 MB, which a few dozen photos exceed. A new phone restores from the server.
      allowBackup: false,
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
      adaptiveIcon: {
        foregroundImage: './assets/android-icon-foreground.png',
        monochromeImage: './assets/android-icon-monochrome.png',
        backgroundColor: DARK_PAGE_COLOR,
      },
    },
    plugins: [
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
      ['expo-image-picker', { microphonePermission: false }],
      'expo-local-authentication',
      'expo-secure-store',
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 160,
          backgroundColor: LIGHT_PAGE_COLOR,
          dark: { backgroundColor: DARK_PAGE_COLOR },
        },
      ],
      // The Firebase pods are linked with or without their plugins, and require dynamic frameworks.
      ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
      // A right-to-left system language would otherwise mirror labels, photo marks and drag handles.
      ['expo-localization', { supportsRTL: false }],
      ...(iosFirebaseFile || androidFirebaseFile ? FIREBASE_PLUGINS : []),
    ],
  };
}
