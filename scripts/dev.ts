import os from 'node:os';
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import { getDevDatabaseUrl, requireDatabaseServer } from '../apps/server/dev/database-server';
import { EXPO_ENVIRONMENT, MOBILE_DIRECTORY, PREVIEW_DIRECTORY } from './expo-cli';

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

function getLanAddress(): string {
  const addresses = Object.values(os.networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (!lanAddress) throw new Error('--lan needs a network interface with an IPv4 address');
  return lanAddress.address;
}

async function main(): Promise<void> {
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
  await requireDatabaseServer(getDevDatabaseUrl());

  const hostname = isLan ? getLanAddress() : 'localhost';
  const apiPort = process.env.PORT ?? '3000';
  const apiUrl = `http://${hostname}:${apiPort}`;
  const expoEnvironment = { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl };
  console.log(`Browser preview: http://localhost:${PREVIEW_PORT}`);
  console.log(`Metro, for a development build: http://${hostname}:${METRO_PORT}`);

  const { result } = concurrently(
    [
      {
        name: 'api',
        command: 'tsx watch --clear-screen=false apps/server/dev/main.ts',
        env: { HOST: isLan ? '0.0.0.0' : '127.0.0.1', PORT: apiPort, PUBLIC_URL: apiUrl },
      },
      {
        name: 'metro',
        command: `expo start --dev-client --port ${METRO_PORT} ${isLan ? '--lan' : '--localhost'}`,
        cwd: MOBILE_DIRECTORY,
        env: expoEnvironment,
      },
      {
        name: 'preview',
        command: `expo start --port ${PREVIEW_PORT} --localhost`,
        cwd: PREVIEW_DIRECTORY,
        env: expoEnvironment,
      },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  await result.catch(() => {
    process.exitCode = 1;
  });
}

void main();
