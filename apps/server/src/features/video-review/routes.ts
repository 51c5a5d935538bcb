import type { Route } from '../../http/route';

export const videoReviewRoutes: Route[] = [];
