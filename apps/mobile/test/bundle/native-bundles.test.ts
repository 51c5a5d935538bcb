import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { exportNativeBundles } from '../../../../scripts/expo-cli';

const EXPORT_TIMEOUT_MS = 1_200_000;
const HERMES_SIGNATURE = 'c61fbc03c103191f';

const outputDirectory = path.join(os.tmpdir(), `tutor-bundles-${process.pid}`);

beforeAll(() => exportNativeBundles(outputDirectory), EXPORT_TIMEOUT_MS);
afterAll(() => fs.rm(outputDirectory, { recursive: true, force: true }));

async function getBundlePath(platform) {
  const { fileMetadata } = JSON.parse(await fs.readFile(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  return path.join(outputDirectory, fileMetadata[platform].bundle);
}

async function listSourcePaths(platform) {
  return JSON.parse(await fs.readFile(`${await getBundlePath(platform)}.map`, 'utf8')).sources;
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test('is Hermes bytecode', async () => {
    const bundle = await fs.readFile(await getBundlePath(platform));

    expect(bundle.toString('hex', 0, 8)).toBe(HERMES_SIGNATURE);
  });

  test('contains the native adapters', async () => {
    expect(await listSourcePaths(platform)).toContain('/apps/mobile/src/adapters/native-adapters.ts');
  });

  test('contains no development, test or server code', async () => {
    const excludedPattern = /apps\/mobile\/(dev|test)\/|apps\/server\/|\.test\.tsx?$|react-native-web\//;

    expect((await listSourcePaths(platform)).filter((sourcePath) => excludedPattern.test(sourcePath))).toEqual([]);
  });
});
