export * from './detention';
export * from './lines';
