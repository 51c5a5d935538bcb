import type { Job } from '../../jobs/job';
import { DELETE_VIDEO_FILES_JOB } from './commands';
import type { VideoReference } from './repository';
import { failAbandonedUploads } from './upload-lifecycle';
import { deleteVideoFiles } from './video-files';

export const videoJobs: Job[] = [
  { name: 'fail-abandoned-uploads', cronPattern: '20 * * * *', run: failAbandonedUploads },
  { name: DELETE_VIDEO_FILES_JOB, run: (services, payload) => deleteVideoFiles(services, payload as VideoReference) },
];
