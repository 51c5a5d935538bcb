import { buildStudent } from '../../test/builders';
import { getContactUrl, listStudentContacts } from './contacts';

test.each([
  ['+1 (212) 555-0142', 'tel:+12125550142'],
  ['\u202a+1\u00a0212\u2011555\u20110142\u202c', 'tel:+12125550142'],
  ['+44 (0)20 7946 0018', 'tel:+442079460018'],
  ['+49 30 / 1234567', 'tel:+49301234567'],
  ['０３－１２３４－５６７８', 'tel:0312345678'],
  ['555 0142 / 555 0100', 'tel:5550142'],
  ['Home: 212.555.0142 ext. 12', 'tel:2125550142'],
  ['*21*2125550142#', null],
  ['ask at the club', null],
])('the call URL for %j is %j', (phoneText, expected) => {
  expect(getContactUrl('call', phoneText)).toBe(expected);
});

test('a phone number cannot add a body to a text message', () => {
  expect(getContactUrl('text', '2125550142?body=Hello')).toBe('sms:2125550142');
});

test('an email cannot add a header to a message', () => {
  expect(getContactUrl('email', 'mia+tennis@example.com?subject=Hi')).toBe(
    'mailto:mia%2Btennis@example.com%3Fsubject%3DHi',
  );
});

test('lists the student before the guardian', () => {
  const student = buildStudent({ phone: '555 0100', guardianName: 'Carmen Torres', guardianPhone: '555 0142' });

  expect(listStudentContacts(student, 'call')).toEqual([
    { name: 'Mia Torres', address: '555 0100', url: 'tel:5550100' },
    { name: 'Carmen Torres (parent)', address: '555 0142', url: 'tel:5550142' },
  ]);
});

test('lists nobody when the channel has no address', () => {
  expect(listStudentContacts(buildStudent({ phone: '555 0100' }), 'email')).toEqual([]);
});
