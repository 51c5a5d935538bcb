import type { Route } from '../../http/route';

export const studentImportRoutes: Route[] = [];
