import type { Database } from './database';

const MOST_LOOKED_AT = 300;

/** Only narrows: a stop within its free time is owed nothing, unless by agreement. The rules decide on the rest. */
const CONFIRMED = `
  SELECT id FROM (
    SELECT id, data, sort_key FROM records WHERE owner = ?1 AND type = 'stop' AND sort_key > ?2
    ORDER BY sort_key DESC LIMIT ${MOST_LOOKED_AT}
  ) stop
  WHERE json_valid(data)
    AND NOT EXISTS (SELECT 1 FROM records WHERE parent_id = stop.id AND +type = 'claim' AND +sort_key IS NOT NULL)
    AND json_extract(data, '$.notBilling') IS NOT 1
    AND (json_extract(data, '$.agreedCents') IS NOT NULL OR json_extract(data, '$.freeMin') < (
      SELECT 1440 * (julianday(max(at)) - julianday(max(min(at), coalesce(json_extract(stop.data, '$.appointmentAt'), ''))))
      FROM (SELECT json_extract(data, '$.at') AS at FROM records WHERE parent_id = stop.id AND +type = 'stamp' AND json_valid(data))
    ))
  ORDER BY sort_key DESC LIMIT ?3`;

const UNSENT = `
  SELECT parent_id AS id FROM outbox WHERE +owner = ?1 AND type IN ('stop', 'stamp', 'claim')
  GROUP BY parent_id ORDER BY max(seq) DESC LIMIT ?3`;

/** The newest stops that may wait for an invoice, of those planned since then and of those with unsent changes. */
export async function unbilledStopIds(
  database: Database,
  owner: string,
  since: string,
  limit: number,
): Promise<string[]> {
  const sql = `SELECT id FROM (${CONFIRMED}) UNION SELECT id FROM (${UNSENT})`;
  return (await database.all<{ id: string }>(sql, [owner, since, limit])).map(({ id }) => id);
}
