import { describeDrawing } from './annotation';

const TOP_LEFT = { x: 0, y: 0 };
const TOP_RIGHT = { x: 1, y: 0 };
const BOTTOM_LEFT = { x: 0, y: 1 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

test('describes a drawing by its angles', () => {
  const shapes = [
    { type: 'angle', points: [TOP_RIGHT, TOP_LEFT, BOTTOM_LEFT] },
    { type: 'angle', points: [TOP_RIGHT, TOP_LEFT, BOTTOM_RIGHT] },
  ];

  expect(describeDrawing({ aspectRatio: 1, shapes })).toBe('Drawing · 90°, 45°');
});
