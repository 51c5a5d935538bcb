import type { ExpoConfig } from 'expo/config';

// Expo evaluates this file alone, so it cannot import the theme's tokens.
const PRIMARY_COLOR = '#0B6B57';
const LIGHT_BACKGROUND_COLOR = '#F7F7F4';
const DARK_BACKGROUND_COLOR = '#0E1211';

const variables: Partial<Record<string, string>> = process.env;
const applicationId = variables.APPLICATION_ID ?? 'app.tutorsessions.mobile';
const { EAS_BUILD_PROFILE: buildProfile = 'development', EXPO_PUBLIC_API_URL: apiUrl = '' } = variables;

// Both platforms refuse plain HTTP in a release build, so such a build could never reach its server.
if (buildProfile !== 'development' && !/^https:\/\/[^/]+$/.test(apiUrl)) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https origin without a trailing slash, received "${apiUrl}"`);
}

const CAMERA_EXPLANATION = 'The camera records training videos of your students and takes your profile photo.';
const MICROPHONE_EXPLANATION = 'The microphone adds sound to the training videos you record.';
const PHOTOS_EXPLANATION = 'Your photo library is used only for the videos and profile photo you choose.';
const CONTACTS_EXPLANATION = 'The contact you choose fills in a new student.';

const config: ExpoConfig = {
  name: 'Tutor Sessions',
  slug: 'tutor-sessions',
  version: '1.0.0',
  scheme: 'tutorsessions',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    // A backup would copy students' records off the phone, without the key of its secure storage.
    allowBackup: false,
    googleServicesFile: variables.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
    permissions: ['ACCESS_NETWORK_STATE', 'CAMERA', 'POST_NOTIFICATIONS', 'READ_CONTACTS', 'RECORD_AUDIO'],
    // Expo's template and installed packages declare these, and the app uses none of them.
    blockedPermissions: [
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'RECEIVE_BOOT_COMPLETED',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'WRITE_CONTACTS',
      'WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-contacts', { contactsPermission: CONTACTS_EXPLANATION }],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_EXPLANATION,
        microphonePermission: MICROPHONE_EXPLANATION,
        photosPermission: PHOTOS_EXPLANATION,
      },
    ],
    // The app is in English. On an Arabic or Hebrew phone, Android would mirror the scrubber against its touches.
    ['expo-localization', { supportsRTL: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY_COLOR, defaultChannel: 'default' }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
  ],
  extra: { eas: { projectId: variables.EAS_PROJECT_ID } },
};

export default config;
