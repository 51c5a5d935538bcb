export const scenes = [
  { name: 'students', isPopulated: true, prepare: (phone) => phone.openPath('/students') },
  { name: 'students-empty', phoneOptions: {}, prepare: (phone) => phone.openPath('/students') },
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
    name: 'student-editor-discard',
    async prepare(phone) {
      await phone.openPath('/students/new');
      await phone.page.getByLabel('Name', { exact: true }).fill('Mia');
      await phone.pressButton('Close');
    },
  },
];
