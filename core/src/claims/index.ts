export * from './advance-notice';
export * from './notices';
export * from './writes';
