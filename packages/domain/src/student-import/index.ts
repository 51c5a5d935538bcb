export * from './column-mapping';
export * from './duplicates';
export * from './parse-student-csv';
export * from './spreadsheet-text';
export * from './student-import';
export * from './student-table';
export * from './transitions';
