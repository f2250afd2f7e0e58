import {
  createFacilitySearch,
  directoryEntry,
  type DirectoryEntry,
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

const entries = new Map<string, DirectoryEntry>();
let revision = 0;
let searchShared: FacilitySearch | undefined;

const entriesOf = (json: string): DirectoryEntry[] => (JSON.parse(json) as Facility[]).map(directoryEntry);

answerTasks((task: SearchTask): SearchAnswer => {
  if ('changedJson' in task) {
    // A process that took over from a dead one lacks the earlier pages.
    if (task.since !== revision) return { revision };
    for (const entry of entriesOf(task.changedJson)) entries.set(entry.facility.id, entry);
    [revision, searchShared] = [task.upTo, undefined];
    return { revision };
  }
  if (revision < task.needs) return { revision };
  searchShared ??= createFacilitySearch([...entries.values()]);
  const searchOwn = createFacilitySearch(entriesOf(task.ownJson));
  return { revision, found: [searchOwn, searchShared].flatMap((search) => search(task.query, task.limit)) };
});
