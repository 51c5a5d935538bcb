import type { Route } from '../../http/route';

export const calendarFeedRoutes: Route[] = [];
