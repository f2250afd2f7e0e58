import { DAY_MS, toInstant, type Attachment } from '@detention/core';
import type { Device } from '@/device/ports';
import type { Database } from './database';
import { createRecords } from './records';
import { readRows, recordsOfType, type Row } from './rows';
import type { Settings } from './settings';

/** Generous, since a phone's copy is what refills a server that went back to a backup. */
export const FILES_ALWAYS_KEPT = 200;
export const KEPT_FOR_MS = 60 * DAY_MS;

const SWEPT_KEY = 'filesSweptAt';
/** Removed when the server is given lost files again: however old they are, no backup has them yet. */
export const HELD_SINCE_KEY = 'filesOnServerSince';
/** Few enough that a tap's write fits in between. */
const FILES_AT_ONCE = 25;

interface SweepOptions {
  device: Device;
  database: Database;
  settings: Settings;
  owner: string;
}

/** Those that a pull has shown to be on the server, of stops with nothing unsent. Newest first. */
async function provenAmong({ database, owner }: SweepOptions, ids: string[]): Promise<Attachment[]> {
  const rows = await database.all<Row>(
    `SELECT type, data FROM records WHERE id IN (SELECT value FROM json_each(?2))
     AND type = 'attachment' AND +owner = ?1 AND doubt IS NULL
     AND parent_id NOT IN (SELECT parent_id FROM outbox UNION ALL SELECT id FROM deleted_stops)
     ORDER BY data ->> 'createdAt' DESC`,
    [owner, JSON.stringify(ids)],
  );
  return recordsOfType(readRows(rows), 'attachment');
}

/** Once a day, gives up this phone's copies of old files whose stop and claim are over. Call it after a whole pull. */
export async function sweepFiles(options: SweepOptions): Promise<void> {
  const { device, database, owner, settings } = options;
  const nowMs = device.clock();
  const heldSinceMs = await settings.get<number>(HELD_SINCE_KEY);
  if (heldSinceMs === null) return settings.set(HELD_SINCE_KEY, nowMs);
  if (nowMs - heldSinceMs < KEPT_FOR_MS) return;
  if (Math.abs(nowMs - ((await settings.get<number>(SWEPT_KEY)) ?? 0)) < DAY_MS) return;
  await settings.set(SWEPT_KEY, nowMs);
  const ids = await device.files.ids();
  if (ids.length <= FILES_ALWAYS_KEPT) return;
  const oldIds = (await provenAmong(options, ids))
    .slice(FILES_ALWAYS_KEPT)
    .flatMap(({ id, createdAt }) => (createdAt < toInstant(nowMs - KEPT_FOR_MS) ? id : []));
  const records = createRecords(database, owner);
  const active = await records.activeStopIds();
  for (let first = 0; first < oldIds.length; first += FILES_AT_ONCE) {
    // Asked again, since a restore may have been noticed meanwhile.
    const files = await provenAmong(options, oldIds.slice(first, first + FILES_AT_ONCE));
    const details = await records.details([...new Set(files.map(({ stopId }) => stopId))]);
    const over = details.filter(({ stop, claim }) => !active.includes(stop.id) && claim?.status !== 'open');
    for (const file of files) if (over.some(({ stop }) => stop.id === file.stopId)) await device.files.remove(file);
  }
}
