import { screen } from '@testing-library/react-native';
import { setUpApp } from '../set-up-app';
import { pickDateOrTime, pressButton, pressControl } from '../user-actions';

const app = setUpApp();

test('acceptance 7: Monday 17:00–16:00 shows "End must be after start"', async () => {
  const phone = await app.createPhone();
  await phone.launchApp();
  await pressControl('tab', 'More');
  await pressButton(/Availability/);

  await pressButton('Add Monday hours');
  await pickDateOrTime('Start', '17:00');
  await pickDateOrTime('End', '16:00');
  await pressButton('Save hours');

  expect(await screen.findByText('End must be after start')).toBeOnTheScreen();
  expect(phone.adapters.network.requests).not.toContain('POST /v1/availability-slots');
});
