import type { z } from 'zod';
import { OperatorError } from '../operator-error';
import { billingSettings } from './billing';
import { legalSettings } from './legal';
import { mailSettings } from './mail';
import { serverSettings } from './server';

const configSchema = serverSettings.and(mailSettings).and(billingSettings).and(legalSettings);
export type Config = z.output<typeof configSchema>;

export type Environment = Record<string, string | undefined>;

/** Checks every setting at once. An empty variable counts as not set. */
export function readConfig(environment: Environment): Config {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim()]);
  const result = configSchema.safeParse(Object.fromEntries(given.filter(([, value]) => value)));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
  throw new OperatorError(['These settings need fixing:', ...new Set(faults)].join('\n'));
}
