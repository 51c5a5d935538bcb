import { REFUSED_RECIPIENT, setUpSmtpServer } from '../../test/smtp-server';
import { createSmtpMailer } from './mailer';

const smtp = setUpSmtpServer();

function sendEmail(fields) {
  const mailer = createSmtpMailer({ smtpUrl: smtp.url, from: 'Tutor Sessions <hello@example.com>' });
  return mailer.sendEmail({ to: 'dana@example.com', subject: 'Your code', text: 'Your code is 123456', ...fields });
}

test('sends from the configured address to the one recipient', async () => {
  await sendEmail({ to: "o'brien+tennis@example.com" });

  expect(smtp.messages).toMatchObject([{ sender: 'hello@example.com', recipients: ["o'brien+tennis@example.com"] }]);
});

test('delivers the subject and text', async () => {
  await sendEmail();

  expect(smtp.messages[0].source).toMatch(/^Subject: Your code\r\n.*\r\n\r\nYour code is 123456/ms);
});

test('keeps a line break in the subject from starting a header', async () => {
  await sendEmail({ subject: 'Hello\r\nBcc: other@example.com' });

  expect(smtp.messages[0].source).not.toMatch(/^Bcc:/m);
});

test('rejects when the server refuses the recipient', async () => {
  await expect(sendEmail({ to: REFUSED_RECIPIENT })).rejects.toMatchObject({ code: 'EENVELOPE' });
});
