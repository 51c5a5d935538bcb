import { failStorageWrites } from '../fail-storage-writes';

const ROSTER_CSV = `First Name,Last Name,Status,Email,Mobile Phone,Level,Birthday,Parent
Sofia,Marchetti,Active,sofia@example.com,+1 555 010 0177,Under 12,2015-04-02,Giulia Marchetti
Mia,Torres,Active,,,Advanced,2013-06-11,
Jonas,Berg,Active,jonas.example.com,,Beginner,,
Álvaro,Núñez,Inactive,alvaro@example.com,,,,
Hana,Sato,Trial,hana@example.com,,Beginner,,
Alexandria,Featherstonehaugh-Cholmondeley de la Cruz,Active,,,,,`;

async function chooseFile(phone, name, content) {
  await phone.openPath('/students/import');
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton('Choose a CSV file');
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

const chooseRoster = (phone) => chooseFile(phone, 'spring-roster.csv', ROSTER_CSV);

async function openColumns(phone) {
  await chooseRoster(phone);
  await phone.page.getByRole('tab', { name: 'Columns' }).click();
}

export const scenes = [
  { name: 'import', phoneOptions: {}, isPopulated: true, prepare: (phone) => phone.openPath('/students/import') },
  { name: 'import-preview', isPopulated: true, prepare: chooseRoster },
  { name: 'import-columns', phoneOptions: {}, prepare: openColumns },
  {
    name: 'import-column-sheet',
    phoneOptions: {},
    async prepare(phone) {
      await openColumns(phone);
      await phone.pressButton(/^Birthday/);
    },
  },
  {
    name: 'import-unknown-columns',
    phoneOptions: {},
    prepare: (phone) => chooseFile(phone, 'élèves.csv', 'Élève;Courriel\nChloé Lefèvre;chloe@example.com'),
  },
  {
    name: 'import-saved-offline',
    phoneOptions: {},
    async prepare(phone) {
      await chooseRoster(phone);
      await phone.setConnected(false);
      await phone.pressButton('Import 5 students');
    },
  },
  {
    name: 'import-failed-save',
    phoneOptions: {},
    async prepare(phone) {
      await chooseRoster(phone);
      await failStorageWrites(phone.page);
      await phone.pressButton('Import 5 students');
    },
  },
  {
    name: 'import-not-utf8',
    phoneOptions: {},
    prepare: (phone) => chooseFile(phone, 'roster.xlsx', [0x50, 0x4b, 0x03, 0x04, 0xff]),
  },
  {
    name: 'import-too-many-rows',
    phoneOptions: {},
    prepare: (phone) => chooseFile(phone, 'contacts.csv', `Name\n${'Mia\n'.repeat(2_001)}`),
  },
  {
    name: 'import-contacts-denied',
    phoneOptions: {},
    async prepare(phone) {
      await phone.openPath('/students/import');
      await phone.pressButton('Pick from contacts');
    },
  },
  {
    name: 'import-contact-picked',
    phoneOptions: {},
    async prepare(phone) {
      phone.page.on('dialog', (dialog) => dialog.accept());
      await phone.openPath('/students/import');
      await phone.pressButton('Pick from contacts');
    },
  },
];
