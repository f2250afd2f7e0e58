import type { FacilityType } from '@detention/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface DirectoryQuery {
  q: string;
  type?: FacilityType;
  wantsHidden: boolean;
  /** How many matches the driver has asked for beyond the first screenful. */
  more: number;
}

/** Kept outside the screen, so that a keystroke draws only the field and the matches again. */
export type DirectoryQueryStore = StoreApi<DirectoryQuery>;

export const createDirectoryQuery = (): DirectoryQueryStore =>
  createStore<DirectoryQuery>(() => ({ q: '', wantsHidden: false, more: 0 }));
