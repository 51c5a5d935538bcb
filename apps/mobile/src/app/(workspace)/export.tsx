export { DataExportScreen as default } from '../../features/data-export/data-export-screen';
