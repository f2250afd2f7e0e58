import { moreTermsSchema, type Broker, type MoreTerms, type Problem, type Stop, type User } from '../models';

/** What a broker remembers, and a stop keeps its own copy of. */
export type Terms = MoreTerms & Pick<Stop, 'freeMin' | 'rateCents'>;

export const TERM_FIELDS = ['freeMin', 'rateCents', ...moreTermsSchema.keyof().options] as const;

export function termsOf(stop: Terms): Terms {
  return Object.fromEntries(TERM_FIELDS.map((field) => [field, stop[field]])) as Terms;
}

export function isSameTerms(a: Terms, b: Terms): boolean {
  return TERM_FIELDS.every((field) => a[field] === b[field]);
}

/** What a stop starts with: the broker's terms, and the driver's usual ones where it has none. */
export function startingTerms(broker: Broker | null, user: Pick<User, 'defaultFreeMin' | 'defaultRateCents'>): Terms {
  return termsOf({
    ...(broker ?? moreTermsSchema.parse({})),
    freeMin: broker?.freeMin ?? user.defaultFreeMin,
    rateCents: broker?.rateCents ?? user.defaultRateCents,
  });
}

export function hasOwnTerms(broker: Broker): boolean {
  const none: Partial<Broker> = { freeMin: null, rateCents: null, ...moreTermsSchema.parse({}) };
  return TERM_FIELDS.some((field) => broker[field] !== none[field]);
}

/** Not in the schema, since the edits of two phones can merge into half a layover, which then does not apply. */
export function layoverProblem({ layoverAfterMin, layoverCents }: MoreTerms): Problem | null {
  if ((layoverAfterMin === null) === (layoverCents === null)) return null;
  return layoverCents === null
    ? { code: 'invalid', field: 'layoverCents', message: "Enter the layover's amount." }
    : { code: 'invalid', field: 'layoverAfterMin', message: 'Enter when the layover starts.' };
}
