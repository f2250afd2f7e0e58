import { z } from 'zod';

export const legalSettings = z.object({});
