export { ApplicationScreen as default } from '../../features/auth/application-screen';
