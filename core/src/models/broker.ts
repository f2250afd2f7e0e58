import { z } from 'zod';
import { emailSchema, idSchema, orNull, textSchema, versionsSchema } from './fields';

export const brokerSchema = z.object({
  id: idSchema,
  name: textSchema(100).min(1, 'Enter the broker name.'),
  email: emailSchema,
  mcNumber: orNull(textSchema(40)),
  versions: versionsSchema.default({}),
});
export type Broker = z.infer<typeof brokerSchema>;
