export { NewStudentScreen as default } from '../../../features/students/student-editor-screens';
