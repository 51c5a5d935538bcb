import type { Email, Mailer } from '../../src/adapters/mailer';

export class FakeMailer implements Mailer {
  readonly sentEmails: Email[] = [];

  constructor(private readonly onEmail?: (email: Email) => void) {}

  sendEmail(email: Email): Promise<void> {
    this.sentEmails.push(email);
    this.onEmail?.(email);
    return Promise.resolve();
  }
}
