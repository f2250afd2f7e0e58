import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  admitStamp,
  canTap,
  describePosition,
  editedStamp,
  FIRST_VERSIONS,
  isFarFromPin,
  locationIssueSchema,
  nextTapKind,
  revise,
  facilityPin,
  stampKindSchema,
  standingStamps,
  stopState,
  timeOfTap,
  toInstant,
} from '../src';
import { aDetail, aFacility, aStamp, chicago, JOLIET } from './builders';

const time = { nowMs: Date.parse(chicago('14:00')) };
const applied = (stamps, { changed = [] }) => [
  ...new Map([...stamps, ...changed].map((stamp) => [stamp.id, stamp])).values(),
];
const edit = (stamps, kind, at, nowMs = time.nowMs) =>
  admitStamp(stamps, editedStamp(standingStamps(stamps)[kind], chicago(at), stamps, nowMs), time);

describe('buttons', () => {
  test('come in order, and the state follows', () => {
    const steps = [
      {},
      { arrived: '08:00' },
      { arrived: '08:00', dockIn: '09:00' },
      { arrived: '08:00', completed: '09:00' },
      undefined,
    ];
    expect(
      steps
        .map((times) => aDetail(times))
        .map((detail) => [stopState(detail.stop, detail.stamps), nextTapKind(detail)]),
    ).toEqual([
      ['planned', 'arrived'],
      ['arrived', 'dockIn'],
      ['docked', 'completed'],
      ['completed', 'departed'],
      ['departed', null],
    ]);
  });

  test('pass over skipped stamps, and stop for a cancelled stop', () => {
    expect(nextTapKind(aDetail({ arrived: '08:00' }, { skipped: ['dockIn', 'completed'] }))).toBe('departed');
    expect(nextTapKind(aDetail({ arrived: '08:00' }, { state: 'cancelled' }))).toBeNull();
  });

  test('allow one check-in, between Arrived and Departed', () => {
    const stages = [{}, { arrived: '08:00' }, { arrived: '08:00', checkin: '08:05' }, undefined];
    expect(stages.map((times) => canTap(aDetail(times), 'checkin'))).toEqual([false, true, false, false]);
  });

  test('never go back in time with the clock', () => {
    const { stamps } = aDetail({ arrived: '08:00', checkin: '09:00' });
    expect(timeOfTap('departed', Date.parse(chicago('07:00')), stamps)).toEqual({
      at: chicago('09:00'),
      backwardsClockAt: chicago('07:00'),
    });
  });
});

describe('edits', () => {
  test('keep the first time however many follow', () => {
    const { stamps } = aDetail();
    const once = applied(stamps, edit(stamps, 'departed', '13:10'));
    const { stamp } = edit(once, 'departed', '13:20', time.nowMs + 1);
    expect(stamp).toMatchObject({ at: chicago('13:20'), originalAt: chicago('13:00') });
    expect(stamp.edits.map(({ at }) => at)).toEqual([chicago('13:10'), chicago('13:20')]);
  });

  test('are refused out of order and in the future', () => {
    const { stamps } = aDetail();
    expect(edit(stamps, 'departed', '12:44').problem.message).toBe(
      "Departed can't be before Completed. Stamps must stay in order.",
    );
    expect(edit(stamps, 'arrived', '10:42').problem.message).toMatch("Arrived can't be after Dock In");
    expect(edit(stamps, 'departed', '14:01').problem.code).toBe('stamp_in_future');
  });

  test("may share a neighbour's minute", () => {
    const { stamps } = aDetail({ arrived: '08:00', completed: '12:45:30', departed: '13:00' });
    expect(edit(stamps, 'departed', '12:45').stamp.at).toBe(chicago('12:45:30'));
  });

  test("can't move the position or forge the first time", () => {
    const { stamps } = aDetail();
    const { stamp } = admitStamp(
      stamps,
      { ...revise(stamps[3], { at: chicago('13:30') }, time.nowMs), originalAt: chicago('13:29'), lat: 0, lng: 0 },
      time,
    );
    expect(stamp).toMatchObject({ at: chicago('13:30'), originalAt: chicago('13:00'), ...JOLIET });
  });

  test.each([{}, FIRST_VERSIONS])('are not undone by a replay of the tap with versions %o', (versions) => {
    const stamps = aDetail().stamps.map((stamp) => ({ ...stamp, versions }));
    const edited = applied(stamps, edit(stamps, 'departed', '13:10'));
    expect(admitStamp(edited, stamps[3], time).changed).toEqual([]);
  });

  test('from two phones both stay in the history, and the later stands', () => {
    const { stamps } = aDetail();
    const [early, late] = ['13:10', '13:20'].map((at, index) =>
      editedStamp(stamps[3], chicago(at), stamps, time.nowMs + index),
    );
    const { stamp } = admitStamp(applied(stamps, admitStamp(stamps, late, time)), early, time);
    expect([stamp.at, stamp.edits.length]).toEqual([chicago('13:20'), 2]);
  });
});

describe('two phones', () => {
  test('the first stamp stands until the driver chooses the other', () => {
    const { stop, stamps } = aDetail({ arrived: '08:00' });
    const second = admitStamp(stamps, aStamp(stop.id, 'arrived', chicago('07:50')), time);
    const both = applied(stamps, second);
    expect(standingStamps(both).arrived.at).toBe(chicago('08:00'));
    const chosen = applied(both, admitStamp(both, revise(second.stamp, { setAside: false }, time.nowMs), time));
    expect(chosen.map(({ at, setAside }) => [at, setAside])).toEqual([
      [chicago('08:00'), true],
      [chicago('07:50'), false],
    ]);
  });

  test("a phone's stamp that clashes is kept, and anyone else's refused", () => {
    const { stop, stamps } = aDetail({ arrived: '08:00' });
    const early = aStamp(stop.id, 'dockIn', chicago('07:00'));
    expect(admitStamp(stamps, early, time).problem.code).toBe('stamp_order');
    expect(admitStamp(stamps, { ...early, deviceId: randomUUID() }, time).stamp.setAside).toBe(true);
  });
});

test('no run of taps, edits, choices and replays breaks the order or loses a first time', () => {
  const step = fc.record({
    action: fc.constantFrom('tap', 'edit', 'choose', 'replay'),
    kind: fc.constantFrom(...stampKindSchema.options),
    pick: fc.nat(),
    at: fc.integer({ min: -1200, max: 60 }).map((seconds) => toInstant(time.nowMs + seconds * 1000)),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 30, size: 'max' }), (steps) => {
      const [stopId, deviceId] = [randomUUID(), randomUUID()];
      const writes = [];
      let stamps = [];
      for (const [index, { action, kind, pick, at }] of steps.entries()) {
        const target = stamps[pick % stamps.length];
        const make = {
          tap: () => aStamp(stopId, kind, at, { deviceId, versions: FIRST_VERSIONS }),
          edit: () => editedStamp(target, at, stamps, time.nowMs + index),
          choose: () => revise(target, { setAside: false }, time.nowMs + index),
          replay: () => writes[pick % writes.length],
        };
        const write = make[target ? action : 'tap']();
        const admission = admitStamp(stamps, write, time);
        if (target && action === 'replay') expect(admission.changed).toEqual([]);
        if (!admission.problem) writes.push(write);
        stamps = applied(stamps, admission);

        const standing = standingStamps(stamps);
        for (const chain of [
          ['arrived', 'dockIn', 'completed', 'departed'],
          ['arrived', 'checkin', 'departed'],
        ]) {
          const times = chain.flatMap((each) => standing[each]?.at ?? []);
          expect(times).toEqual([...times].sort());
        }
        expect(stamps.filter(({ setAside }) => !setAside)).toHaveLength(Object.keys(standing).length);
      }
      for (const stamp of stamps)
        expect(stamp.originalAt ?? stamp.at).toBe(writes.find(({ id }) => id === stamp.id).at);
    }),
  );
});

describe('positions', () => {
  test('1,000 m is near and 1,001 m is far', () => {
    expect([null, 1000, 1001].map(isFarFromPin)).toEqual([false, false, true]);
  });

  test('an approximate pin is not measured from', () => {
    expect(facilityPin({ facility: aFacility({ pinApproximate: true }), ownPin: null })).toBeNull();
  });

  test('each kind of trouble has its own words', () => {
    const words = [null, ...locationIssueSchema.options].map((locationIssue) =>
      describePosition(
        aStamp(randomUUID(), 'arrived', chicago('08:00'), { lat: null, lng: null, accuracyM: null, locationIssue }),
        JOLIET,
      ),
    );
    expect(new Set(words).size).toBe(7);
  });

  test('are given in feet and miles', () => {
    const at = (lat) => describePosition(aStamp(randomUUID(), 'arrived', chicago('08:00'), { lat }), JOLIET);
    expect([at(JOLIET.lat + 0.0004), at(JOLIET.lat + 0.027)]).toEqual([
      '148 ft from the pin · GPS ±26 ft',
      '1.9 mi from the pin · GPS ±26 ft',
    ]);
  });
});
