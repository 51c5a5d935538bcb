export { PackagesScreen as default } from '../../../features/session-packages/packages-screen';
