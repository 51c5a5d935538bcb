import path from 'node:path';

export const MOBILE_DIRECTORY = path.join(__dirname, '../apps/mobile');
export const PREVIEW_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dev');
export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Keeps Expo's CLI from contacting any outside host. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
