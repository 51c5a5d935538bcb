export { NewPackageScreen as default } from '../../../features/session-packages/new-package-screen';
