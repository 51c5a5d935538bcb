import type { Route } from '../../http/route';

export const messageRoutes: Route[] = [];
