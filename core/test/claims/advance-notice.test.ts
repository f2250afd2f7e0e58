import { describe, expect, it } from 'vitest';
import { advanceNoticeLetter, type Problem } from '../../src';
import { aDetail, aUser, chicago } from '../builders';
import { DAY_0 } from './a-claim';

describe('the advance notice', () => {
  const waiting = aDetail({ arrived: '07:40' });

  it('says when free time ends, or that it has, and at what rate', () => {
    const opening = (time: string) => JSON.stringify(advanceNoticeLetter(waiting, aUser(), Date.parse(chicago(time))));
    expect(opening('09:30')).toContain('Free time ends Jan 5, 2027, 10:00 AM CST');
    expect(opening('10:30')).toContain('Free time ended Jan 5, 2027, 10:00 AM CST');
    expect(opening('09:30')).toContain('$75.00 an hour');
  });

  it('needs Arrived and confirmed terms', () => {
    const stops = [waiting, aDetail({}), aDetail({ arrived: '08:00' }, { termsConfirmed: false })];
    expect(stops.map((stop) => (advanceNoticeLetter(stop, aUser(), DAY_0) as Problem).code)).toEqual([
      undefined,
      'not_arrived',
      'terms_unconfirmed',
    ]);
  });
});
