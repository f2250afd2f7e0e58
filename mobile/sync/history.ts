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

const STOPS = "FROM latest WHERE owner = ? AND type = 'stop' AND sort_key < ?";
const PAST_EVERY_KEY = '~';
const field = (name: keyof Stop | `${TargetType}Id`): string => `json_extract(data, '$.${name}')`;

// "48213" finds "48-213".
const NUMBERS = [...'-./ '].reduce(
  (text, sign) => `replace(${text}, '${sign}', '')`,
  `lower(${field('loadNo')} || '|' || ${field('rateConNo')})`,
);
const isAmongIds = (name: `${TargetType}Id`): string => `${field(name)} IN (SELECT value FROM json_each(?))`;
const FITS_CLUE = ` AND (instr(${NUMBERS}, ?) OR ${isAmongIds('brokerId')} OR ${isAmongIds('facilityId')})`;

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
      const hasClaim =
        " AND +id IN (SELECT parent_id FROM latest WHERE owner = ? AND type = 'claim' AND sort_key > '')";
      return newestIds(
        ` AND instr(data, ?)${claimed ? hasClaim : ''}`,
        claimed ? [targetId, owner] : [targetId],
        limit,
      );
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
