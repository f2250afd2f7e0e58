import type { Database } from './database';

/** Narrows by the minute math alone, which no term can make pay more than nothing. The rules then decide. */
const CONFIRMED = `
  SELECT id FROM records stop
  WHERE owner = ?1 AND type = 'stop' AND sort_key > ?2 AND json_valid(data)
    AND NOT EXISTS (SELECT 1 FROM records WHERE parent_id = stop.id AND +type = 'claim')
    AND json_extract(data, '$.notBilling') IS NOT 1
    AND (json_extract(data, '$.agreedCents') IS NOT NULL OR json_extract(data, '$.freeMin') < (
      SELECT 1440 * (julianday(max(at)) - julianday(max(min(at), coalesce(json_extract(stop.data, '$.appointmentAt'), ''))))
      FROM (SELECT json_extract(data, '$.at') AS at FROM records WHERE parent_id = stop.id AND +type = 'stamp' AND json_valid(data))
    ))
  ORDER BY sort_key DESC LIMIT ?3`;

const UNSENT = `
  SELECT parent_id AS id FROM outbox WHERE +owner = ?1 AND type IN ('stop', 'stamp', 'claim')
  GROUP BY parent_id ORDER BY max(seq) DESC LIMIT ?3`;

/** The stops that may be owed money and have no claim: the newest of those planned since then, and of those with unsent changes. */
export async function unbilledStopIds(
  database: Database,
  owner: string,
  since: string,
  limit: number,
): Promise<string[]> {
  const sql = `SELECT id FROM (${CONFIRMED}) UNION SELECT id FROM (${UNSENT})`;
  return (await database.all<{ id: string }>(sql, [owner, since, limit])).map(({ id }) => id);
}
