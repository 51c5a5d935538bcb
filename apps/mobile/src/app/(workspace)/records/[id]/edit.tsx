export { EditRecordScreen as default } from '../../../../features/session-records/record-editor-screens';
