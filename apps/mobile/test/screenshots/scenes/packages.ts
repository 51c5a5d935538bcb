import { sortPackagesNewestFirst } from '@tutor/domain';
import { getDemoStudentId } from '../../../../server/dev/demo/demo-students';
import { createPackage, createStudent, fetchRows } from '../../../../server/test/factories';
import { createPayment } from '../../../../server/test/payment-factories';
import { failStorageWrites } from '../fail-storage-writes';

async function findNewestPackage(phone, studentName) {
  const sessionPackages = sortPackagesNewestFirst(await fetchRows(phone.client, 'packages'));
  return sessionPackages.find(({ studentId }) => studentId === getDemoStudentId(studentName));
}

async function openNewestPackage(phone, studentName) {
  const { id } = await findNewestPackage(phone, studentName);
  await phone.openPath(`/packages/${id}`);
}

/** A scene that opens the student's newest package and presses `buttonNames` in order. */
function createPackageScene(name, studentName, buttonNames) {
  return {
    name,
    async prepare(phone) {
      await openNewestPackage(phone, studentName);
      for (const buttonName of buttonNames) await phone.pressButton(buttonName);
    },
  };
}

export const scenes = [
  { name: 'packages', isPopulated: true, prepare: (phone) => phone.openPath('/packages') },
  { ...createPackageScene('package-detail', 'Mia Torres', []), isPopulated: true },
  { ...createPackageScene('package-renewal', 'Noah Kim', ['Renew package']), isPopulated: true },
  { ...createPackageScene('payment', 'Mia Torres', ['Record payment']), isPopulated: true },
  createPackageScene('payment-edit', 'Mia Torres', [/Bank transfer/]),
  {
    name: 'payment-overpaid',
    async prepare(phone) {
      await openNewestPackage(phone, 'Mia Torres');
      await phone.pressButton('Record payment');
      await phone.page.getByLabel('Amount (USD)').fill('200,50');
    },
  },
  {
    name: 'payment-waiting-to-sync',
    async prepare(phone) {
      await openNewestPackage(phone, 'Mia Torres');
      await phone.setConnected(false);
      await phone.pressButton('Record payment');
      await phone.pressButton('Save payment');
    },
  },
  createPackageScene('package-cancellation', 'Zoë Bennett', ['Package actions', 'Cancel package']),
  {
    name: 'package-cancelled',
    async prepare(phone) {
      const { id } = await findNewestPackage(phone, 'Zoë Bennett');
      await phone.client.post(`/v1/packages/${id}/cancel`);
      await phone.openPath(`/packages/${id}`);
    },
  },
  createPackageScene('payment-field-errors', 'Noah Kim', ['Package actions', 'Record payment', 'Save payment']),
  createPackageScene('package-edit', 'Mia Torres', ['Package actions', 'Edit package']),
  createPackageScene('package-currency', 'Noah Kim', ['Renew package', 'Currency, USD']),
  {
    name: 'package-field-errors',
    phoneOptions: {},
    async prepare(phone) {
      const student = await createStudent(phone.client);
      await phone.openPath(`/packages/new?studentId=${student.id}`);
      await phone.page.getByLabel('Days valid').fill('400');
      await phone.pressButton('Save package');
    },
  },
  {
    name: 'package-failed-save',
    async prepare(phone) {
      await openNewestPackage(phone, 'Noah Kim');
      await phone.pressButton('Renew package');
      await failStorageWrites(phone.page);
      await phone.pressButton('Save package');
    },
  },
  {
    name: 'payment-rejected',
    async prepare(phone) {
      const { id } = await createPackage(phone.client, { studentId: getDemoStudentId('Omar Haddad') });
      await phone.openPath(`/packages/${id}`);
      await phone.pressButton('Record payment');
      await phone.setConnected(false);
      await phone.pressButton('Save payment');
      await phone.client.patch(`/v1/packages/${id}`, { currency: 'EUR' });
      await phone.setConnected(true);
      await phone.pressButton("1 change didn't sync");
    },
  },
  {
    name: 'package-long-text',
    phoneOptions: {},
    async prepare(phone) {
      const student = await createStudent(phone.client, { name: 'Alexandria Featherstonehaugh-Cholmondeley' });
      const { id } = await createPackage(phone.client, {
        studentId: student.id,
        name: 'Junior tournament preparation and match analysis, full season',
        totalSessions: 100,
        initialUsedSessions: 37,
        price: '99999.99',
      });
      await phone.openPath(`/packages/${id}`);
    },
  },
  {
    name: 'packages-two-currencies',
    async prepare(phone) {
      const studentId = getDemoStudentId('Omar Haddad');
      const { id: packageId } = await createPackage(phone.client, { studentId, price: '1200.50', currency: 'EUR' });
      await createPayment(phone.client, { packageId });
      await phone.openPath('/packages');
    },
  },
  {
    name: 'packages-filtered',
    async prepare(phone) {
      await phone.openPath('/packages');
      await phone.page.getByRole('checkbox', { name: /^Running low/ }).click();
    },
  },
  {
    name: 'packages-no-results',
    phoneOptions: {},
    async prepare(phone) {
      await createPackage(phone.client);
      await phone.openPath('/packages');
      await phone.page.getByRole('checkbox', { name: /^Expiring/ }).click();
    },
  },
  { name: 'packages-empty', phoneOptions: {}, prepare: (phone) => phone.openPath('/packages') },
  { name: 'package-not-found', phoneOptions: {}, prepare: (phone) => phone.openPath('/packages/unknown') },
];
