import type { StudentProfile } from './student';

export type ContactChannel = 'call' | 'text' | 'email';

export type StudentContact = {
  name: string;
  /** The phone number or email as it was entered. */
  address: string;
  url: string;
};

const MIN_PHONE_DIGIT_COUNT = 5;

// A slash is part of the number only after an area code ("030/1234567"); later it separates two numbers.
const PHONE_NUMBER_PATTERN = /(\+\s*)?((?:\d[ ().-]*){1,6}\/[ ]*)?\d[\d ().-]*/;

/** Returns the student and the guardian, in that order, when they have a usable address for `channel`. */
export function listStudentContacts(student: StudentProfile, channel: ContactChannel): StudentContact[] {
  const isEmail = channel === 'email';
  const candidates = [
    { name: student.name, address: isEmail ? student.email : student.phone },
    { name: getGuardianLabel(student), address: isEmail ? student.guardianEmail : student.guardianPhone },
  ];
  return candidates.flatMap(({ name, address }) => {
    const url = address && getContactUrl(channel, address);
    return url ? [{ name, address, url }] : [];
  });
}

function getGuardianLabel({ guardianName }: StudentProfile): string {
  return guardianName ? `${guardianName} (parent)` : 'Parent or guardian';
}

/** No character of `address` can add a query, a header or a dialer code. Returns null for text without a number. */
export function getContactUrl(channel: ContactChannel, address: string): string | null {
  if (channel === 'email') return `mailto:${encodeURIComponent(address).replace('%40', '@')}`;
  const phoneNumber = findPhoneNumber(address);
  return phoneNumber && `${channel === 'call' ? 'tel' : 'sms'}:${phoneNumber}`;
}

/** Returns the first number in `phoneText`, as digits with an optional leading plus sign. */
function findPhoneNumber(phoneText: string): string | null {
  const normalizedText = phoneText
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    // "+44 (0)20" marks a trunk prefix that is not dialed after the country code.
    .replace(/(\+\d+\s*)\(0\)/, '$1');
  const phoneNumber = PHONE_NUMBER_PATTERN.exec(normalizedText)?.[0].replace(/[^\d+]/g, '') ?? '';
  return phoneNumber.replace('+', '').length >= MIN_PHONE_DIGIT_COUNT ? phoneNumber : null;
}
