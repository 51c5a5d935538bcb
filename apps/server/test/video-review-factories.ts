import { randomUUID } from 'node:crypto';
import { postOrThrow } from './factories';

/** A right angle whose vertex is at the centre of a 16:9 frame. */
export const RIGHT_ANGLE_DRAWING = {
  aspectRatio: 16 / 9,
  shapes: [
    {
      type: 'angle',
      points: [
        { x: 0.5, y: 0.2 },
        { x: 0.5, y: 0.5 },
        { x: 0.75, y: 0.5 },
      ],
    },
  ],
};

export function buildAnnotationBody(video, fields = {}) {
  return { id: randomUUID(), videoId: video.id, atSeconds: 12.4, text: 'Late split step', ...fields };
}

export function createAnnotation(client, video, fields) {
  return postOrThrow(client, '/v1/annotations', buildAnnotationBody(video, fields));
}

export function buildAnalysisBody(video, fields = {}) {
  return { id: randomUUID(), videoId: video.id, title: 'Forehand', summary: 'Contact is out in front.', ...fields };
}

export function createAnalysis(client, video, fields) {
  return postOrThrow(client, '/v1/analyses', buildAnalysisBody(video, fields));
}
