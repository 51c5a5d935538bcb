import type { Annotation, Drawing, LocalTime } from '@tutor/domain';

export type DemoVideo = {
  studentName: string;
  /** A clip and a thumbnail in test/fixtures, without the extension. */
  fixtureName: string;
  daysAgo: number;
  time: LocalTime;
  annotations: (Pick<Annotation, 'atSeconds' | 'text'> & { drawing?: Drawing })[];
  analyses: { daysAgo: number; title: string; summary: string }[];
};

const KNEE_ANGLE_DRAWING: Drawing = {
  aspectRatio: 16 / 9,
  shapes: [
    {
      type: 'angle',
      points: [
        { x: 0.4575, y: 0.613 },
        { x: 0.525, y: 0.711 },
        { x: 0.5175, y: 0.86 },
      ],
    },
  ],
};

export const DEMO_VIDEOS: readonly DemoVideo[] = [
  {
    studentName: 'Mia Torres',
    fixtureName: 'landscape-30s',
    daysAgo: 7,
    time: '14:20',
    annotations: [
      { atSeconds: 4.8, text: 'Late split step' },
      { atSeconds: 12.4, text: 'Good knee bend. Contact is out in front.', drawing: KNEE_ANGLE_DRAWING },
      { atSeconds: 22.1, text: 'Finish higher over the shoulder' },
    ],
    analyses: [
      {
        daysAgo: 7,
        title: 'Contact point',
        summary: 'She meets the ball a racket length further forward than last month, and stays low through it.',
      },
      {
        daysAgo: 3,
        title: 'Footwork before the qualifier',
        summary:
          'The split step lands after the feed on fast balls. Two weeks of reaction drills should close the gap.',
      },
    ],
  },
  {
    studentName: 'Mia Torres',
    fixtureName: 'landscape-18s',
    daysAgo: 35,
    time: '14:35',
    annotations: [{ atSeconds: 7.3, text: 'Racket goes back too late' }],
    analyses: [{ daysAgo: 35, title: 'Baseline check', summary: 'A sound grip and swing path. Preparation is late.' }],
  },
  {
    studentName: 'Noah Kim',
    fixtureName: 'landscape-14s',
    daysAgo: 5,
    time: '14:40',
    annotations: [{ atSeconds: 3.2, text: 'Head stays still through contact' }],
    analyses: [{ daysAgo: 5, title: 'Rally ball', summary: 'More net clearance, with the same relaxed swing.' }],
  },
  {
    studentName: 'Aisha Rahman',
    fixtureName: 'landscape-9s',
    daysAgo: 1,
    time: '09:25',
    annotations: [],
    analyses: [],
  },
  {
    studentName: 'Leo Schäfer',
    fixtureName: 'portrait-6s',
    daysAgo: 6,
    time: '15:10',
    annotations: [{ atSeconds: 1.7, text: 'Lands evenly on both feet' }],
    analyses: [{ daysAgo: 6, title: 'Ankle check', summary: 'No sign of favoring the right ankle in the split step.' }],
  },
];
