import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export const REFUSED_RECIPIENT = 'refused@example.com';

/** Runs a loopback SMTP server for the tests of a file. `messages` holds what the current test has sent. */
export function setUpSmtpServer() {
  const smtp = { url: '', messages: [] };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) =>
      callback(address === REFUSED_RECIPIENT ? new Error('Mailbox unavailable') : null),
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      smtp.messages.push({ sender: envelope.mailFrom.address, recipients, source: await readText(stream) });
      callback();
    },
  });
  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    smtp.url = `smtp://127.0.0.1:${server.server.address().port}`;
  });
  beforeEach(() => {
    smtp.messages = [];
  });
  afterAll(() => new Promise((resolve) => server.close(resolve)));
  return smtp;
}
