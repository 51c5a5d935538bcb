import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { ServerConfig } from '../src/config';

type ProcessOptions = {
  config: ServerConfig;
  /** A loopback URL of the caller's own, given as the mail, model and push address so that nothing leaves the machine. */
  serviceUrl: string;
  variables?: Record<string, string>;
};

/** Runs the production entry point, as `npm start` does, on a free port. */
export async function startProductionProcess({ config, serviceUrl, variables }: ProcessOptions) {
  const child = spawn(process.execPath, ['--import', 'tsx', path.join(__dirname, '../src/main.ts')], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: config.databaseUrl,
      JWT_SECRET: config.jwtSecret,
      MEDIA_DIRECTORY: config.mediaDirectory,
      PUBLIC_URL: serviceUrl,
      SMTP_URL: serviceUrl.replace('http', 'smtp'),
      MAIL_FROM: 'no-reply@example.com',
      ASSISTANT_URL: `${serviceUrl}/v1`,
      ASSISTANT_MODEL: 'test',
      PUSH_URL: serviceUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      ...variables,
    },
  });
  const exitCode = once(child, 'exit').then(([code]) => code as number | null);
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('Server started')) resolve(JSON.parse(line).url);
    });
    void exitCode.then((code) => reject(new Error(`The server exited with code ${code} before it started`)));
  });
  return {
    url,
    processId: child.pid,
    closeOutput: () => child.stdout.destroy(),
    stopProcess(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
