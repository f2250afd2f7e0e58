export * from './markup';
export * from './paper';
