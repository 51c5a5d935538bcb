import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fetchRows } from '../../../../../server/test/factories';
import { createAnnotation } from '../../../../../server/test/video-review-factories';
import { setUpApp } from '../../../../test/set-up-app';
import { fillField, pressButton, runUserAction } from '../../../../test/user-actions';
import { createPhoneWithVideo, openReview, scrubToFraction } from '../../../../test/video-review-actions';

const app = setUpApp();

async function setUpAnnotatedReview() {
  const { phone, video } = await createPhoneWithVideo(app);
  const annotation = await createAnnotation(phone.client, video, { atSeconds: 12.4, text: 'Late split step' });
  return { phone, video, annotation, player: await openReview(phone, video) };
}

async function editNoteText(text) {
  await pressButton('Options for the note at 0:12');
  await pressButton('Edit note');
  await fillField('Note', text);
  await pressButton('Save note');
}

test('tapping a note at 12.4 s pauses the player there', async () => {
  const { player } = await setUpAnnotatedReview();
  await pressButton('Play');

  await pressButton(/Late split step/);

  expect(player).toMatchObject({ isPlaying: false, positionS: 12.4 });
});

test('an empty note shows its error', async () => {
  await setUpAnnotatedReview();
  await pressButton('Add note at current time');

  await pressButton('Save note');

  expect(await screen.findByText('Enter a note')).toBeOnTheScreen();
});

test('closing a typed note asks before discarding it', async () => {
  await setUpAnnotatedReview();
  await pressButton('Add note at current time');
  await fillField('Note', 'Finish higher');

  await runUserAction(() => fireEvent(screen.getByLabelText('Note at 0:00'), 'accessibilityEscape'));

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('an edited note shows its new text', async () => {
  await setUpAnnotatedReview();

  await editNoteText('Early split step');

  expect(await screen.findByRole('button', { name: /Early split step/ })).toBeOnTheScreen();
});

test('Undo restores a note that the server has deleted', async () => {
  const { phone, annotation } = await setUpAnnotatedReview();
  await pressButton('Options for the note at 0:12');
  await pressButton('Delete note');

  await pressButton('Undo');
  // The queue sends this request only after the server has confirmed the deletion.
  await waitFor(() => expect(phone.adapters.network.requests).toContain('POST /v1/annotations'));

  await waitFor(async () => expect(await fetchRows(phone.client, 'annotations')).toMatchObject([annotation]));
});

test('a video that cannot play offline still takes a note, which syncs later', async () => {
  const { phone, video } = await setUpAnnotatedReview();
  await phone.setConnected(false);
  await phone.restartApp(`/videos/${video.id}`);
  await screen.findByText('Connect to play this video');
  await scrubToFraction('Video position', 0.5);
  await pressButton('Add note at current time');
  await fillField('Note', 'Finish higher');
  await pressButton('Save note');

  await phone.setConnected(true);

  await waitFor(async () =>
    expect(await fetchRows(phone.client, 'annotations')).toContainEqual(
      expect.objectContaining({ atSeconds: 15, text: 'Finish higher' }),
    ),
  );
});

test('an edit that lost a conflict reopens with its text', async () => {
  const { phone, annotation } = await setUpAnnotatedReview();
  await phone.setConnected(false);
  await editNoteText('Early split step');
  await app.server.call('setNow', '2027-01-12T08:05:00.000Z');
  await phone.client.patch(`/v1/annotations/${annotation.id}`, { text: 'No split step' });
  await phone.setConnected(true);
  await pressButton(/1 change didn't sync/);

  await pressButton(/^Edit/);

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Early split step');
});
