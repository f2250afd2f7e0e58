import { HOUR_MS, SECOND_MS } from '@detention/core';
import type { Context } from '../context';
import type { MailRow } from '../db/tables/mail';
import type { Job } from '../jobs';
import { bounceJobs, forgetOldHandovers } from './bounces';
import { deliverMail } from './deliver';
import { createDispatcher, LANES } from './lanes';
import { forgetOldCounts } from './limits';
import { openPost } from './post';
import { MAIL_JOB, mailTried } from './queue';
import type { CorrespondentFinder } from './types';

export function mailJobs(context: Context, correspondentFor: CorrespondentFinder): Job[] {
  const post = openPost(context);
  const dispatch = createDispatcher(context);

  async function deliver(mail: MailRow): Promise<void> {
    await deliverMail(context, post, mail, correspondentFor(context, mail.topic));
    context.jobAlarms.emit(mailTried(mail.id));
  }

  // Each lane is a job, so that an alarm wakes the idle ones whatever the others are stuck on.
  const lanes = LANES.map((ranks): Job => ({
    name: MAIL_JOB,
    everyMs: 5 * SECOND_MS,
    async run(stopping) {
      while (!stopping.aborted && (await dispatch(ranks, deliver)));
    },
  }));

  const upkeep: Job = {
    name: 'mail upkeep',
    everyMs: HOUR_MS,
    async run() {
      await forgetOldCounts(context);
      await forgetOldHandovers(context);
    },
    close: post.close,
  };

  return [...lanes, ...bounceJobs(context, correspondentFor), upkeep];
}
