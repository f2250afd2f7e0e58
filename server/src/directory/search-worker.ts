import {
  createFacilitySearch,
  indexPlaces,
  type PlaceIndex,
  type Facility,
  type FacilityQuery,
  type FacilitySearch,
} from '@detention/core';
import { answerTasks } from '../helper-process';

/** Lists of facilities come as the JSON that the database wrote, so the server's own thread never parses them. */
export type SearchTask =
  | { since: number; upTo: number; changedJson: string }
  | { needs: number; ownJson: string; query: FacilityQuery; limit: number };

export interface SearchAnswer {
  /** How far this process's copy of the directory has got. */
  revision: number;
  found?: Facility[];
}

const shared: PlaceIndex[] = [];
let revision = 0;
let searchShared: FacilitySearch | undefined;

const indexesOf = (json: string): PlaceIndex[] => indexPlaces(JSON.parse(json));

answerTasks((task: SearchTask): SearchAnswer => {
  if ('changedJson' in task) {
    // A process that took over from a dead one lacks the earlier pages.
    if (task.since !== revision) return { revision };
    shared.push(...indexesOf(task.changedJson));
    [revision, searchShared] = [task.upTo, undefined];
    return { revision };
  }
  if (revision < task.needs) return { revision };
  searchShared ??= createFacilitySearch(shared);
  const searchOwn = createFacilitySearch(indexesOf(task.ownJson));
  const matches = [searchOwn, searchShared].map((search) => search(task.query, task.limit));
  const exact = matches.filter(({ isNear }) => !isNear);
  return { revision, found: (exact.length > 0 ? exact : matches).flatMap(({ facilities }) => facilities) };
});
