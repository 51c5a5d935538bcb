import fs from 'node:fs';
import path from 'node:path';
import { MOBILE_DIRECTORY, runExpoCommand } from '../../../../scripts/expo-cli';
import { dependencies } from '../../package.json';

const PERMISSION_PATTERN = /<uses-permission\s+android:name="([^"]+)"/g;

const nativeConfig = {};

/** Gradle merges these into the app's manifest, and introspection does not. */
function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => path.join(MOBILE_DIRECTORY, '../../node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .flatMap((manifestPath) => [...fs.readFileSync(manifestPath, 'utf8').matchAll(PERMISSION_PATTERN)])
    .map(([, permissionName]) => permissionName);
}

function listAppPermissions(mergeRule) {
  return nativeConfig.manifest['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] ?? 'merge') === mergeRule)
    .map(({ $: attributes }) => attributes['android:name']);
}

function loadReleaseConfig(apiUrl) {
  jest.replaceProperty(process, 'env', { EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_API_URL: apiUrl });
  jest.resetModules();
  return jest.requireActual('../../app.config').default;
}

afterEach(() => jest.restoreAllMocks());

beforeAll(async () => {
  const output = await runExpoCommand(MOBILE_DIRECTORY, ['config', '--type', 'introspect', '--json']);
  const { android, ios } = JSON.parse(output)._internal.modResults;
  Object.assign(nativeConfig, {
    manifest: android.manifest.manifest,
    strings: android.strings.resources.string,
    infoPlist: ios.infoPlist,
  });
});

test('Android requests exactly the permissions that the app uses', () => {
  const permissionNames = [...new Set([...listAppPermissions('merge'), ...listLibraryPermissions()])]
    .filter((name) => !listAppPermissions('remove').includes(name))
    .map((name) => name.replace('android.permission.', ''));

  expect(permissionNames.sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_CONTACTS',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
});

test('Android backup is off', () => {
  expect(nativeConfig.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('Android keeps a left-to-right layout in every language', () => {
  expect(nativeConfig.strings).toContainEqual({
    $: { name: 'ExpoLocalization_supportsRTL', translatable: 'false' },
    _: 'false',
  });
});

test.each(['', 'http://api.example.com', 'https://api.example.com/'])(
  'a release build refuses the API URL "%s"',
  (apiUrl) => {
    expect(() => loadReleaseConfig(apiUrl)).toThrow('EXPO_PUBLIC_API_URL must be an https origin');
  },
);

test('a release build accepts an https origin', () => {
  expect(loadReleaseConfig('https://api.example.com')).toMatchObject({ name: 'Tutor Sessions' });
});

test('iOS explains exactly the permissions that the app uses', () => {
  const usageEntries = Object.entries(nativeConfig.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(usageEntries)).toEqual({
    NSCameraUsageDescription: 'The camera records training videos of your students and takes your profile photo.',
    NSContactsUsageDescription: 'The contact you choose fills in a new student.',
    // A development build needs this to reach Metro. Expo removes this exact text from a release build.
    NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    NSMicrophoneUsageDescription: 'The microphone adds sound to the training videos you record.',
    NSPhotoLibraryUsageDescription: 'Your photo library is used only for the videos and profile photo you choose.',
  });
});
