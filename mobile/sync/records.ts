import {
  ownPinFor,
  isVoid,
  workIn,
  type RecordOf,
  type RecordType,
  type Stop,
  type StopDetail,
  type User,
} from '@detention/core';
import { confirmedUser } from './confirmed';
import type { Database } from './database';
import { familyOf, readRows, recordsOfType, rememberingReader, type Row, type Typed } from './rows';

type Site = Pick<StopDetail, 'facility' | 'ownPin'>;
type ListedType = 'stop' | 'broker' | 'facility' | 'pin';

const GIVEN = 'SELECT value FROM json_each(?2)';
const IS_GIVEN = `parent_id IN (${GIVEN})`;
const namedBy = (field: keyof Stop): string =>
  `SELECT data ->> '${field}' FROM latest WHERE id IN (${GIVEN}) AND +type = 'stop' AND +owner = ?1`;
/** Stops with their facilities and brokers, so that one round trip to SQLite's thread brings them all. */
const WITH_PARTIES = `parent_id IN (${GIVEN} UNION ALL ${namedBy('facilityId')} UNION ALL ${namedBy('brokerId')})`;

/** What the driver sees: the server's records with this phone's unsent changes laid over them. */
export interface Records {
  get<Type extends RecordType>(type: Type, id: string): Promise<RecordOf<Type> | null>;
  /** Brokers and facilities by name; stops and pins oldest first. */
  list<Type extends ListedType>(type: Type): Promise<RecordOf<Type>[]>;
  /** Newest first. Pass the last record of one page to get the next. */
  page<Type extends 'stop' | 'claim'>(type: Type, limit: number, after?: RecordOf<Type>): Promise<RecordOf<Type>[]>;
  /** In the order of `stopIds`, without those that don't exist. With `only`, just the stop and that part are read. */
  details(stopIds: readonly string[], only?: 'stamp' | 'claim'): Promise<StopDetail[]>;
  site(facilityId: string | null): Promise<Site>;
  /** The stops at a facility that have no site of their own. */
  unsitedStopIds(facilityId: string): Promise<string[]>;
  /** Every planned or open stop, and maybe some whose Departed the server has yet to hear of. */
  activeStopIds(): Promise<string[]>;
  /** The account as the server last gave it, without unsent changes. */
  confirmedUser(): Promise<User | null>;
  /** All that this phone has seen of a stop, with what it has removed but not yet told the server. */
  work(stopId: string): Promise<string[]>;
  /** True for a stop that is only still here because of this phone's unsent work. */
  isDeletedElsewhere(stopId: string): Promise<boolean>;
}

export function createRecords(database: Database, owner: string): Records {
  const readFamilyRows = rememberingReader();

  async function select<Item>(rest: string, params: (string | number)[]): Promise<Item[]> {
    const rows = await database.all<Row>(`SELECT type, data, sort_key FROM latest WHERE owner = ? AND ${rest}`, [
      owner,
      ...params,
    ]);
    return readRows(rows).map(({ record }) => record as Item);
  }

  /** By family, the records that meet a condition, which has `ids` as ?2. */
  async function readFamilies(condition: string, ids: readonly string[]): Promise<Map<string, Typed[]>> {
    const families = new Map<string, Typed[]>();
    if (ids.length === 0) return families;
    const rows = await database.all<Row>(
      `SELECT type, data, seq, id FROM latest WHERE +owner = ?1 AND ${condition} ORDER BY seq, id`,
      [owner, JSON.stringify(ids)],
    );
    for (const typed of readFamilyRows(rows)) {
      const id = familyOf(typed);
      families.set(id, [...(families.get(id) ?? []), typed]);
    }
    return families;
  }

  return {
    get: async <Type extends RecordType>(type: Type, id: string) =>
      (await select<RecordOf<Type>>('type = ? AND id = ?', [type, id]))[0] ?? null,
    list: (type) => select('type = ? AND sort_key IS NOT NULL ORDER BY sort_key', [type]),
    page: (type, limit, after) =>
      select('type = ? AND sort_key < ? ORDER BY sort_key DESC LIMIT ?', [
        type,
        after ? after.createdAt + after.id : '~',
        limit,
      ]),
    async details(stopIds, only) {
      const families = await readFamilies(
        only ? `${IS_GIVEN} AND +type IN ('stop', '${only}')` : WITH_PARTIES,
        stopIds,
      );
      const family = (id: string | null): Typed[] => families.get(id ?? '') ?? [];
      return [...new Set(stopIds)]
        .flatMap((id) => recordsOfType(family(id), 'stop'))
        .map((stop) => assembleDetail(stop, [stop.id, stop.facilityId, stop.brokerId].flatMap(family)));
    },
    site: async (facilityId) =>
      siteIn([...(await readFamilies(IS_GIVEN, facilityId ? [facilityId] : [])).values()].flat()),
    async unsitedStopIds(facilityId) {
      const rows = await database.all<{ id: string }>(
        `SELECT id FROM latest WHERE owner = ? AND type = 'stop' AND sort_key IS NOT NULL
         AND json_extract(data, '$.facilityId') = ? AND json_extract(data, '$.site.facilityId') IS NOT ?`,
        [owner, facilityId, facilityId],
      );
      return rows.map((row) => row.id);
    },
    async activeStopIds() {
      const rows = await database.all<{ id: string }>('SELECT id FROM latest WHERE owner = ? AND active = 1', [owner]);
      return rows.map((row) => row.id);
    },
    confirmedUser: () => confirmedUser(database, owner),
    async work(stopId) {
      const rows = await database.all<Row>(
        `SELECT type, data FROM records WHERE parent_id = ?1 AND +owner = ?2 AND type != 'claim'
         UNION ALL SELECT type, data FROM outbox WHERE parent_id = ?1 AND +owner = ?2 AND type != 'claim'`,
        [stopId, owner],
      );
      return workIn(readRows(rows).map(({ record }) => record));
    },
    isDeletedElsewhere: async (stopId) =>
      (await database.all('SELECT 1 FROM deleted_stops WHERE owner = ? AND id = ?', [owner, stopId])).length > 0,
  };
}

const oldestFirst = <Item extends { createdAt: string }>(items: Item[]): Item[] =>
  items.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));

function siteIn(related: Typed[]): Site {
  const ownPin = ownPinFor(recordsOfType(related, 'stamp'), recordsOfType(related, 'pin'));
  return { facility: recordsOfType(related, 'facility')[0] ?? null, ownPin };
}

function assembleDetail(stop: Stop, related: Typed[]): StopDetail {
  return {
    stop,
    ...siteIn(related),
    broker: recordsOfType(related, 'broker')[0] ?? null,
    stamps: recordsOfType(related, 'stamp'),
    attachments: oldestFirst(recordsOfType(related, 'attachment')),
    advanceNotices: oldestFirst(recordsOfType(related, 'advanceNotice')),
    claim: recordsOfType(related, 'claim').find((claim) => !isVoid(claim)) ?? null,
    ratings: recordsOfType(related, 'rating'),
  };
}
