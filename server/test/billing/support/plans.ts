import { DAY_MS, toInstant } from '@detention/core';
import { okBody } from '@detention/server/testing';

export const START = Date.parse('2027-01-01T12:00:00Z');
export const day = (count) => START + count * DAY_MS;

/** The account's plan as the API gives it, and its subscription's status. */
export async function planOf(driver) {
  const { plan, proExpiresAt, subscription } = okBody(await driver.get('/me'));
  return { plan, proExpiresAt, status: subscription?.status ?? null };
}

export const proUntil = (dayCount, status = 'active') => ({
  plan: 'pro',
  proExpiresAt: toInstant(day(dayCount)),
  status,
});

export const freeSince = (dayCount, status) => ({
  plan: 'free',
  proExpiresAt: dayCount === null ? null : toInstant(day(dayCount)),
  status,
});

export const NEVER_BOUGHT = freeSince(null, null);

export const refusal = ({ status, body }) => [status, body.code];
