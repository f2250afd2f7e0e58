import { nameKey } from '../text/words';
import type { ScoreTotals } from './scores';

/** What one driver adds to a pool through one of their brokers or facilities. */
export interface ScoreShare {
  ownerId: string;
  name: string;
  /** Stands for the company or address that the driver writes to. Null for a facility. */
  contactId: string | null;
  isCompanyContact: boolean;
  starSum: number;
  ratingCount: number;
  claimsSent: number;
  claimsPaid: number;
}

function grouped<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key): Item[][] {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return [...groups.values()];
}

const sumOf = <Item>(items: readonly Item[], valueOf: (item: Item) => number): number =>
  items.reduce((sum, item) => sum + valueOf(item), 0);

const driverCount = (shares: readonly { ownerId: string }[]): number =>
  new Set(shares.map(({ ownerId }) => ownerId)).size;

/** The shares with the key that most drivers use. Give them oldest first: a tie goes to the earliest. */
export function mostUsed<Share extends { ownerId: string }>(
  shares: readonly Share[],
  keyOf: (share: Share) => string,
): Share[] {
  return grouped(shares, keyOf)
    .map((group) => ({ group, votes: driverCount(group) }))
    .reduce((best, next) => (next.votes > best.votes ? next : best), { group: [], votes: 0 }).group;
}

/** The rated share whose name stands for the pool. */
export function namingShare<Share extends ScoreShare>(shares: readonly Share[]): Share | undefined {
  const rated = shares.filter(({ ratingCount }) => ratingCount > 0);
  return mostUsed(
    mostUsed(rated, ({ name }) => nameKey(name)),
    ({ name }) => name,
  )[0];
}

/**
 * Anyone can put a broker's MC number beside an address of their own, so claims count only at the best-known
 * contacts: those that two drivers use, or failing these a company's, or failing these any.
 */
function atBestKnownContacts(shares: readonly ScoreShare[]): ScoreShare[] {
  const contacts = grouped(shares, ({ contactId }) => contactId).map((group) => ({
    group,
    standing: driverCount(group) > 1 ? 2 : Number(group.some(({ isCompanyContact }) => isCompanyContact)),
  }));
  const best = contacts.reduce((most, { standing }) => Math.max(most, standing), 0);
  return contacts.flatMap(({ group, standing }) => (standing === best ? group : []));
}

export function tallyShares(shares: readonly ScoreShare[]): ScoreTotals {
  const voices = grouped(
    shares.filter(({ ratingCount }) => ratingCount > 0),
    ({ ownerId }) => ownerId,
  );
  const claimed = atBestKnownContacts(shares);
  return {
    voiceSum: sumOf(
      voices,
      (own) => sumOf(own, ({ starSum }) => starSum) / sumOf(own, ({ ratingCount }) => ratingCount),
    ),
    raterCount: voices.length,
    ratingCount: sumOf(shares, ({ ratingCount }) => ratingCount),
    claimsSent: sumOf(claimed, ({ claimsSent }) => claimsSent),
    claimsPaid: sumOf(claimed, ({ claimsPaid }) => claimsPaid),
  };
}

/** For totals that have no driver in common. */
export function addTotals(totals: readonly ScoreTotals[]): ScoreTotals {
  const total = (name: keyof ScoreTotals): number => sumOf(totals, (each) => each[name]);
  return {
    voiceSum: total('voiceSum'),
    raterCount: total('raterCount'),
    ratingCount: total('ratingCount'),
    claimsSent: total('claimsSent'),
    claimsPaid: total('claimsPaid'),
  };
}
