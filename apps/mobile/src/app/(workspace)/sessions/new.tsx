export { NewSessionScreen as default } from '../../../features/sessions/editor/new-session-screen';
