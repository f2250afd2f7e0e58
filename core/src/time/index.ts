export * from './appointment';
export * from './days';
export * from './trusted-time';
export * from './typed-time';
export * from './units';
export * from './wall-time';
