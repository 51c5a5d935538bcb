import { getDemoStudentId } from '../../../../server/dev/demo/demo-students';
import { openDemoSession } from '../demo-sessions';
import { failStorageWrites } from '../fail-storage-writes';

const OVERLAPPING_START = '2027-01-12T19:30:00.000Z';

function openEditor(phone, startsAt = OVERLAPPING_START) {
  return phone.openPath(`/sessions/new?studentId=${getDemoStudentId('Aisha Rahman')}&startsAt=${startsAt}`);
}

/** A scene that opens the editor and presses one button. */
function createScene(name, buttonName) {
  return {
    name,
    async prepare(phone) {
      await openEditor(phone);
      await phone.pressButton(buttonName);
    },
  };
}

function selectChip(phone, name) {
  return phone.page.getByRole('radio', { name, exact: true }).click();
}

async function openWeeklyRepeat(phone) {
  await openEditor(phone, '2027-01-14T19:30:00.000Z');
  await phone.pressButton(/^Repeat/);
  await selectChip(phone, 'Weekly');
}

export const scenes = [
  { name: 'editor', isPopulated: true, prepare: (phone) => openEditor(phone) },
  { name: 'editor-student-picker', prepare: (phone) => phone.openPath('/sessions/new') },
  {
    name: 'editor-field-errors',
    async prepare(phone) {
      await phone.openPath('/sessions/new');
      await phone.page.getByLabel('Close sheet').click({ position: { x: 10, y: 10 } });
      await phone.pressButton('Save session');
    },
  },
  createScene('editor-overlap-prompt', 'Save session'),
  {
    name: 'editor-duration',
    async prepare(phone) {
      await openEditor(phone);
      await selectChip(phone, 'Other');
      await phone.page.getByLabel('Minutes', { exact: true }).fill('300');
      await phone.pressButton('Done');
    },
  },
  {
    name: 'editor-save-failed',
    async prepare(phone) {
      await openEditor(phone, '2027-01-12T20:00:00.000Z');
      await selectChip(phone, '45 minutes');
      await failStorageWrites(phone.page);
      await phone.pressButton('Save session');
    },
  },
  {
    name: 'editor-discard',
    async prepare(phone) {
      await openEditor(phone);
      await selectChip(phone, '45 minutes');
      await phone.pressButton('Close');
    },
  },
  createScene('editor-type', /^Type/),
  createScene('editor-location', /^Location/),
  createScene('editor-package', /^Package/),
  { name: 'repeat', isPopulated: true, prepare: openWeeklyRepeat },
  {
    name: 'repeat-above-limit',
    async prepare(phone) {
      await openWeeklyRepeat(phone);
      await phone.page.getByRole('tab', { name: 'On a date' }).click();
      await phone.pressButton(/^Until/);
      await phone.page.getByLabel('Choose date').fill('2031-01-01');
      await phone.page.getByRole('dialog', { name: 'Until' }).getByRole('button', { name: 'Done' }).click();
    },
  },
  {
    name: 'repeat-beyond-package',
    async prepare(phone) {
      await openWeeklyRepeat(phone);
      await phone.pressButton('Done');
      await phone.page
        .getByRole('button', { name: /^Move to/ })
        .last()
        .click();
    },
  },
  {
    name: 'repeat-preview',
    isPopulated: true,
    async prepare(phone) {
      await openWeeklyRepeat(phone);
      await phone.pressButton('Done');
      await phone.pressButton('Save 12 sessions');
    },
  },
  {
    name: 'series-edit-scope',
    async prepare(phone) {
      await openDemoSession(phone, 'Mia Torres');
      await phone.pressButton('Edit session');
      await selectChip(phone, '90 minutes');
      await phone.pressButton('Save session');
    },
  },
  {
    name: 'series-extend',
    async prepare(phone) {
      await openDemoSession(phone, 'Mia Torres');
      await phone.pressButton(/Extend$/);
    },
  },
];
