export * from './addresses';
export * from './format';
export * from './typed-numbers';
export * from './words';
