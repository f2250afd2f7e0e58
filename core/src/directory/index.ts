export * from './coordinates';
export * from './days';
export * from './report-csv';
export * from './report-html';
export * from './reports';
export * from './scores';
export * from './search';
export * from './words';
