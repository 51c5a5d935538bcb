import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { setUpApp } from '../../test/set-up-app';
import { pickDateOrTime, pressButton, runUserAction } from '../../test/user-actions';

const app = setUpApp();

async function openTimeOffEditor() {
  const phone = await app.createPhone();
  await phone.launchApp('/availability');
  await pressButton('Add time off');
  return phone;
}

test('a double tap on Save queues one edit', async () => {
  const phone = await openTimeOffEditor();
  await phone.setConnected(false);
  const saveButton = await screen.findByRole('button', { name: 'Save time off' });

  await runUserAction(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(await screen.findByText(/1 change will sync later/)).toBeOnTheScreen();
});

test('a field error is announced to screen readers', async () => {
  await openTimeOffEditor();
  await pickDateOrTime('Last day', '2027-01-11');

  await pressButton('Save time off');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("The last day can't be before the first day");
});
