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
export {
  accountFateSchema,
  credentialsSchema,
  directoryPageSchema,
  mailedCodeSchema,
  passwordResetSchema,
  passwordSchema,
  problemSchema,
  scoresPageSchema,
  scoresQuerySchema,
  sessionSchema,
  syncPageSchema,
  syncQuerySchema,
  tombstoneSchema,
  type AccountFate,
  type Credentials,
  type DirectoryPage,
  type PasswordReset,
  type Problem,
  type ScoresPage,
  type ScoresQuery,
  type Session,
  type SyncPage,
  type SyncQuery,
  type Tombstone,
} from './api';
export {
  claimChangeSchema,
  claimRestoreSchema,
  claimSendSchema,
  isClaimSend,
  type ClaimChange,
  type ClaimRestore,
  type ClaimSend,
  type ClaimWrite,
} from './claim-writes';
export {
  emailChangeSchema,
  emailConfirmationSchema,
  passwordChangeSchema,
  type EmailConfirmation,
  type PasswordChange,
} from './sign-in';
export {
  MAX_PIECE_BYTES,
  MIN_PIECE_BYTES,
  uploadStartSchema,
  uploadStateSchema,
  type UploadStart,
  type UploadState,
} from './upload';
