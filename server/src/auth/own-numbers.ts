import { desc, eq } from 'drizzle-orm';
import { stops } from '../db/tables/records';
import type { AccountWrite } from '../rows/write-account';

/** Each load that counts, and each digit fewer, makes a guess likelier to hit. */
const LATEST_LOADS = 20;
const LEAST_DIGITS = 5;

const digitsOf = (text: string): string => text.replace(/\D/g, '');

/** Whether this is the account's MC number or one of its latest load numbers, which a stranger would not know. */
export async function isOwnNumber({ tx, user }: AccountWrite, typed: string): Promise<boolean> {
  const digits = digitsOf(typed);
  if (digits.length < LEAST_DIGITS) return false;
  const loads = await tx
    .select({ loadNo: stops.loadNo })
    .from(stops)
    .where(eq(stops.ownerId, user.id))
    .orderBy(desc(stops.revision))
    .limit(LATEST_LOADS);
  // A profile may hold "MC 123456 / DOT 7654321".
  const known = [user.mcNumber ?? '', ...loads.map(({ loadNo }) => loadNo)];
  return known.some((text) => [digitsOf(text), ...text.split(/\D+/)].includes(digits));
}
