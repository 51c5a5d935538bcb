export { ApprovalLayout as default } from '../../navigation/stack-layout';
