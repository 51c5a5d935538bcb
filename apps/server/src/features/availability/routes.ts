import type { Route } from '../../http/route';

export const availabilityRoutes: Route[] = [];
