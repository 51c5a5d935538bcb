import { compareStrings, matchesName, type Video } from '@tutor/domain';
import type { Replica } from '../../sync/replica';
import { listStudents } from '../students/selectors';

export type VideoOrder = 'date' | 'student';

function compareNewestFirst(left: Video, right: Video): number {
  return compareStrings(right.recordedAt, left.recordedAt) || compareStrings(left.id, right.id);
}

/** Newest first. */
export function listStudentVideos(replica: Replica, studentId: string): Video[] {
  return replica.listRowsByField('videos', 'studentId', studentId).sort(compareNewestFirst);
}

/** The videos of the students whose name matches `query`. In student order, archived students come last. */
export function listVideos(replica: Replica, order: VideoOrder, query: string): Video[] {
  const videos = [...listStudents(replica, 'active'), ...listStudents(replica, 'archived')]
    .filter((student) => matchesName(student.name, query))
    .flatMap((student) => listStudentVideos(replica, student.id));
  return order === 'date' ? videos.sort(compareNewestFirst) : videos;
}
