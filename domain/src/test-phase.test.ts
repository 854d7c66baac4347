import { describe, expect, it } from 'vitest';
import { parseIndianTime, toIso } from './india-time';
import { canStart, liveHeadline, nextLiveOpening, phaseOf } from './test-phase';

const at = (dayAndClock) => parseIndianTime(`2027-03-0${dayAndClock}`);
const liveOn = (day, fields = {}) => ({
  id: `day-${day}`,
  kind: 'LIVE',
  status: 'SCHEDULED',
  opensAt: toIso(at(`${day}T20:00`)),
  closesAt: toIso(at(`${day}T21:00`)),
  nextOpensAt: toIso(at(`${day}T20:00`)),
  running: null,
  attempts: [],
  ...fields,
});
const TAKEN = { status: 'PUBLISHED', attempts: [{ pending: false }] };

describe('a test fetched before it opened', () => {
  it.each([
    [at('1T20:00') - 1, 'upcoming', false],
    [at('1T20:00'), 'open', true],
    [at('1T21:00') - 1, 'open', true],
    [at('1T21:00'), 'missed', false],
  ])('at %i is %s', (now, phase, startable) => {
    expect(phaseOf(liveOn(1), now)).toBe(phase);
    expect(canStart(liveOn(1), now)).toBe(startable);
  });
});

it('allows a retake of any test but a live one', () => {
  const attempts = [{ pending: false }];
  expect(canStart(liveOn(1, { attempts }), at('1T20:30'))).toBe(false);
  expect(canStart(liveOn(1, { attempts, kind: 'TOPIC' }), at('1T20:30'))).toBe(true);
});

it('keeps to an announced opening until it has passed', () => {
  expect(nextLiveOpening(toIso(at('1T11:00')), at('1T10:00'))).toBe(at('1T11:00'));
  expect(nextLiveOpening(toIso(at('1T11:00')), at('1T11:00'))).toBe(at('1T20:00'));
  expect(nextLiveOpening(null, at('1T20:00'))).toBe(at('2T20:00'));
});

describe("Home's headline", () => {
  it('is absent without a live test', () => {
    expect(liveHeadline([], at('1T10:00'))).toBeNull();
  });

  it('counts down to tomorrow once tonight is missed, even before tomorrow is fetched', () => {
    expect(liveHeadline([liveOn(1)], at('1T21:00'))).toEqual({ phase: 'upcoming', opensAt: at('2T20:00') });
  });

  it('stays with a late starter, and with a pending result, after entry closes', () => {
    const phaseWith = (fields) => liveHeadline([liveOn(1, fields), liveOn(2)], at('1T21:20')).phase;
    expect(phaseWith({ running: { id: 'a' } })).toBe('running');
    expect(phaseWith({ attempts: [{ pending: true }] })).toBe('pending');
  });

  it('shows a result until Indian midnight', () => {
    const tests = [liveOn(1, TAKEN), liveOn(2)];
    expect(liveHeadline(tests, at('2T00:00') - 1)).toMatchObject({ phase: 'taken', test: { id: 'day-1' } });
    expect(liveHeadline(tests, at('2T00:00'))).toMatchObject({ phase: 'upcoming', test: { id: 'day-2' } });
  });

  it("drops a morning's result an hour before the evening's test", () => {
    const morning = liveOn(1, { ...TAKEN, opensAt: toIso(at('1T09:00')), closesAt: toIso(at('1T10:00')) });
    expect(liveHeadline([morning, liveOn(1)], at('1T19:00') - 1).phase).toBe('taken');
    expect(liveHeadline([morning, liveOn(1)], at('1T19:00')).phase).toBe('upcoming');
  });
});
