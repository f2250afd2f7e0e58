import type { FacilityType } from '@detention/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface DirectoryQuery {
  q: string;
  type?: FacilityType;
  wantsHidden: boolean;
  /** How many screenfuls of matches the driver has scrolled to. */
  pages: number;
}

/** Kept outside the screen, so that a keystroke draws only the field and the matches again. */
export type DirectoryQueryStore = StoreApi<DirectoryQuery>;

export const createDirectoryQuery = (): DirectoryQueryStore =>
  createStore<DirectoryQuery>(() => ({ q: '', wantsHidden: false, pages: 1 }));
