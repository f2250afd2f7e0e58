export * from './attachments';
export * from './checks';
export * from './invoice-html';
export * from './invoice';
export * from './site-layout';
