import { SECOND_MS } from '@detention/core';
import { advanceNoticeMail } from '../claims/advance-notice-mail';
import { claimNoticeMail } from '../claims/claim-notice-mail';
import type { Context } from '../context';
import type { Job } from '../jobs';
import { deliverMail, takeDueMail } from './deliver';
import { openPost, SMTP_CONNECTIONS } from './post';
import { MAIL_JOB, mailTried } from './queue';
import type { MailTopic } from './tables';
import type { Correspondent } from './types';

function correspondentFor(context: Context, topic: MailTopic): Correspondent {
  switch (topic.kind) {
    case 'plain':
      return { compose: async () => topic };
    case 'advanceNotice':
      return advanceNoticeMail(context, topic.noticeId);
    case 'claimNotice':
      return claimNoticeMail(context, topic.invoiceId, topic.notice);
  }
}

export function mailJobs(context: Context): Job[] {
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
