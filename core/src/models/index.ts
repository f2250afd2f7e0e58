export * from './advance-notice';
export * from './attachment';
export * from './billing';
export * from './brief';
export * from './broker';
export * from './claim';
export * from './claim-facts';
export * from './claim-upgrade';
export * from './facility';
export * from './fields';
export * from './rating';
export * from './records';
export * from './stamp';
export * from './stop';
export * from './stop-detail';
export * from './terms';
export * from './user';

// A named export loads its module at first use, and a start needs none of these.
export type * from './api';
export {
  problemSchema,
  passwordSchema,
  credentialsSchema,
  mailedCodeSchema,
  passwordResetSchema,
  sessionSchema,
  accountFateSchema,
  tombstoneSchema,
  syncQuerySchema,
  syncPageSchema,
  directoryPageSchema,
  scoresQuerySchema,
  scoresPageSchema,
} from './api';
export type * from './claim-writes';
export { claimSendSchema, claimChangeSchema, claimRestoreSchema, isClaimSend } from './claim-writes';
export type * from './sign-in';
export { emailConfirmationSchema, emailChangeSchema, passwordChangeSchema } from './sign-in';
export type * from './upload';
export { MIN_PIECE_BYTES, MAX_PIECE_BYTES, uploadStartSchema, uploadStateSchema } from './upload';
