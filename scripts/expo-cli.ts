import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const MOBILE_DIRECTORY = path.join(__dirname, '../apps/mobile');
export const PREVIEW_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dev');

/** Keeps Expo's CLI from contacting any outside host. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs one Expo command in production mode and returns what it printed. */
export async function runExpoCommand(projectDirectory: string, commandArguments: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...commandArguments],
    {
      cwd: projectDirectory,
      env: {
        EXPO_PUBLIC_API_URL: 'http://localhost:3000',
        ...process.env,
        ...EXPO_ENVIRONMENT,
        NODE_ENV: 'production',
      },
      maxBuffer: Infinity,
    },
  );
  return stdout;
}

/** Writes the iOS and Android Hermes bundles, each with its source map. */
export function exportNativeBundles(outputDirectory: string): Promise<string> {
  const platformArguments = ['--platform', 'ios', '--platform', 'android'];
  return runExpoCommand(MOBILE_DIRECTORY, [
    'export',
    ...platformArguments,
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
}
