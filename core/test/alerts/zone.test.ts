import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { alertSubject, promptFor, sideOfFix, watchZone, zoneOf, type Side, type Zone } from '../../src';
import { aDetail, aFacility, chicago, JOLIET } from '../builders';

const NOW = Date.parse(chicago('07:52'));
const planned = zoneOf(aDetail({}), Infinity)!;
const onSite = { ...planned, hasArrived: true };
const north = (meters: number) => ({ ...JOLIET, lat: JOLIET.lat + meters / 111_320 });

/** Plays reports and fresh registrations, and gives the title of what each one prompts. */
function play(zone: Zone, events: (Side | 'register')[]) {
  let watch = watchZone(null, zone);
  return events.map((event) => {
    const prompt = event === 'register' ? null : promptFor(watch, event, NOW);
    watch = event === 'register' ? watchZone(watch, zone) : { ...watch, side: event };
    return prompt?.title ?? null;
  });
}

describe('the zone', () => {
  it('needs an active stop with an exact pin', () => {
    expect(planned).toMatchObject({ ...JOLIET, hasArrived: false, untilMs: null, timeZone: 'America/Chicago' });
    expect(zoneOf(aDetail({ arrived: '08:00' }), NOW)).toMatchObject({ hasArrived: true, untilMs: NOW });
    expect(zoneOf(aDetail(), Infinity)).toBeNull();
    expect(zoneOf({ ...aDetail({}), facility: aFacility({ pinApproximate: true }) }, Infinity)).toBeNull();
  });

  it('says when the truck came in, and leads to that stop', () => {
    const prompt = promptFor({ zone: planned, side: 'outside' }, 'inside', NOW)!;
    expect(prompt.body).toBe('You reached Joliet Cold Storage at 7:52 AM CST. Tap Arrived to log it.');
    expect(alertSubject(prompt.id)).toEqual({ kind: 'logArrived', stopId: planned.stopId });
  });

  it('prompts exactly once for each crossing that calls for a stamp', () => {
    const event = fc.constantFrom<Side | 'register'>('inside', 'outside', 'register');
    fc.assert(
      fc.property(fc.array(event, { maxLength: 30 }), (events) => {
        const path = events.map((each) => ({ inside: 'i', outside: 'o', register: '' })[each]).join('');
        const times = (step: string) => path.split(step).length - 1;
        expect(play(planned, events).filter(Boolean)).toEqual(Array(times('oi')).fill('Log Arrived?'));
        expect(play(onSite, events).filter(Boolean)).toEqual(Array(times('io')).fill('Log Departed?'));
      }),
    );
  });

  it('keeps the side through Arrived, and forgets it when the pin or the stop changes', () => {
    const watch = { zone: planned, side: 'inside' as const };
    expect(watchZone(watch, onSite).side).toBe('inside');
    expect(watchZone(watch, { ...planned, ...north(900) }).side).toBeNull();
    expect(watchZone(watch, { ...planned, stopId: 'another' }).side).toBeNull();
  });

  it('is silent from the moment that the plan ends', () => {
    expect(play({ ...planned, untilMs: NOW + 1 }, ['outside', 'inside'])).toEqual([null, 'Log Arrived?']);
    expect(play({ ...planned, untilMs: NOW }, ['outside', 'inside'])).toEqual([null, null]);
  });

  it.each([
    [212, 10, 'inside'],
    [215, 10, null],
    [245, 10, 'outside'],
    [400, 300, null],
    [0, 2_000, null],
    [5_000, 2_000, 'outside'],
  ])('takes a fix %i m out, good to %i m, as %s', (meters, accuracyM, side) => {
    expect(sideOfFix(JOLIET, north(meters), accuracyM)).toBe(side);
  });
});
