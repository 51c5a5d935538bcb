import { createSlot } from '../../../../server/test/availability-factories';

async function openTimeOffEditor(phone, rowName) {
  await phone.openPath('/availability');
  await phone.pressButton(rowName);
}

export const scenes = [
  { name: 'availability', isPopulated: true, prepare: (phone) => phone.openPath('/availability') },
  {
    name: 'hours-editor',
    isPopulated: true,
    phoneOptions: {},
    prepare: (phone) => phone.openPath('/availability/hours/new'),
  },
  { name: 'time-off-editor', isPopulated: true, prepare: (phone) => openTimeOffEditor(phone, /Jan 21–23/) },
  { name: 'availability-empty', phoneOptions: {}, prepare: (phone) => phone.openPath('/availability') },
  {
    name: 'availability-waiting-to-sync',
    async prepare(phone) {
      await phone.openPath('/availability');
      await phone.setConnected(false);
      await phone.pressButton('Add Sunday hours');
      await phone.pressButton('Save hours');
    },
  },
  {
    name: 'hours-editor-overlap',
    async prepare(phone) {
      await phone.openPath('/availability');
      await phone.pressButton(/^Monday, 9/);
      await phone.pressButton(/^End,/);
      await phone.page.getByLabel('Choose time').fill('15:00');
      await phone.pressButton('Done');
    },
  },
  {
    name: 'hours-rejected',
    async prepare(phone) {
      await phone.openPath('/availability');
      await phone.pressButton('Add Sunday hours');
      await phone.setConnected(false);
      await phone.pressButton('Save hours');
      await createSlot(phone.client, { weekday: 0 });
      await phone.setConnected(true);
      await phone.pressButton("1 change didn't sync");
    },
  },
  {
    name: 'time-off-not-found',
    phoneOptions: {},
    prepare: (phone) => phone.openPath('/availability/time-off/unknown/edit'),
  },
  {
    name: 'time-off-field-errors',
    phoneOptions: {},
    async prepare(phone) {
      await phone.openPath('/availability/time-off/new');
      await phone.pressButton(/^Last day,/);
      await phone.page.getByLabel('Choose date').fill('2027-01-11');
      await phone.pressButton('Done');
    },
  },
  { name: 'time-off-editor-hours', prepare: (phone) => openTimeOffEditor(phone, /Fri, Jan 15/) },
];
