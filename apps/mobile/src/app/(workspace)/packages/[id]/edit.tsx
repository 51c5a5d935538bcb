export { EditPackageScreen as default } from '../../../../features/session-packages/edit-package-screen';
