import { SECOND_MS } from '@detention/core';
import type { Context } from '../context';
import type { MailTopic } from '../db/tables/mail';
import type { Job } from '../jobs';
import { deliverMail, takeDueMail } from './deliver';
import { openPost, SMTP_CONNECTIONS } from './post';
import { MAIL_JOB, mailTried } from './queue';
import type { Correspondent } from './types';

export function mailJobs(
  context: Context,
  correspondentFor: (context: Context, topic: MailTopic) => Correspondent,
): Job[] {
  const post = openPost(context);

  async function drain(stopping: AbortSignal): Promise<void> {
    while (!stopping.aborted) {
      const mail = await takeDueMail(context);
      if (!mail) return;
      await deliverMail(context, post, mail, correspondentFor(context, mail.topic));
      context.jobAlarms.emit(mailTried(mail.id));
    }
  }

  // One message a connection, so that none waits in the pool after its last check.
  async function run(stopping: AbortSignal): Promise<void> {
    const lanes = await Promise.allSettled(Array.from({ length: SMTP_CONNECTIONS }, () => drain(stopping)));
    for (const lane of lanes) if (lane.status === 'rejected') throw lane.reason;
  }

  return [{ name: MAIL_JOB, everyMs: 5 * SECOND_MS, run, close: post.close }];
}
