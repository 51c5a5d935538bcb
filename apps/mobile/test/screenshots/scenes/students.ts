import { createStudent } from '../../../../server/test/factories';
import { failStorageWrites } from '../fail-storage-writes';

async function openArchivedStudents(phone) {
  await phone.openPath('/students');
  await phone.page.getByRole('radio', { name: /^Archived/ }).click();
}

export const scenes = [
  { name: 'students', isPopulated: true, prepare: (phone) => phone.openPath('/students') },
  { name: 'students-empty', phoneOptions: {}, prepare: (phone) => phone.openPath('/students') },
  { name: 'students-archived', prepare: openArchivedStudents },
  {
    name: 'students-archived-empty',
    phoneOptions: {},
    async prepare(phone) {
      await createStudent(phone.client);
      await openArchivedStudents(phone);
    },
  },
  {
    name: 'students-no-results',
    async prepare(phone) {
      await phone.openPath('/students');
      await phone.page.getByRole('searchbox').fill('Hannah');
    },
  },
  {
    name: 'students-waiting-to-sync',
    async prepare(phone) {
      await phone.openPath('/students');
      await phone.setConnected(false);
      await phone.pressButton('New student');
      await phone.page.getByLabel('Name', { exact: true }).fill('Alexandria Featherstonehaugh-Cholmondeley de la Cruz');
      await phone.pressButton('Save student');
    },
  },
  {
    name: 'student-editor-field-errors',
    async prepare(phone) {
      await phone.openPath('/students/new');
      await phone.page.getByLabel('Email', { exact: true }).fill('mia');
      await phone.pressButton('Save student');
    },
  },
  {
    name: 'student-editor-failed-save',
    phoneOptions: {},
    async prepare(phone) {
      await phone.openPath('/students/new?name=Mia Torres');
      await failStorageWrites(phone.page);
      await phone.pressButton('Save student');
    },
  },
  {
    name: 'student-editor-discard',
    async prepare(phone) {
      await phone.openPath('/students/new');
      await phone.page.getByLabel('Name', { exact: true }).fill('Mia');
      await phone.pressButton('Close');
    },
  },
];
