import { emptyResponseSchema } from '../../http/response-schemas';
import { definePublicRoute, type Route } from '../../http/route';
import { refreshAuthTokens, revokeRefreshToken } from './auth-tokens';
import { requestPasswordReset } from './password-reset';
import { limitTokenRequest } from './rate-limits';
import { resetPageRoutes } from './reset-page-routes';
import { authTokensSchema, emailRequestSchema, refreshTokenSchema, signInSchema, signUpSchema } from './schemas';
import { signIn } from './sign-in';
import { requestSignUpCode, signUp } from './sign-up';

export const authRoutes: Route[] = [
  definePublicRoute({
    method: 'POST',
    path: '/v1/auth/sign-up-code',
    summary: 'Email a sign-up code',
    body: emailRequestSchema,
    response: emptyResponseSchema,
    async handle({ ctx, services, body }) {
      await requestSignUpCode(services, body.email, ctx.ip);
      return {};
    },
  }),
  definePublicRoute({
    method: 'POST',
    path: '/v1/auth/sign-up',
    summary: 'Create a pending account with an emailed code',
    status: 201,
    body: signUpSchema,
    response: authTokensSchema,
    handle: ({ ctx, services, body }) => signUp(services, body, ctx.ip),
  }),
  definePublicRoute({
    method: 'POST',
    path: '/v1/auth/sign-in',
    summary: 'Exchange an email and password for tokens',
    body: signInSchema,
    response: authTokensSchema,
    handle: ({ ctx, services, body }) => signIn(services, body, ctx.ip),
  }),
  definePublicRoute({
    method: 'POST',
    path: '/v1/auth/refresh',
    summary: 'Issue an access token and extend the refresh token',
    body: refreshTokenSchema,
    response: authTokensSchema,
    async handle({ ctx, services, body }) {
      await limitTokenRequest(services, ctx.ip);
      return refreshAuthTokens(services, body.refreshToken);
    },
  }),
  definePublicRoute({
    method: 'POST',
    path: '/v1/auth/sign-out',
    summary: 'Revoke a refresh token',
    body: refreshTokenSchema,
    response: emptyResponseSchema,
    async handle({ ctx, services, body }) {
      await limitTokenRequest(services, ctx.ip);
      await revokeRefreshToken(services, body.refreshToken);
      return {};
    },
  }),
  definePublicRoute({
    method: 'POST',
    path: '/v1/auth/forgot-password',
    summary: 'Email a password reset link',
    body: emailRequestSchema,
    response: emptyResponseSchema,
    async handle({ ctx, services, body }) {
      await requestPasswordReset(services, body.email, ctx.ip);
      return {};
    },
  }),
  ...resetPageRoutes,
];
