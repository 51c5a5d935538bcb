import { buildPackage, buildStudent } from '../../../../../packages/domain/test/builders';
import { ReplicaView } from '../../sync/replica-view';
import { groupPackages, PACKAGE_GROUPS } from './package-groups';

function listGroupsOfPackage(packageFields, studentFields = {}) {
  const view = new ReplicaView();
  const rows = {
    students: [buildStudent(studentFields)],
    packages: [buildPackage({ price: '0.00', ...packageFields })],
  };
  view.applyPages([{ rows, deletions: [] }], []);
  const packagesByGroup = groupPackages(view.store.getState().replica, '2027-01-12');
  return PACKAGE_GROUPS.filter((group) => packagesByGroup[group].length > 0);
}

test.each([
  [{}, ['active']],
  [{ price: '550.00' }, ['unpaid']],
  [{ usedSessions: 9 }, ['runningLow']],
  [{ expiresOn: '2027-01-19' }, ['expiring']],
  [{ price: '550.00', usedSessions: 9 }, ['unpaid', 'runningLow']],
  [{ price: '550.00', expiresOn: '2027-01-11' }, ['unpaid']],
  [{ expiresOn: '2027-01-11' }, ['past']],
  [{ price: '550.00', cancelled: true }, ['past']],
])('a package with %j is listed under %j', (packageFields, expected) => {
  expect(listGroupsOfPackage(packageFields)).toEqual(expected);
});

test("an archived student's package needs action only for its amount due", () => {
  const packageFields = { price: '550.00', usedSessions: 9, expiresOn: '2027-01-19' };

  expect(listGroupsOfPackage(packageFields, { status: 'archived' })).toEqual(['unpaid']);
});
