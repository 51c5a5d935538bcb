export { EditStudentScreen as default } from '../../../../features/students/student-editor-screens';
