import type { Route } from '../../http/route';

export const videoRoutes: Route[] = [];
