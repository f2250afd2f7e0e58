import type { Broker, Claim, StopDetail } from '@detention/core';
import type { Records } from '@/sync/records';

/** What list screens read from this phone. Pass the last item of one page to get the next. */
export interface Lists {
  brokers(): Promise<Broker[]>;
  stops(limit: number, after?: StopDetail): Promise<StopDetail[]>;
  claims(limit: number, after?: Claim): Promise<Claim[]>;
}

export function createLists(records: Records): Lists {
  return {
    brokers: () => records.list('broker'),
    stops: async (limit, after) =>
      records.details((await records.page('stop', limit, after?.stop)).map(({ id }) => id)),
    claims: (limit, after) => records.page('claim', limit, after),
  };
}
