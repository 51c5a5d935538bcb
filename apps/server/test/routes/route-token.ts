import { ACCESS_PURPOSE, signToken, verifyToken } from '../../src/http/tokens';

/** Returns the token that `route` accepts from the device of `accessToken`. */
export async function createRouteToken(services, route, accessToken, resourceId) {
  if (route.kind !== 'signed') return accessToken;
  return signToken(services, route.path, { ...(await verifyToken(services, ACCESS_PURPOSE, accessToken)), resourceId });
}
