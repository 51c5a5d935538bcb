export { EditExceptionScreen as default } from '../../../../../features/availability/exception-editor-screens';
