import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { Platform } from 'react-native';
import { nativeContactPicker } from './native-contact-picker';

jest.mock('expo-contacts/legacy', () => ({ presentContactPickerAsync: jest.fn(), requestPermissionsAsync: jest.fn() }));

beforeEach(() => {
  presentContactPickerAsync.mockResolvedValue(null);
  requestPermissionsAsync.mockClear().mockResolvedValue({ granted: true });
});
afterEach(() => jest.restoreAllMocks());

test('requests no permission on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await nativeContactPicker.pickContact();

  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

test('reports a denied permission on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativeContactPicker.pickContact()).toEqual({ status: 'denied' });
});

test('reports cancellation', async () => {
  expect(await nativeContactPicker.pickContact()).toEqual({ status: 'cancelled' });
});

test('returns the primary phone number of a contact without an email', async () => {
  const phoneNumbers = [{ number: '555 010 0100' }, { number: '+1 555 010 0142', isPrimary: true }];
  presentContactPickerAsync.mockResolvedValue({ name: 'Mia Torres', phoneNumbers });

  expect(await nativeContactPicker.pickContact()).toEqual({
    status: 'picked',
    contact: { name: 'Mia Torres', email: '', phone: '+1 555 010 0142' },
  });
});

test('joins the name parts that the iOS picker returns in place of a name', async () => {
  presentContactPickerAsync.mockResolvedValue({ firstName: 'Mia', lastName: 'Torres' });

  expect(await nativeContactPicker.pickContact()).toMatchObject({ contact: { name: 'Mia Torres' } });
});
