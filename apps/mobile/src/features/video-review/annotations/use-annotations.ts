import type { Annotation } from '@tutor/domain';
import { useMemo } from 'react';
import { useReplica } from '../../../workspace';
import { listAnnotations } from '../selectors';

export function useAnnotations(videoId: string): Annotation[] {
  const replica = useReplica();
  return useMemo(() => listAnnotations(replica, videoId), [replica, videoId]);
}
