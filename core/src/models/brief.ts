import type { z } from 'zod';

/**
 * Copies a record's fields, without each null or false that its schema would put back. Most records then take half
 * the bytes. Any other default is spelled out, since SQL reads those and a later release may change them.
 */
export function briefWriter<Schema extends z.ZodObject>(schema: Schema): (record: z.output<Schema>) => z.input<Schema> {
  const fields = Object.entries<z.ZodType>(schema.shape).map(([field, rule]) => {
    const implied = rule.safeParse(undefined).data;
    return { field, implied: implied === null || implied === false ? implied : undefined };
  });
  return (record) => {
    const brief: Record<string, unknown> = {};
    for (const { field, implied } of fields) if (record[field] !== implied) brief[field] = record[field];
    return brief as z.input<Schema>;
  };
}
