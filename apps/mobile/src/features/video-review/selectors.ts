import { compareStrings, type Analysis, type Annotation } from '@tutor/domain';
import type { Replica } from '../../sync/replica';

/** In playback order. */
export function listAnnotations(replica: Replica, videoId: string): Annotation[] {
  return replica
    .listRowsByField('annotations', 'videoId', videoId)
    .sort((left, right) => left.atSeconds - right.atSeconds || compareStrings(left.id, right.id));
}

/** Newest first. */
export function listAnalyses(replica: Replica, videoId: string): Analysis[] {
  return replica
    .listRowsByField('analyses', 'videoId', videoId)
    .sort((left, right) => compareStrings(right.createdAt, left.createdAt) || compareStrings(left.id, right.id));
}
