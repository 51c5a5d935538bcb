import { MOBILE_DIRECTORY, runExpoCommand } from '../../../../scripts/expo-cli';

const nativeConfig = {};

beforeAll(async () => {
  const output = await runExpoCommand(MOBILE_DIRECTORY, ['config', '--type', 'introspect', '--json']);
  const { android, ios } = JSON.parse(output)._internal.modResults;
  Object.assign(nativeConfig, { manifest: android.manifest.manifest, infoPlist: ios.infoPlist });
});

test('Android requests exactly the permissions that the app uses', () => {
  const permissionNames = nativeConfig.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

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
