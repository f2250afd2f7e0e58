export * from './detention';
export * from './lines';
export * from './pay';
export * from './terms-words';
export * from './terms';
