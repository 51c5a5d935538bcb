import { fireEvent, screen } from '@testing-library/react-native';
import { setUpApp } from '../../test/set-up-app';
import { pressButton, runUserAction } from '../../test/user-actions';

const app = setUpApp();

test('a double tap opens a screen once', async () => {
  const phone = await app.createPhone();
  await phone.launchApp('/more');
  const row = await screen.findByRole('button', { name: 'Availability' });

  await runUserAction(() => fireEvent.press(row));
  await runUserAction(() => fireEvent.press(row));

  await pressButton('Back');
  expect(await screen.findByRole('heading', { name: 'More' })).toBeOnTheScreen();
});
