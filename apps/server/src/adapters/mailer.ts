import { createTransport } from 'nodemailer';

export type Email = { to: string; subject: string; text: string };

export type Mailer = { sendEmail(email: Email): Promise<void> };

export function createSmtpMailer({ smtpUrl, from }: { smtpUrl: string; from: string }): Mailer {
  const transport = createTransport(smtpUrl, { from });
  return {
    async sendEmail({ to, subject, text }) {
      // An address object is never parsed as a list of recipients.
      await transport.sendMail({ to: { name: '', address: to }, subject, text });
    },
  };
}
