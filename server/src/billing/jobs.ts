import type { Context } from '../context';
import type { Job } from '../jobs';

export function billingJobs(context: Context): Job[] {
  return [];
}
