export { StudentImportScreen as default } from '../../../features/student-import/student-import-screen';
