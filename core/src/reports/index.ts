export * from './own-figures';
export * from './report-csv';
export * from './report-html';
export * from './reports';
