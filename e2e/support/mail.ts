import { startInbox, type Inbox } from '../../server/test/mail/inbox';
import { test as base } from './index';

/** A server that really sends mail, to `inbox`. */
export const test = base.extend<{ inbox: Inbox }>({
  inbox: async ({ browserName: _ }, provide) => {
    const inbox = await startInbox();
    await provide(inbox);
    await inbox.close();
  },
  settings: ({ inbox }, provide) => provide({ SMTP_URL: inbox.url }),
});
