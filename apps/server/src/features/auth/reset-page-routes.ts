import { isValidPassword } from '@tutor/domain';
import type { Context } from 'koa';
import { definePublicRoute, type Route } from '../../http/route';
import { findResetUser, RESET_PAGE_PATH, resetPassword } from './password-reset';
import { limitRedemption } from './rate-limits';
import {
  renderExpiredLinkPage,
  renderPasswordChangedPage,
  renderResetFormPage,
  RESET_PAGE_SECURITY_POLICY,
} from './reset-page';
import { resetFormSchema, resetLinkSchema } from './schemas';

export const resetPageRoutes: Route[] = [
  definePublicRoute({
    method: 'GET',
    path: RESET_PAGE_PATH,
    summary: 'Show the HTML form of an emailed reset link',
    query: resetLinkSchema,
    async handle({ ctx, services, query: { token } }) {
      const user = await findResetUser(services, token);
      if (!user) return sendPage(ctx, 410, renderExpiredLinkPage());
      return sendPage(ctx, 200, renderResetFormPage({ email: user.email, token, isPasswordInvalid: false }));
    },
  }),
  definePublicRoute({
    method: 'POST',
    path: RESET_PAGE_PATH,
    summary: 'Set a new password from the HTML form and revoke every token',
    body: resetFormSchema,
    async handle({ ctx, services, body: { token, password } }) {
      await limitRedemption(services, ctx.ip);
      const user = await findResetUser(services, token);
      if (!user) return sendPage(ctx, 410, renderExpiredLinkPage());
      if (!isValidPassword(password)) {
        return sendPage(ctx, 400, renderResetFormPage({ email: user.email, token, isPasswordInvalid: true }));
      }
      if (!(await resetPassword(services, user, password))) return sendPage(ctx, 410, renderExpiredLinkPage());
      return sendPage(ctx, 200, renderPasswordChangedPage());
    },
  }),
];

function sendPage(ctx: Context, status: number, html: string): void {
  ctx.set('Content-Security-Policy', RESET_PAGE_SECURITY_POLICY);
  ctx.status = status;
  ctx.type = 'html';
  ctx.body = html;
}
