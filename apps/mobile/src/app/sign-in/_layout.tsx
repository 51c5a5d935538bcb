export { StackLayout as default } from '../../navigation/stack-layout';
