import { definePublicRoute, type Route } from '../../http/route';
import { refreshAuthTokens, revokeRefreshToken } from './auth-tokens';
import { refreshTokenSchema, signInSchema } from './schemas';
import { signIn } from './sign-in';

export const authRoutes: Route[] = [
  definePublicRoute({
    method: 'POST',
    path: '/v1/auth/sign-in',
    summary: 'Exchange an email and password for tokens',
    body: signInSchema,
    handle: ({ services, body }) => signIn(services, body),
  }),
  definePublicRoute({
    method: 'POST',
    path: '/v1/auth/refresh',
    summary: 'Issue an access token and extend the refresh token',
    body: refreshTokenSchema,
    handle: ({ services, body }) => refreshAuthTokens(services, body.refreshToken),
  }),
  definePublicRoute({
    method: 'POST',
    path: '/v1/auth/sign-out',
    summary: 'Revoke a refresh token',
    body: refreshTokenSchema,
    async handle({ services, body }) {
      await revokeRefreshToken(services, body.refreshToken);
      return {};
    },
  }),
];
