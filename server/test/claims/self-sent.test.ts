import { toInstant } from '@detention/core';
import { describe, expect, it } from 'vitest';
import { pdfPages } from '../mail/inbox';
import { okBody } from '../support';
import { day, DAY_0, openOffice } from './office';

const office = openOffice();

describe('"I sent it myself"', () => {
  it('takes another date, is undone, and can then be made again', async () => {
    const { driver, id, send, mark } = await office.aCase({ pro: false });
    office.server.clock.set(day(7));
    okBody(await send({ selfSentAt: toInstant(day(7)) }));
    expect(await mark({ selfSentAt: toInstant(day(-30)) })).toMatchObject({
      status: 422,
      body: { field: 'selfSentAt' },
    });
    expect(okBody(await mark({ selfSentAt: toInstant(DAY_0) })).billedAt).toBe(toInstant(DAY_0));
    expect((await pdfPages((await driver.get(`/claims/${id}/invoice.pdf`)).bytes))[0]).toContain('Invoice date Jan 5');
    expect(okBody(await mark({ selfSentAt: null }))).toMatchObject({ status: 'withdrawn', billedAt: null });
    expect(okBody(await send({ selfSentAt: toInstant(day(6)) }))).toMatchObject({
      status: 'open',
      billedAt: toInstant(day(6)),
    });
  });

  it('gives way again to the emailed invoice when undone', async () => {
    const { send, mark, editStop } = await office.aSentCase();
    await editStop({ loadNo: '48214' });
    expect(okBody(await send({ selfSentAt: toInstant(DAY_0), corrected: true })).nextNoticeAt).toBeNull();
    expect(okBody(await mark({ selfSentAt: null }))).toMatchObject({
      selfSent: false,
      nextNoticeAt: toInstant(day(3)),
    });
  });

  it.each([
    ['denied', toInstant(DAY_0), 1],
    ['withdrawn', null, 2],
  ])('leaves a claim %s again when undone', async (status, billedAt, mails) => {
    const { send, mark, mail } = await office.aSentCase();
    okBody(await mark({ status }));
    await office.runOn(1);
    okBody(await send({ selfSentAt: toInstant(day(1)), corrected: true, status: 'open' }));
    expect(okBody(await mark({ selfSentAt: null }))).toMatchObject({ status, billedAt });
    await office.runOn(14);
    expect(mail()).toHaveLength(mails);
  });
});
