export { EditSessionScreen as default } from '../../../../features/sessions/editor/edit-session-screen';
