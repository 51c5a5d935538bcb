import { RESET_LINK_LIFETIME_MIN, SIGN_UP_CODE_LIFETIME_MIN } from '@tutor/domain';
import type { Email } from '../../adapters/mailer';
import type { Services } from '../../services';

/**
 * The response never waits for SMTP, whose delay or failure would reveal that an account exists. A job is no
 * alternative, because its payload would store the code or link in plaintext.
 */
export function sendEmailInBackground({ mailer, logger }: Services, email: Email): void {
  // Only `code` is logged: an SMTP error's message can quote the recipient.
  mailer.sendEmail(email).catch(({ code }: NodeJS.ErrnoException) => logger.warn({ code }, 'Email delivery failed'));
}

export function buildSignUpCodeEmail(to: string, code: string): Email {
  const paragraphs = [
    `Your code is ${code}`,
    `Enter it in the Tutor Sessions app to finish your application. It works for ${SIGN_UP_CODE_LIFETIME_MIN} minutes.`,
    "If you didn't apply, you can ignore this email.",
  ];
  return { to, subject: 'Your Tutor Sessions code', text: paragraphs.join('\n\n') };
}

export function buildExistingAccountEmail(to: string): Email {
  const paragraphs = [
    "This email already has a Tutor Sessions account, so there's no need to apply again.",
    'Sign in from the app. If you no longer know your password, tap "Forgot password?" there.',
    "If you didn't apply, you can ignore this email.",
  ];
  return { to, subject: 'You already have a Tutor Sessions account', text: paragraphs.join('\n\n') };
}

export function buildResetLinkEmail(to: string, resetUrl: string): Email {
  const paragraphs = [
    `Open this link to choose a new password. It works once, for ${RESET_LINK_LIFETIME_MIN} minutes.`,
    resetUrl,
    "If you didn't ask for it, you can ignore this email. Your password stays the same.",
  ];
  return { to, subject: 'Reset your Tutor Sessions password', text: paragraphs.join('\n\n') };
}
