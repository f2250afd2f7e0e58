export * from './admit';
export * from './order';
export * from './standing';
export * from './wording';
