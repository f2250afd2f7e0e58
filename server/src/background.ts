import { billingJobs } from './billing/jobs';
import type { Context } from './context';
import { createJobRunner, type JobRunner } from './jobs';
import { mailJobs } from './mail/jobs';

export function backgroundJobs(context: Context): JobRunner {
  return createJobRunner(context, [...billingJobs(context), ...mailJobs(context)]);
}
