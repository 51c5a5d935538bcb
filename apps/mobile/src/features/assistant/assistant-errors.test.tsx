import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { askConcurrently } from '../../../../server/test/assistant-requests';
import { sendPrompt } from '../../../test/assistant-actions';
import { setUpApp } from '../../../test/set-up-app';
import { fillField, pressButton } from '../../../test/user-actions';

const app = setUpApp();

async function launchWithFailedPrompt(prompt) {
  const phone = await app.createPhone();
  await phone.launchApp('/assistant');
  await app.server.call('callAdapter', 'assistantProvider', 'enqueueFailure');
  await sendPrompt(prompt);
  await screen.findByText('Assistant unavailable');
}

describe('a failed request', () => {
  test('is sent again with its prompt by Retry', async () => {
    await launchWithFailedPrompt('Find an hour on Thursday afternoon');

    await pressButton('Retry');

    expect(await screen.findByText('Thu, Jan 14 · 60 min · free times')).toBeOnTheScreen();
  });

  test('returns its prompt to the composer for editing', async () => {
    await launchWithFailedPrompt('Any ideas?');

    await pressButton('Edit question');

    expect(screen.getByLabelText('Ask the assistant')).toHaveDisplayValue('Any ideas?');
  });

  test('over the limit says so', async () => {
    const phone = await app.createPhone();
    await phone.launchApp('/assistant');
    await screen.findByText('Draft notes, find free times');
    await askConcurrently(phone.client, 30);

    await sendPrompt('Any ideas?');

    expect(await screen.findByText('Assistant limit reached, try later')).toBeOnTheScreen();
  });

  test('is announced to a screen reader', async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();

    await launchWithFailedPrompt('Any ideas?');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Assistant unavailable');
  });
});

describe('offline', () => {
  test('Send is disabled', async () => {
    const phone = await app.createPhone();
    await phone.launchApp('/assistant');
    await fillField('Ask the assistant', 'Any ideas?');

    await phone.setConnected(false);

    expect(await screen.findByRole('button', { name: 'Send', disabled: true })).toBeOnTheScreen();
  });

  test('a banner says that the assistant needs a signal', async () => {
    const phone = await app.createPhone();
    await phone.launchApp('/assistant');

    await phone.setConnected(false);

    await waitFor(() => expect(screen.getByText(/The assistant needs a signal/)).toBeOnTheScreen());
  });
});
