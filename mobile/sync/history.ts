import type { Stop, TargetType } from '@detention/core';
import type { Database } from './database';

/** One typed word. A stop has it in its load or rate con number, or through one of these brokers and facilities. */
export interface StopClue {
  word: string;
  targetIds: string[];
}

/** Questions about all of an account's stops. SQLite answers them, so only the stops that are shown get parsed. */
export interface History {
  /** The stops that fit every clue, newest first. */
  stopIdsWith(clues: StopClue[], limit: number, after?: Stop): Promise<string[]>;
  /** Newest first. With `claimed`, only those that have a claim. */
  stopIdsOf(targetId: string, limit: number, options: { claimed: boolean }): Promise<string[]>;
  /** Where the server knows of a departed stop, most recent first. */
  departedTargetIds(): Promise<string[]>;
}

const STOPS = "FROM latest stop WHERE owner = ? AND type = 'stop' AND sort_key < ?";
const PAST_EVERY_KEY = '~';
const IN_DIGEST = ['facilityId', 'brokerId', 'state', 'loadNo', 'rateConNo'] as const;
const field = (name: (typeof IN_DIGEST)[number]): string => `(digest ->> ${IN_DIGEST.indexOf(name)})`;

// "48213" finds "48-213".
const NUMBERS = [...'-./ '].reduce(
  (text, sign) => `replace(${text}, '${sign}', '')`,
  `lower(${field('loadNo')} || '|' || ${field('rateConNo')})`,
);
const isAmongIds = (name: `${TargetType}Id`): string => `${field(name)} IN (SELECT value FROM json_each(?))`;
const FITS_CLUE = ` AND (instr(${NUMBERS}, ?) OR ${isAmongIds('brokerId')} OR ${isAmongIds('facilityId')})`;
const HAS_CLAIM = ` AND EXISTS (
  SELECT 1 FROM latest WHERE parent_id = stop.id AND +owner = stop.owner AND +type = 'claim' AND +sort_key IS NOT NULL
)`;

export function createHistory(database: Database, owner: string): History {
  async function newestIds(
    condition: string,
    params: string[],
    limit: number,
    before = PAST_EVERY_KEY,
  ): Promise<string[]> {
    const sql = `SELECT id, sort_key ${STOPS}${condition} ORDER BY sort_key DESC LIMIT ?`;
    return (await database.all<{ id: string }>(sql, [owner, before, ...params, limit])).map(({ id }) => id);
  }

  return {
    stopIdsWith(clues, limit, after) {
      const params = clues.flatMap(({ word, targetIds }) => [
        word,
        JSON.stringify(targetIds),
        JSON.stringify(targetIds),
      ]);
      return newestIds(FITS_CLUE.repeat(clues.length), params, limit, after && after.createdAt + after.id);
    },
    stopIdsOf(targetId, limit, { claimed }) {
      return newestIds(` AND instr(digest, ?)${claimed ? HAS_CLAIM : ''}`, [targetId], limit);
    },
    async departedTargetIds() {
      const pairs = await database.all<{ facilityId: string | null; brokerId: string | null }>(
        `SELECT ${field('facilityId')} AS facilityId, ${field('brokerId')} AS brokerId ${STOPS}
         AND ${field('state')} = 'departed' GROUP BY 1, 2 ORDER BY max(sort_key) DESC`,
        [owner, PAST_EVERY_KEY],
      );
      return [...new Set(pairs.flatMap(({ facilityId, brokerId }) => [facilityId ?? [], brokerId ?? []].flat()))];
    },
  };
}
