export * from './invoice';
export * from './invoice-html';
export * from './markup';
export * from './paper';
