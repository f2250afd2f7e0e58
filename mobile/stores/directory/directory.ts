import {
  createFacilitySearch,
  facilityPin,
  facilitySchema,
  FIRST_VERSIONS,
  HOUR_MS,
  indexPlaces,
  isGoodForPin,
  isSameFacility,
  positionOf,
  revise,
  type Facility,
  type FacilityIdentity,
  type FacilitySearch,
  type Pin,
  type Position,
} from '@detention/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isUnexpected, Refusal } from '@/api/errors';
import { storeConfirmed } from '@/sync/confirmed';
import type { Foundation } from '../account/foundation';
import { createDirectoryCopy } from './directory-copy';
import { correctStopPin, pinWrites } from './pins';

const CHECK_EVERY_MS = 6 * HOUR_MS;
const RECENT_STOPS = 20;
const RECENT_FACILITIES = 5;
const DUPLICATE_CANDIDATES = 50;

const NO_POSITION = { code: 'no_position', message: "Can't get your location. Check that it is on and allowed." };
const ROUGH_POSITION = {
  code: 'rough_position',
  message: 'Your location is too rough for a pin. Turn on precise location, or try outside.',
};

export type FacilityDetails = Pick<Facility, 'name' | 'address' | 'city' | 'state' | 'type' | 'hidden'> & {
  pin: Position | null;
};

/** The directory as this driver sees it, in order and ready for typing. */
export interface DirectoryView {
  search: FacilitySearch;
  recentIds: string[];
  /** The driver's newest pin for each facility that has one. */
  ownPins: Map<string, Pin>;
  /** The driver's own that they have hidden, which no search finds. */
  hidden: Facility[];
  /** While it is loading, the search has only the recent facilities. */
  sharedList: 'listed' | 'loading' | 'missing';
}

export interface Directory {
  /** `edition` goes up whenever an open view is out of date. */
  store: StoreApi<{ edition: number }>;
  /**
   * Nearest first from `here`. Without it, recent ones first and then those near the last stamp.
   * If the shared list has to be read from disk, `onRecent` gets the top of the view meanwhile.
   */
  open(here: Position | null, onRecent?: (view: DirectoryView) => void): Promise<DirectoryView>;
  /** A listed or hidden facility that is most likely this one. */
  findDuplicate(facility: FacilityIdentity): Promise<Facility | undefined>;
  /** Fetches what is new in the shared list. Never rejects. */
  update(): Promise<void>;
  /** Keeps a picked facility among the account's records, so that its stop opens with no signal. */
  keep(facility: Facility): Promise<void>;
  /** One of the driver's own facilities, with the pin that stands. */
  own(facilityId: string): Promise<{ facility: Facility; pin: Position | null } | null>;
  /** Where the phone is. With `exact`, refuses a fix too rough to be a pin. */
  locate(options?: { exact: boolean }): Promise<Position>;
  save(details: Partial<FacilityDetails>, existing?: Facility | null): Promise<Facility>;
  /** The exact pin that any facility has now, for this driver. */
  pinOf(facilityId: string): Promise<Position | null>;
  /** For this driver's planned stops, the one on Log Stop and all to come. Null clears it. */
  setPin(facility: Facility, pin: Position | null): Promise<void>;
  correctStopPin(stopId: string, pin: Position | null): Promise<void>;
}

export function createDirectory(foundation: Foundation): Directory {
  const { device, database, userId, records, outbox, sync, signal, onClose } = foundation;
  const store = createStore(() => ({ edition: 0 }));
  const nextEdition = (): void => store.setState(({ edition }) => ({ edition: edition + 1 }));
  const copy = createDirectoryCopy(foundation);
  let checkedAtMs = -Infinity;

  const readOwnPins = async (): Promise<Map<string, Pin>> =>
    new Map((await records.list('pin')).map((pin) => [pin.facilityId, pin]));

  async function keepAll(facilities: Facility[]): Promise<void> {
    if (facilities.length === 0 || signal.aborted) return;
    const typed = facilities.map((record) => ({ type: 'facility' as const, record }));
    await database.exclusively((sql) => storeConfirmed(sql, userId, typed));
    await foundation.recordsChanged();
  }

  async function refreshKept(changed: Facility[]): Promise<void> {
    const keptIds = new Set((await records.list('facility')).map(({ id }) => id));
    await keepAll(changed.filter(({ id }) => keptIds.has(id)));
  }

  async function update(): Promise<void> {
    checkedAtMs = device.clock();
    try {
      if (await copy.update(refreshKept)) nextEdition();
    } catch (error) {
      checkedAtMs = -Infinity;
      if (isUnexpected(error, signal)) device.reportError(error);
    }
  }

  // The driver's own records go first: this only follows a round of the sync that got through.
  onClose(
    sync.store.subscribe(({ reachable }) => {
      if (reachable && Math.abs(device.clock() - checkedAtMs) > CHECK_EVERY_MS) void update();
    }),
  );

  const open: Directory['open'] = async (here, onRecent) => {
    const [kept, stops, ownPins] = await Promise.all([
      records.list('facility'),
      records.page('stop', RECENT_STOPS),
      readOwnPins(),
    ]);
    const usedIds = new Set(stops.flatMap(({ facilityId }) => facilityId ?? []));
    const recentIds = here ? [] : [...usedIds].slice(0, RECENT_FACILITIES);
    const hidden = kept.filter(({ hidden, source }) => hidden && source === 'user');
    if (onRecent && !copy.isRead()) {
      const recent = indexPlaces(kept.filter(({ id }) => recentIds.includes(id)));
      const search = createFacilitySearch(recent, { firstIds: recentIds });
      onRecent({ search, recentIds, ownPins, hidden, sharedList: 'loading' });
    }

    const lastStamps = (await records.details(stops.map(({ id }) => id))).flatMap(({ stamps }) => stamps);
    const near = here ?? lastStamps.map(positionOf).find(Boolean);
    const shared = await copy.indexes();
    const search = createFacilitySearch([...shared, ...indexPlaces(kept)], {
      firstIds: recentIds,
      near,
      pins: ownPins,
    });
    return { search, recentIds, ownPins, hidden, sharedList: shared.length > 0 ? 'listed' : 'missing' };
  };

  const own: Directory['own'] = async (facilityId) => {
    const { facility, ownPin } = await records.site(facilityId);
    return facility?.source === 'user' ? { facility, pin: positionOf(ownPin ?? facility) } : null;
  };

  async function save({ pin, ...fields }: Partial<FacilityDetails>, existing?: Facility | null): Promise<Facility> {
    const changes = pin === undefined ? fields : { ...fields, lat: pin?.lat ?? null, lng: pin?.lng ?? null };
    const record = existing
      ? revise(existing, changes, device.clock())
      : facilitySchema.parse({ id: device.newId(), versions: FIRST_VERSIONS, ...changes });
    // An edit that leaves the pin alone does not name it.
    const standingPin = pin === undefined ? ((await own(record.id))?.pin ?? null) : pin;
    await outbox.add([{ type: 'facility', record }, ...(await pinWrites(foundation, record, standingPin))]);
    nextEdition();
    return record;
  }

  return {
    store,
    open,
    async findDuplicate(added) {
      const { search, hidden } = await open(null);
      const candidates = [added.name, added.address].flatMap(
        (words) => search({ q: `${words} ${added.city}`, state: added.state }, DUPLICATE_CANDIDATES).facilities,
      );
      return [...candidates, ...hidden].find((known) => isSameFacility(known, added));
    },
    update,
    save,
    keep: (facility) => keepAll(facility.source === 'preloaded' ? [facility] : []),
    own,
    async pinOf(facilityId) {
      return facilityPin(await records.site(facilityId));
    },
    async setPin(facility, pin) {
      if (facility.source === 'user') return void (await save({ pin }, facility));
      await outbox.add(await pinWrites(foundation, facility, pin));
      nextEdition();
    },
    correctStopPin: (stopId, pin) => correctStopPin(foundation, stopId, pin),
    async locate(options) {
      const fix = await device.locate();
      const position = positionOf(fix);
      if (!position) throw new Refusal(NO_POSITION);
      if (options?.exact && !isGoodForPin(fix)) throw new Refusal(ROUGH_POSITION);
      return position;
    },
  };
}
