import { advanceNoticeSchema, claimSchema, type AdvanceNotice, type Claim } from '@detention/core';
import { pickModel } from '../db/pick-model';
import type { advanceNotices, claims } from './tables';

export const toClaim = (row: typeof claims.$inferSelect): Claim => pickModel(claimSchema, row);
export const toAdvanceNotice = (row: typeof advanceNotices.$inferSelect): AdvanceNotice =>
  pickModel(advanceNoticeSchema, row);
