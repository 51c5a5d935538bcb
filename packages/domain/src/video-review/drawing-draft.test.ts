import { createDrawing } from './drawing';
import { clearShapes, createDrawingDraft, endStroke, moveStroke, startStroke, undoStroke } from './drawing-draft';

const FRAME = { width: 400, height: 400 };
const HIP = { x: 0.5, y: 0.2 };
const KNEE = { x: 0.7, y: 0.5 };
const ANKLE = { x: 0.5, y: 0.8 };
const NEAR_KNEE = { x: 0.71, y: 0.5 };
const LINE = { type: 'line', points: [HIP, KNEE] };
const ANGLE = { type: 'angle', points: [HIP, KNEE, ANKLE] };

/** Each stroke is the list of points that one touch passes through. */
function drawStrokes(type, strokes, shapes = []) {
  return strokes.reduce((draft, [firstPoint, ...laterPoints]) => {
    const startedDraft = startStroke(draft, type, firstPoint, FRAME);
    return endStroke(laterPoints.reduce((movedDraft, point) => moveStroke(movedDraft, point, FRAME), startedDraft));
  }, createDrawingDraft(shapes));
}

test('a freehand stroke keeps the points that it passes through', () => {
  expect(drawStrokes('freehand', [[HIP, KNEE, ANKLE]]).shapes).toEqual([
    { type: 'freehand', points: [HIP, KNEE, ANKLE] },
  ]);
});

test('a freehand tap leaves no shape and nothing to undo', () => {
  expect(drawStrokes('freehand', [[HIP]])).toMatchObject({ shapes: [], undoStack: [] });
});

test('a freehand stroke stops growing at 400 points', () => {
  const points = Array(300).fill([HIP, KNEE]).flat();

  expect(drawStrokes('freehand', [points]).shapes[0].points).toHaveLength(400);
});

test('a line keeps only the ends of its drag', () => {
  expect(drawStrokes('line', [[HIP, ANKLE, KNEE]]).shapes).toEqual([LINE]);
});

test.each([
  ['three taps', [[HIP], [KNEE], [ANKLE]]],
  ['a drag and a tap', [[HIP, KNEE], [ANKLE]]],
  [
    'a drag along each arm',
    [
      [HIP, KNEE],
      [NEAR_KNEE, ANKLE],
    ],
  ],
])('an angle is drawn with %s', (_description, strokes) => {
  expect(drawStrokes('angle', strokes).shapes).toEqual([ANGLE]);
});

test('a tap that slips slightly adds one point', () => {
  expect(drawStrokes('angle', [[KNEE, NEAR_KNEE]]).shapes).toEqual([{ type: 'angle', points: [KNEE] }]);
});

test('dragging the vertex of an angle moves it', () => {
  expect(drawStrokes('angle', [[NEAR_KNEE, { x: 0.9, y: 0.5 }]], [ANGLE]).shapes).toEqual([
    { type: 'angle', points: [HIP, { x: 0.9, y: 0.5 }, ANKLE] },
  ]);
});

test('a line can start on a point of an angle', () => {
  expect(drawStrokes('line', [[HIP, KNEE]], [ANGLE]).shapes).toEqual([ANGLE, LINE]);
});

test('drawing with another tool drops an incomplete angle', () => {
  expect(drawStrokes('line', [[HIP, KNEE]], [{ type: 'angle', points: [ANKLE] }]).shapes).toEqual([LINE]);
});

test('a drawing stops growing at 30 shapes', () => {
  expect(drawStrokes('freehand', Array(31).fill([HIP, KNEE])).shapes).toHaveLength(30);
});

test('undo removes only the last stroke', () => {
  const draft = drawStrokes('angle', [[HIP], [KNEE], [ANKLE]]);

  expect(undoStroke(draft).shapes).toEqual([{ type: 'angle', points: [HIP, KNEE] }]);
});

test('undo restores cleared shapes', () => {
  expect(undoStroke(clearShapes(createDrawingDraft([LINE]))).shapes).toEqual([LINE]);
});

test('an incomplete angle alone makes no drawing', () => {
  expect(createDrawing([{ type: 'angle', points: [HIP, KNEE] }], 1)).toBeNull();
});
