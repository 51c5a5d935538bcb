export { ApprovalGateScreen as default } from '../../features/approval/approval-gate-screen';
