import { emailSchema } from '@detention/core';
import { z } from 'zod';

export const legalSettings = z.object({
  OPERATOR_NAME: z.string().default('the operator of this server'),
  SUPPORT_EMAIL: emailSchema.optional(),
});
