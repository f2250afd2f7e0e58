import { desc, eq } from 'drizzle-orm';
import { stops } from '../db/tables/records';
import type { AccountWrite } from '../rows/write-account';

/** Each load that counts, and each digit fewer, makes a guess likelier to hit. */
const LATEST_LOADS = 20;
const LEAST_DIGITS = 5;

export const digitsOf = (text: string): string => text.replace(/\D/g, '');

/** The digits of the account's MC number and latest load numbers, which a stranger would not know. */
export async function ownNumbers({ tx, user }: AccountWrite): Promise<string[]> {
  const loads = await tx
    .select({ loadNo: stops.loadNo })
    .from(stops)
    .where(eq(stops.ownerId, user.id))
    .orderBy(desc(stops.revision))
    .limit(LATEST_LOADS);
  // A profile may hold "MC 123456 / DOT 7654321".
  const known = [user.mcNumber ?? '', ...loads.map(({ loadNo }) => loadNo)];
  return known.flatMap((text) => [digitsOf(text), ...text.split(/\D+/)]).filter(({ length }) => length >= LEAST_DIGITS);
}
