export * from './detention';
export * from './lines';
export * from './pay';
