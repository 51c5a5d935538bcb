import { createMessage } from './transitions';

const PARAMETERS = {
  input: { id: 'message', studentId: 'student', kind: 'note', body: 'Good knee bend', videoId: 'video' },
  now: '2027-01-12T08:00:00.000Z',
};

test("a message can link its student's video", () => {
  const links = { session: null, video: { id: 'video', studentId: 'student' } };

  expect(createMessage({ ...PARAMETERS, links })).toMatchObject([{ row: { videoId: 'video', sessionId: null } }]);
});

test("a message cannot link another student's video", () => {
  const links = { session: null, video: { id: 'video', studentId: 'other' } };

  expect(() => createMessage({ ...PARAMETERS, links })).toThrow('videoId must belong to student student');
});
