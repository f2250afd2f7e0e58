import { abandonedUploadsJob } from './attachments/pieces';
import { mailStandingJob } from './account/mail-standing';
import { authCleanupJob } from './auth/cleanup';
import { billingJobs } from './billing/jobs';
import { advanceNoticeMail } from './claims/advance-notice-mail';
import { claimNoticeMail } from './claims/claim-notice-mail';
import { clockRecoveryJob } from './claims/clock-recovery';
import { withdrawalMail } from './claims/withdrawal-mail';
import type { Context } from './context';
import type { MailTopic } from './db/tables/mail';
import { createJobRunner, type JobRunner } from './jobs';
import { mailJobs } from './mail/jobs';
import { plainMail } from './mail/queue';
import type { Correspondent } from './mail/types';
import { recountJob } from './scores/jobs';
import { fileRemovalJob } from './storage/removals';
import { roomWarningJob } from './storage/room';

export function correspondentFor(context: Context, topic: MailTopic): Correspondent {
  switch (topic.kind) {
    case 'plain':
      return plainMail(context, topic);
    case 'advanceNotice':
      return advanceNoticeMail(context, topic.noticeId);
    case 'claimNotice':
      return claimNoticeMail(context, topic);
    case 'claimWithdrawal':
      return withdrawalMail(context, topic);
  }
}

export function backgroundJobs(context: Context): JobRunner {
  return createJobRunner(context, [
    mailStandingJob(context),
    recountJob(context),
    ...billingJobs(context),
    clockRecoveryJob(context),
    ...mailJobs(context, correspondentFor),
    abandonedUploadsJob(context),
    fileRemovalJob(context),
    roomWarningJob(context),
    authCleanupJob(context),
  ]);
}
