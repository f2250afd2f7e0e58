import { claimChangeSchema, claimRestoreSchema, claimSendSchema } from '@detention/core';
import { z } from 'zod';

const KINDS = [claimRestoreSchema, claimSendSchema, claimChangeSchema] as const;

/** A whole claim that is sent back with a payment or a closing status is a change, and must not pass for a send. */
function kindOf(body: Record<string, unknown>): (typeof KINDS)[number] {
  if (body.restored instanceof Object) return claimRestoreSchema;
  const isChange = body.payment ?? body.removePayment ?? (body.status ?? 'open') !== 'open';
  const isSend = 'stopId' in body || ('to' in body && !('status' in body));
  return isSend && !isChange ? claimSendSchema : claimChangeSchema;
}

/** Decides what a body means to be before checking it, so that an error names the field that is wrong. */
export const claimWriteSchema = z.preprocess((body, context) => {
  const { data, error } = kindOf(Object(body)).safeParse(body);
  for (const { path, message } of error?.issues ?? [])
    context.addIssue({ code: 'custom', path, message, continue: false });
  return data;
}, z.union(KINDS));
