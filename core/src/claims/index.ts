export * from './advance-notice';
export * from './notices';
export * from './restored';
export * from './writes';
