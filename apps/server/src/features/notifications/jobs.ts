import type { Job } from '../../jobs/job';
import { createDueNotifications } from './due-notifications';
import { checkPushReceiptsJob, sendPushJob } from './push-jobs';

export const notificationJobs: Job[] = [
  { name: 'create-due-notifications', cronPattern: '* * * * *', run: createDueNotifications },
  sendPushJob,
  checkPushReceiptsJob,
];
