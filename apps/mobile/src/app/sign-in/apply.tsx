export { ApplyScreen as default } from '../../features/auth/apply-screen';
