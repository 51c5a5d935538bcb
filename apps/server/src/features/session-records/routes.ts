import type { Route } from '../../http/route';

export const sessionRecordRoutes: Route[] = [];
