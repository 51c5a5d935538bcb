import { createHash } from 'node:crypto';
import { LIMITS, RESET_LINK_LIFETIME_MIN } from '@tutor/domain';
import { RESET_PAGE_STYLE } from './reset-page-style';

const SHOW_PASSWORD_SCRIPT = `
  document.getElementById('show-password').addEventListener('change', (event) => {
    document.getElementById('password').type = event.target.checked ? 'text' : 'password';
  });
`;

/** Replaces helmet's policy, whose `upgrade-insecure-requests` would post the form to https on a plain-http server. */
export const RESET_PAGE_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src ${getHashSource(RESET_PAGE_STYLE)}`,
  `script-src ${getHashSource(SHOW_PASSWORD_SCRIPT)}`,
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

type PageContent = { title: string; tone: 'primary' | 'warning'; iconHtml: string; bodyHtml: string };
type ResetForm = { email: string; token: string; isPasswordInvalid: boolean };

export function renderResetFormPage({ email, token, isPasswordInvalid }: ResetForm): string {
  const { minPasswordLength, maxPasswordLength } = LIMITS;
  return renderPage({
    title: 'Choose a new password',
    tone: 'primary',
    iconHtml: '<rect x="4" y="10" width="16" height="11" rx="3"/><path d="M8 10V7a4 4 0 0 1 8 0v3M12 14.5v2"/>',
    bodyHtml: `
      <p>For <strong>${escapeHtml(email)}</strong>. This signs you out on every device and turns off your calendar feed.</p>
      <form method="post">
        <input type="hidden" name="token" value="${escapeHtml(token)}">
        <input hidden autocomplete="username" value="${escapeHtml(email)}">
        <label for="password">New password</label>
        <input id="password" name="password" type="password" autocomplete="new-password" autocapitalize="none"
          spellcheck="false" minlength="${minPasswordLength}" required autofocus
          aria-describedby="hint" aria-invalid="${isPasswordInvalid}">
        <p id="hint">Use ${minPasswordLength} to ${maxPasswordLength} characters.</p>
        <label class="checkbox"><input id="show-password" type="checkbox">Show password</label>
        <button type="submit">Change password</button>
      </form>
      <script>${SHOW_PASSWORD_SCRIPT}</script>`,
  });
}

export function renderPasswordChangedPage(): string {
  return renderPage({
    title: 'Password changed',
    tone: 'primary',
    iconHtml: '<path d="m5 13 4.5 4.5L19 7"/>',
    bodyHtml: '<p>Go back to the app and sign in with your new password.</p>',
  });
}

export function renderExpiredLinkPage(): string {
  return renderPage({
    title: 'This link has expired',
    tone: 'warning',
    iconHtml: '<circle cx="12" cy="12" r="9"/><path d="M12 7v5l3 2"/>',
    bodyHtml: `
      <p>A link works once, for ${RESET_LINK_LIFETIME_MIN} minutes.
      To get a new one, tap <strong>Forgot password?</strong> in the app.</p>`,
  });
}

function renderPage({ title, tone, iconHtml, bodyHtml }: PageContent): string {
  return `<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${title} · Tutor Sessions</title>
        <style>${RESET_PAGE_STYLE}</style>
      </head>
      <body>
        <main>
          <svg class="${tone}" viewBox="0 0 24 24" aria-hidden="true">${iconHtml}</svg>
          <h1>${title}</h1>
          ${bodyHtml}
        </main>
        <footer>Tutor Sessions</footer>
      </body>
    </html>`;
}

function getHashSource(inlineText: string): string {
  return `'sha256-${createHash('sha256').update(inlineText).digest('base64')}'`;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
