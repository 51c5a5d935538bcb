import type { Route } from '../../http/route';

export const dataExportRoutes: Route[] = [];
