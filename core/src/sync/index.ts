export * from './lost';
export * from './versions';
export * from './work';
