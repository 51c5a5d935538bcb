import { screen, waitFor } from '@testing-library/react-native';
import { fetchRows } from '../../../../../server/test/factories';
import { createAnalysis } from '../../../../../server/test/video-review-factories';
import { setUpApp } from '../../../../test/set-up-app';
import { fillField, pressButton, pressControl } from '../../../../test/user-actions';
import { createPhoneWithVideo, openReview } from '../../../../test/video-review-actions';

const app = setUpApp();

async function setUpAnalysisHistory() {
  const { phone, video } = await createPhoneWithVideo(app);
  await createAnalysis(phone.client, video, { title: 'Forehand grip', createdAt: '2027-01-05T10:00:00.000Z' });
  await openReview(phone, video);
  await pressControl('tab', 'Analyses 1');
  return phone;
}

test('the history lists the newest analysis first', async () => {
  const { phone, video } = await createPhoneWithVideo(app);
  await createAnalysis(phone.client, video, { title: 'Forehand grip', createdAt: '2027-01-05T10:00:00.000Z' });
  await createAnalysis(phone.client, video, { title: 'Forehand swing', createdAt: '2027-01-09T10:00:00.000Z' });
  await openReview(phone, video);

  await pressControl('tab', 'Analyses 2');

  const headings = await screen.findAllByRole('heading', { name: /^Forehand/ });
  expect(headings.map(({ props }) => props.children)).toEqual(['Forehand swing', 'Forehand grip']);
});

test('an analysis added offline appears in the history', async () => {
  const phone = await setUpAnalysisHistory();
  await phone.setConnected(false);
  await pressButton('New analysis');
  await fillField('Title', 'Forehand swing');
  await fillField('Summary', 'Longer follow-through');

  await pressButton('Save analysis');

  expect(await screen.findByRole('heading', { name: 'Forehand swing' })).toBeOnTheScreen();
});

test('a failed save keeps the content and offers Retry', async () => {
  const phone = await setUpAnalysisHistory();
  await pressButton('New analysis');
  await fillField('Title', 'Forehand swing');
  await fillField('Summary', 'Longer follow-through');
  phone.adapters.storage.shouldFailWrite = () => true;

  await pressButton('Save analysis');

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByLabelText('Summary')).toHaveDisplayValue('Longer follow-through');
});

test('an edited summary reaches the server', async () => {
  const phone = await setUpAnalysisHistory();
  await pressButton('Options for Forehand grip');
  await pressButton('Edit analysis');
  await fillField('Summary', 'Semi-western');

  await pressButton('Save analysis');

  await waitFor(async () =>
    expect(await fetchRows(phone.client, 'analyses')).toMatchObject([{ summary: 'Semi-western' }]),
  );
});

test('Undo restores a deleted analysis with its original date', async () => {
  await setUpAnalysisHistory();
  await pressButton('Options for Forehand grip');
  await pressButton('Delete analysis');
  await screen.findByText('No analyses yet');

  await pressButton('Undo');

  expect(await screen.findByText(/^Tue, Jan 5/)).toBeOnTheScreen();
});
