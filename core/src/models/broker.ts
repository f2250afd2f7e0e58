import { z } from 'zod';
import { joinAddresses, splitAddresses } from '../text/addresses';
import {
  emailSchema,
  freeMinSchema,
  idSchema,
  MAX_RECIPIENTS,
  orNull,
  rateCentsSchema,
  recipientsSchema,
  textSchema,
  versionsSchema,
} from './fields';
import { moreTermsSchema } from './terms';

export const brokerSchema = z.object({
  id: idSchema,
  name: textSchema(100).min(1, 'Enter the broker name.'),
  /** Where invoices go, along with `moreEmails`. */
  email: emailSchema,
  moreEmails: orNull(recipientsSchema),
  /** Where advance notices go, if not to the same people. */
  noticeEmail: orNull(recipientsSchema),
  mcNumber: orNull(textSchema(40)),
  /** The terms that a stop starts with when this broker is picked. Null leaves the driver's usual one. */
  freeMin: orNull(freeMinSchema),
  rateCents: orNull(rateCentsSchema),
  ...moreTermsSchema.shape,
  /** Left out of the driver's lists. Stops that use it keep it. */
  hidden: z.boolean().default(false),
  versions: versionsSchema.default({}),
});
export type Broker = z.infer<typeof brokerSchema>;

export type InvoiceContacts = Pick<Broker, 'email' | 'moreEmails'>;

export function invoiceRecipients({ email, moreEmails }: InvoiceContacts): string {
  return joinAddresses(splitAddresses(joinAddresses([email, moreEmails])).slice(0, MAX_RECIPIENTS));
}

export function noticeRecipients(broker: InvoiceContacts & Pick<Broker, 'noticeEmail'>): string {
  return broker.noticeEmail ?? invoiceRecipients(broker);
}

/** Undoes `invoiceRecipients`. */
export function invoiceContacts(recipients: string): InvoiceContacts {
  const [email, ...others] = splitAddresses(recipients);
  return { email, moreEmails: joinAddresses(others) || null };
}
