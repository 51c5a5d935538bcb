export { EditMessageScreen as default } from '../../../../features/messages/message-editor-screens';
