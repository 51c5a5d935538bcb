import { screen } from '@testing-library/react-native';
import { setUpApp } from '../../test/set-up-app';
import { pressButton } from '../../test/user-actions';

const app = setUpApp();

function ThrowingPicker() {
  throw new Error('The picker failed to render');
}

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const phone = await app.createPhone();
  phone.adapters.DateTimePicker = ThrowingPicker;
  await phone.launchApp();
});
afterEach(() => console.error.mockRestore());

test('an error during a render displays the error screen', async () => {
  await pressButton(/^Go to date/);

  expect(await screen.findByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('Try again returns to the schedule', async () => {
  await pressButton(/^Go to date/);

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Schedule' })).toBeOnTheScreen();
});
