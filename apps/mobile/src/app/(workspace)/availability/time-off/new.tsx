export { NewExceptionScreen as default } from '../../../../features/availability/exception-editor-screens';
