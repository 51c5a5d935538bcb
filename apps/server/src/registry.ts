import { authRoutes } from './features/auth/routes';
import { healthRoutes } from './features/health/routes';
import { professionalRoutes } from './features/professionals/routes';
import { packageRoutes } from './features/session-packages/routes';
import { sessionRoutes } from './features/sessions/routes';
import { studentRoutes } from './features/students/routes';
import { syncRoutes } from './features/sync/routes';
import type { Route } from './http/route';
import type { Job } from './jobs/job';

export const ROUTES: readonly Route[] = [
  ...authRoutes,
  ...healthRoutes,
  ...packageRoutes,
  ...professionalRoutes,
  ...sessionRoutes,
  ...studentRoutes,
  ...syncRoutes,
];

export const JOBS: readonly Job[] = [];
