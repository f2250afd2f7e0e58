export * from './lost';
export * from './rows';
export * from './versions';
export * from './work';
