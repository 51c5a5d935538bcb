import { createAnalysis, createAnnotation, updateAnnotation } from './transitions';

const video = { id: 'video', durationS: 30 };
const drawing = { aspectRatio: 1, shapes: [] };
const annotation = { id: 'annotation', videoId: 'video', atSeconds: 12, text: 'Late split step', drawing: null };

test.each([0, 30])('accepts an annotation at %f s of a 30 s video', (atSeconds) => {
  expect(createAnnotation({ video, input: { ...annotation, atSeconds } })).toMatchObject([{ row: { atSeconds } }]);
});

test.each([-0.01, 30.01, NaN])('refuses an annotation at %f s of a 30 s video', (atSeconds) => {
  expect(() => createAnnotation({ video, input: { ...annotation, atSeconds } })).toThrow(
    'atSeconds must be between 0 and 30',
  );
});

test('accepts a drawing without text', () => {
  expect(createAnnotation({ video, input: { ...annotation, text: '', drawing } })).toHaveLength(1);
});

test('refuses to remove the drawing of an annotation without text', () => {
  expect(() =>
    updateAnnotation({ video, annotation: { ...annotation, text: '', drawing }, input: { drawing: null } }),
  ).toThrow('text must not be empty when drawing is null');
});

test('refuses to move an annotation past the end of the video', () => {
  expect(() => updateAnnotation({ video, annotation, input: { atSeconds: 31 } })).toThrow(
    'atSeconds must be between 0 and 30, received 31',
  );
});

test.each([
  [undefined, '2027-01-12T08:00:00.000Z'],
  ['2027-01-05T10:00:00.000Z', '2027-01-05T10:00:00.000Z'],
  ['2027-02-01T10:00:00.000Z', '2027-01-12T08:00:00.000Z'],
])('an analysis with createdAt %s is dated %s', (createdAt, expected) => {
  const input = { id: 'analysis', videoId: 'video', title: 'Forehand', summary: 'Good turn', createdAt };

  expect(createAnalysis({ video, input, now: '2027-01-12T08:00:00.000Z' })).toMatchObject([
    { row: { createdAt: expected } },
  ]);
});
