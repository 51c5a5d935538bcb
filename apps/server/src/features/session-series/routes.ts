import type { Route } from '../../http/route';

export const seriesRoutes: Route[] = [];
