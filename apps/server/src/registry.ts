import { accountDeletionRoutes } from './features/account-deletion/routes';
import { assistantRoutes } from './features/assistant/routes';
import { authJobs } from './features/auth/jobs';
import { authRoutes } from './features/auth/routes';
import { availabilityRoutes } from './features/availability/routes';
import { calendarFeedRoutes } from './features/calendar-feed/routes';
import { dataExportRoutes } from './features/data-export/routes';
import { healthRoutes } from './features/health/routes';
import { messageRoutes } from './features/messages/routes';
import { notificationJobs } from './features/notifications/jobs';
import { notificationRoutes } from './features/notifications/routes';
import { createOpenApiRoute } from './features/openapi/routes';
import { paymentRoutes } from './features/payments/routes';
import { professionalRoutes } from './features/professionals/routes';
import { packageRoutes } from './features/session-packages/routes';
import { sessionRecordRoutes } from './features/session-records/routes';
import { seriesRoutes } from './features/session-series/routes';
import { sessionRoutes } from './features/sessions/routes';
import { studentImportRoutes } from './features/student-import/routes';
import { studentRoutes } from './features/students/routes';
import { syncJobs } from './features/sync/jobs';
import { syncRoutes } from './features/sync/routes';
import { videoReviewRoutes } from './features/video-review/routes';
import { videoJobs } from './features/videos/jobs';
import { videoRoutes } from './features/videos/routes';
import type { Route } from './http/route';
import type { Job } from './jobs/job';

const FEATURE_ROUTES: readonly Route[] = [
  ...accountDeletionRoutes,
  ...assistantRoutes,
  ...authRoutes,
  ...availabilityRoutes,
  ...calendarFeedRoutes,
  ...dataExportRoutes,
  ...healthRoutes,
  ...messageRoutes,
  ...notificationRoutes,
  ...paymentRoutes,
  ...professionalRoutes,
  ...packageRoutes,
  ...sessionRecordRoutes,
  ...seriesRoutes,
  ...sessionRoutes,
  ...studentImportRoutes,
  ...studentRoutes,
  ...syncRoutes,
  ...videoReviewRoutes,
  ...videoRoutes,
];

export const ROUTES: readonly Route[] = [...FEATURE_ROUTES, createOpenApiRoute(FEATURE_ROUTES)];

export const JOBS: readonly Job[] = [...authJobs, ...notificationJobs, ...syncJobs, ...videoJobs];
