// The legacy picker returns the contact itself. `Contact.presentPicker` returns an id, and reading that contact
// needs access to the whole address book on iOS too.
import { presentContactPickerAsync, requestPermissionsAsync, type Contact } from 'expo-contacts/legacy';
import { Platform } from 'react-native';
import type { ContactPicker } from './transfer-adapters';

export const nativeContactPicker: ContactPicker = {
  async pickContact() {
    // On Android the module queries the picked contact by id, which needs READ_CONTACTS.
    if (Platform.OS === 'android' && !(await requestPermissionsAsync()).granted) return { status: 'denied' };
    const contact = await presentContactPickerAsync();
    if (!contact) return { status: 'cancelled' };
    return {
      status: 'picked',
      contact: {
        name: getFullName(contact),
        email: findPrimaryEntry(contact.emails)?.email ?? '',
        phone: findPrimaryEntry(contact.phoneNumbers)?.number ?? '',
      },
    };
  },
};

/** The iOS picker returns the parts of the name but no `name`, although the type requires it. */
function getFullName({ name, firstName, middleName, lastName }: Partial<Contact>): string {
  return name ?? [firstName, middleName, lastName].filter(Boolean).join(' ');
}

function findPrimaryEntry<Entry extends { isPrimary?: boolean }>(entries: Entry[] = []): Entry | undefined {
  return entries.find((entry) => entry.isPrimary) ?? entries[0];
}
