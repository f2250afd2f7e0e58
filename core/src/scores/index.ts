export * from './scores';
export * from './tally';
