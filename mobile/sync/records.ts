import type { RecordOf, RecordType, Stop, StopDetail, User } from '@detention/core';
import { placeholders, type Database } from './database';
import { familyOf, parseRow, recordsOfType, type Typed } from './rows';

type Site = Pick<StopDetail, 'facility' | 'ownPin'>;
type ListedType = 'stop' | 'claim' | 'broker' | 'facility' | 'pin';

/** What the driver sees: the server's records with this phone's unsent changes laid over them. */
export interface Records {
  get<Type extends RecordType>(type: Type, id: string): Promise<RecordOf<Type> | null>;
  /** Brokers and facilities by name; stops, claims and pins oldest first. */
  list<Type extends ListedType>(type: Type): Promise<RecordOf<Type>[]>;
  /** Newest first. Pass the last record of one page to get the next. */
  page<Type extends 'stop' | 'claim'>(type: Type, limit: number, after?: RecordOf<Type>): Promise<RecordOf<Type>[]>;
  /** In the order of `stopIds`, without those that don't exist. */
  details(stopIds: readonly string[]): Promise<StopDetail[]>;
  site(facilityId: string | null): Promise<Site>;
  /** Every planned or open stop, and maybe some whose Departed the server has yet to hear of. */
  activeStopIds(): Promise<string[]>;
  /** The account as the server last gave it, without unsent changes. */
  confirmedUser(): Promise<User | null>;
}

export function createRecords(database: Database, owner: string): Records {
  async function select<Item>(rest: string, params: (string | number)[], table = 'latest'): Promise<Item[]> {
    const rows = await database.all<{ data: string }>(`SELECT data FROM ${table} WHERE owner = ? AND ${rest}`, [
      owner,
      ...params,
    ]);
    return rows.map((row) => JSON.parse(row.data));
  }

  async function byParent(parentIds: readonly string[]): Promise<Map<string, Typed[]>> {
    const families = new Map<string, Typed[]>(parentIds.map((id) => [id, []]));
    if (families.size === 0) return families;
    const ids = [...families.keys()];
    const rows = await database.all<{ type: string; data: string }>(
      `SELECT type, data, seq, id FROM latest WHERE +owner = ? AND parent_id IN (${placeholders(ids)}) ORDER BY seq, id`,
      [owner, ...ids],
    );
    for (const typed of rows.map(parseRow)) families.get(familyOf(typed))?.push(typed);
    return families;
  }

  return {
    get: async <Type extends RecordType>(type: Type, id: string) =>
      (await select<RecordOf<Type>>('type = ? AND id = ?', [type, id]))[0] ?? null,
    list: (type) => select('type = ? AND sort_key IS NOT NULL ORDER BY sort_key', [type]),
    async page(type, limit, after) {
      const rows = await database.all<{ data: string }>(
        'SELECT data, sort_key FROM latest WHERE owner = ? AND type = ? AND sort_key < ? ORDER BY sort_key DESC LIMIT ?',
        [owner, type, after ? after.createdAt + after.id : '~', limit],
      );
      return rows.map((row) => JSON.parse(row.data));
    },
    async details(stopIds) {
      const families = await byParent(stopIds);
      const stops = [...families.values()].flatMap((family) => recordsOfType(family, 'stop'));
      const parties = await byParent(
        stops.flatMap((stop) => [stop.facilityId, stop.brokerId]).filter((id) => id !== null),
      );
      return stops.map((stop) =>
        assembleDetail(stop, [
          ...(families.get(stop.id) ?? []),
          ...(parties.get(stop.facilityId ?? '') ?? []),
          ...(parties.get(stop.brokerId ?? '') ?? []),
        ]),
      );
    },
    site: async (facilityId) => siteIn([...(await byParent(facilityId ? [facilityId] : [])).values()].flat()),
    async activeStopIds() {
      const rows = await database.all<{ id: string }>('SELECT id FROM latest WHERE owner = ? AND active = 1', [owner]);
      return rows.map((row) => row.id);
    },
    confirmedUser: async () => (await select<User>("type = 'user' AND id = ?", [owner], 'records'))[0] ?? null,
  };
}

const oldestFirst = <Item extends { createdAt: string }>(items: Item[]): Item[] =>
  items.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));

function siteIn(related: Typed[]): Site {
  const pins = recordsOfType(related, 'pin').sort((a, b) => Date.parse(b.setAt) - Date.parse(a.setAt));
  return { facility: recordsOfType(related, 'facility')[0] ?? null, ownPin: pins[0] ?? null };
}

function assembleDetail(stop: Stop, related: Typed[]): StopDetail {
  return {
    stop,
    ...siteIn(related),
    broker: recordsOfType(related, 'broker')[0] ?? null,
    stamps: recordsOfType(related, 'stamp'),
    attachments: oldestFirst(recordsOfType(related, 'attachment')),
    advanceNotices: oldestFirst(recordsOfType(related, 'advanceNotice')),
    claim: recordsOfType(related, 'claim')[0] ?? null,
    ratings: recordsOfType(related, 'rating'),
  };
}
