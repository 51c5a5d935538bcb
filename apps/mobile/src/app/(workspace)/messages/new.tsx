export { NewMessageScreen as default } from '../../../features/messages/message-editor-screens';
