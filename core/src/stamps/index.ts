export * from './admit';
export * from './arrival';
export * from './current-stop';
export * from './order';
export * from './removal';
export * from './standing';
export * from './typing';
export * from './wording';
