import {
  brokerWords,
  hasTypedWord,
  ownFigure,
  placeWords,
  stopState,
  typedWords,
  type Broker,
  type Score,
  type StopDetail,
  type TargetType,
} from '@detention/core';
import { createHistory } from '@/sync/history';
import type { Workspace } from './workspace';

/** A dock changes with its staff, so its old stops say little. */
const STOPS_PER_FIGURE = 20;

/** A broker or facility of the driver's, with the words that find it. */
export interface OwnTarget extends Pick<Score, 'targetType' | 'targetId' | 'name' | 'detail'> {
  words: string[];
  hidden: boolean;
}

/** What list screens read from this phone. Pass the last item of one page to get the next. */
export interface Lists {
  brokers(): Promise<Broker[]>;
  /** With `search`, those whose load, broker or dock has each of its words. */
  stops(limit: number, after?: StopDetail, search?: string): Promise<StopDetail[]>;
  /** Those at which the driver has finished a stop, most recent first, but for the hidden. */
  ownTargets(): Promise<OwnTarget[]>;
  ownFigure(targetType: TargetType, targetId: string): Promise<string | null>;
}

export function createLists({ database, records, userId }: Workspace): Lists {
  const history = createHistory(database, userId);

  async function readTargets(): Promise<OwnTarget[]> {
    const [allBrokers, allFacilities] = await Promise.all([records.list('broker'), records.list('facility')]);
    const brokers = allBrokers.map((broker): OwnTarget => {
      const { id, name, mcNumber, hidden } = broker;
      return { targetType: 'broker', targetId: id, name, detail: mcNumber, words: brokerWords(broker), hidden };
    });
    const facilities = allFacilities.map((facility): OwnTarget => {
      const { id, name, city, state, hidden } = facility;
      const detail = `${city}, ${state}`;
      return { targetType: 'facility', targetId: id, name, detail, words: placeWords(facility), hidden };
    });
    return [...brokers, ...facilities];
  }

  async function findStopIds(words: string[], limit: number, after?: StopDetail): Promise<string[]> {
    if (words.length === 0) return (await records.page('stop', limit, after?.stop)).map(({ id }) => id);
    const targets = await readTargets();
    const clues = words.map((word) => ({
      word,
      targetIds: targets.filter((target) => hasTypedWord(target.words, word)).map(({ targetId }) => targetId),
    }));
    return history.stopIdsWith(clues, limit, after?.stop);
  }

  return {
    brokers: () => records.list('broker'),
    stops: async (limit, after, search = '') => records.details(await findStopIds(typedWords(search), limit, after)),
    async ownTargets() {
      const [active, targets, departedIds] = await Promise.all([
        records.activeStopIds().then(records.details),
        readTargets(),
        history.departedTargetIds(),
      ]);
      const unsentIds = active
        .filter(({ stop, stamps }) => stopState(stop, stamps) === 'departed')
        .flatMap(({ stop }) => [stop.facilityId, stop.brokerId]);
      const shown = new Map(targets.filter(({ hidden }) => !hidden).map((each) => [each.targetId, each]));
      return [...new Set([...unsentIds, ...departedIds])].flatMap((id) => shown.get(id ?? '') ?? []);
    },
    async ownFigure(targetType, targetId) {
      const claimed = targetType === 'broker';
      const stopIds = await history.stopIdsOf(targetId, STOPS_PER_FIGURE, { claimed });
      const details = await records.details(stopIds, claimed ? 'claim' : 'stamp');
      return ownFigure(
        targetType,
        details.filter(({ stop }) => stop[`${targetType}Id`] === targetId),
      );
    },
  };
}
