import { authCleanupJob } from './auth/cleanup';
import { billingJobs } from './billing/jobs';
import type { Context } from './context';
import { createJobRunner, type JobRunner } from './jobs';
import { mailJobs } from './mail/jobs';
import { fileRemovalJob } from './storage/removals';

export function backgroundJobs(context: Context): JobRunner {
  return createJobRunner(context, [
    ...billingJobs(context),
    ...mailJobs(context),
    fileRemovalJob(context),
    authCleanupJob(context),
  ]);
}
