export { WrapUpScreen as default } from '../../features/wrap-up/wrap-up-screen';
