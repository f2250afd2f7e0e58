import {
  directoryPageSchema,
  scoresPageSchema,
  type DirectoryPage,
  type ScoresPage,
  type ScoresQuery,
} from '@detention/core';
import type { Client } from './client';

export function getDirectoryPage(client: Client, since: number): Promise<DirectoryPage> {
  return client({ url: '/facilities', params: { since } }, directoryPageSchema);
}

export function getScores(client: Client, query: ScoresQuery): Promise<ScoresPage> {
  return client({ url: '/scores', params: query }, scoresPageSchema);
}
