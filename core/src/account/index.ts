export * from './entitlement';
export * from './password';
