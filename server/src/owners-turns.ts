import { Mutex } from 'async-mutex';

/** Runs `work` once the same owner's earlier work has ended. */
export type OwnersTurns = <Result>(owner: string, work: () => Promise<Result>) => Promise<Result>;

export function createOwnersTurns(): OwnersTurns {
  const turns = new Map<string, Mutex>();
  return async (owner, work) => {
    const turn = turns.get(owner) ?? new Mutex();
    turns.set(owner, turn);
    try {
      return await turn.runExclusive(work);
    } finally {
      if (!turn.isLocked()) turns.delete(owner);
    }
  };
}
