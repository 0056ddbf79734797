import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const PAGE_COLOR = '#04020f';
const STORAGE_LIMIT_MB = 512;

/** A release build sends tokens and sales to this address, so it must use TLS. */
function readApiUrl(): string {
  const apiUrl = process.env.FINEGRAM_API_URL ?? '';
  const isDevelopment = process.env.NODE_ENV === 'development';
  if (!(isDevelopment ? /^https?:\/\// : /^https:\/\//).test(apiUrl)) {
    throw new Error(
      `FINEGRAM_API_URL must be the server's https:// address, but is "${apiUrl}". Set it in the environment or in .env. An http:// address needs NODE_ENV=development.`,
    );
  }
  return apiUrl.replace(/\/+$/, '');
}

/** Android's default of 6 MB holds about 5,000 items. */
const withStorageLimit: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((entry) => entry.type !== 'property' || entry.key !== key),
      { type: 'property', key, value: String(STORAGE_LIMIT_MB) },
    ];
    return gradleConfig;
  });

const CAMERA_PERMISSION = 'Finegram uses the camera to scan barcodes and photograph your pieces.';

const config: ExpoConfig = {
  name: 'Finegram',
  slug: 'finegram',
  scheme: 'finegram',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.finegram', config: { usesNonExemptEncryption: false } },
  android: {
    package: 'app.finegram',
    // A restored backup would bring back a stale outbox and rows of a business.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: { foregroundImage: './assets/emblem.png', backgroundColor: PAGE_COLOR },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-image',
    // The app's text is English, so a phone set to Arabic or Urdu must not mirror its layout.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/emblem.png', imageWidth: 200, backgroundColor: PAGE_COLOR },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: 'Finegram adds the photos that you choose to your pieces.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Finegram records where stock was moved, sold or counted.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // expo-location links Core Motion, and the App Store rejects that without this text.
        motionUsagePermission: 'Finegram does not read your motion activity.',
      },
    ],
  ],
  extra: { apiUrl: readApiUrl() },
};

export default withStorageLimit(config);
