export { SessionDetailScreen as default } from '../../../../features/sessions/detail/session-detail-screen';
