export const PROGRESS_KEY = 'syncProgress';

/** How far this phone has followed the account. Without it, the phone compares its whole copy with the server's. */
export interface Progress {
  cursor: number;
  /** Shows, when it is sent back, whether the server still has the history that the cursor counts. */
  mark?: string;
  /** True until every record has been compared. */
  isRechecking: boolean;
  /** The version of the app that met something it did not know, which a later version fetches again. */
  skippedBy?: string;
}
