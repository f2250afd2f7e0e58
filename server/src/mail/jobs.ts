import type { Context } from '../context';
import type { Job } from '../jobs';

export function mailJobs(context: Context): Job[] {
  return [];
}
