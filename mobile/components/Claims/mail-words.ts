import type { RefusedAddress } from '@detention/core';

export const UNDELIVERED = {
  title: 'Nobody received this',
  message: 'The server had no mail account, so it only saved the email as a file.',
};

/** For a server that reads no bounces. */
export const ONLY_HANDED_OVER =
  "We only know that the mail server took it. If an address is wrong we won't hear, so look for the broker's reply.";

export function describeRefusals(refused: readonly RefusedAddress[]): string {
  return refused.map(({ address, reason }) => `${address}: ${reason}`).join('\n');
}
