import type { z } from 'zod';

/** The model's fields of a row, without the server's own columns. */
export function pickModel<Schema extends z.ZodObject>(schema: Schema, row: z.output<Schema>): z.output<Schema> {
  const model: Record<string, unknown> = {};
  for (const field in schema.shape) model[field] = row[field];
  return model as z.output<Schema>;
}
