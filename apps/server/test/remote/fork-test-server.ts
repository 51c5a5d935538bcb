import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';

type ControlReply = { callId: string; result?: unknown; errorText?: string };

/** Runs a test server in a child process, for tests whose own process imitates React Native or drives a browser. */
export async function forkTestServer() {
  const child = fork(path.join(__dirname, 'server-process.ts'), { execArgv: ['--import', 'tsx'] });
  const { url } = await new Promise<{ url: string }>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) => reject(new Error(`The test server exited with code ${exitCode}`)));
  });
  child.setMaxListeners(0);

  return {
    url,
    /** Calls a function of `createServerControls`. */
    call<Result>(name: string, ...parameters: unknown[]) {
      const callId = randomUUID();
      return new Promise<Result>((resolve, reject) => {
        child.on('message', function handleReply(reply: ControlReply) {
          if (reply.callId !== callId) return;
          child.off('message', handleReply);
          if (reply.errorText) reject(new Error(reply.errorText));
          else resolve(reply.result as Result);
        });
        child.send({ callId, name, parameters });
      });
    },
    async close() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
