import type { Db } from '../db/types';

/** Called at the end of a transaction that touched these brokers and facilities, or their ratings or stops. */
export async function recountScores(tx: Db, ownerId: string, targetIds: (string | null)[]): Promise<void> {}

/** Called just before the account's rows are deleted. */
export async function withdrawScores(tx: Db, ownerId: string): Promise<void> {}
