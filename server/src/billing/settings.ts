import { z } from 'zod';

export const billingSettings = z.object({});
