import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CLEARED, press } from './calculator';
import { anchorClock, restartClock } from './exam-clock';
import { HOUR, MINUTE, toIso } from './india-time';
import { paletteStateOf } from './palette';
import { answersOf, blankSheet, choicesOf, mergeSheet, sheetLayout, stampsOf } from './sheet';
import {
  beginSitting,
  choose,
  goTo,
  hasSurelyExpired,
  passTime,
  phaseOf,
  secondsLeft,
  storedSitting,
  toggleMark,
} from './sitting';
import { takeReply, unsentChanges, wholeSheet } from './sitting-sync';

const SECTIONS = ['VERBAL', 'DILR', 'QUANT'];
/** The phone's clock is five minutes slow. */
const at = (monotonic, wall = monotonic) => ({ monotonic, wall: wall - 5 * MINUTE });
const begin = (sectionTimesMin = null) =>
  beginSitting(
    {
      id: 'a',
      startedAt: toIso(0),
      serverTime: toIso(0),
      test: {
        id: 't',
        title: 'Mock',
        exam: 'CAT',
        durationMin: 120,
        sectionTimesMin,
        sections: SECTIONS.map((section) => ({ section, count: 2 })),
      },
      questions: SECTIONS.flatMap((section) => [1, 2].map((number) => ({ id: section + number, section }))),
    },
    at(0),
  );
function reopen(sitting, device) {
  const stored = storedSitting.parse(JSON.parse(JSON.stringify(sitting)));
  return passTime({ ...stored, clock: restartClock(stored.clock, device) }, device, false);
}

test('setting the clock back gains no time, even before a sleep', () => {
  const back = passTime(begin(), at(MINUTE, MINUTE - HOUR), true);
  expect(secondsLeft(back)).toBe(119 * 60);
  expect(secondsLeft(passTime(back, at(MINUTE, 11 * MINUTE - HOUR), true))).toBe(109 * 60);
});

test('a clock set forward locks the player until the server lifts the lock', () => {
  const device = at(61 * MINUTE, 121 * MINUTE);
  const locked = passTime(begin(), device, true);
  expect([phaseOf(locked), hasSurelyExpired(locked)]).toEqual(['timeUp', false]);
  expect(secondsLeft({ ...locked, clock: anchorClock(locked.clock, 61 * MINUTE, device) })).toBe(59 * 60);
});

test('quit at minute 35 and reopen at 45: the second section, 35:00 left, the first locked', () => {
  const sitting = reopen(passTime(begin([40, 40, 40]), at(35 * MINUTE), true), at(0, 45 * MINUTE));
  expect([sitting.sectionIndex, secondsLeft(sitting)]).toEqual([1, 35 * 60]);
  expect(choose(sitting, 0, 1)).toBe(sitting);
  expect(goTo(sitting, 4)).toBe(sitting);
});

test('the last millisecond counts; after it a restart with the clock set back does not unlock', () => {
  const last = choose(passTime(begin(), at(2 * HOUR - 1), true), 0, 2);
  const layout = sheetLayout(last.questions, last.test);
  expect(choicesOf(mergeSheet(blankSheet(6), wholeSheet(last), layout, 2 * HOUR + MINUTE))[0]).toBe(2);
  const later = reopen(reopen(last, at(0, 3 * HOUR)), at(0, HOUR));
  expect(choose(later, 0, 1)).toBe(later);
});

test('a save carries only what the server lacks', () => {
  const first = choose(begin(), 0, 1);
  const saved = takeReply(first, wholeSheet(first), unsentChanges(first));
  expect(unsentChanges(choose(saved, 1, 3)).answers).toEqual({ VERBAL2: 3 });
});

test('the palette has five states', () => {
  const sitting = toggleMark(toggleMark(choose(choose(goTo(begin(), 0), 1, 0), 2, 0), 2), 3);
  expect(sitting.sheet.entries.slice(0, 5).map(paletteStateOf)).toEqual([
    'notAnswered',
    'answered',
    'answeredAndMarked',
    'marked',
    'notVisited',
  ]);
});

test.each([
  ['2 + 3 × 4 =', '20'],
  ['. 1 + . 2 =', '0.3'],
  ['1 ÷ 0 =', 'Error'],
  ['7 + 9 √ =', '10'],
  ['8 + × 2 =', '16'],
  ['5 M+ C 2 × MR =', '10'],
])('the calculator makes %s %s', (keys, shown) => {
  expect(keys.split(' ').reduce(press, CLEARED).display).toBe(shown);
});

test('dropped, repeated and reordered requests and restarts leave the last answers given in time', () => {
  const step = fc.record({
    kind: fc.constantFrom('choose', 'choose', 'send', 'deliver', 'reply', 'restart'),
    pick: fc.nat(),
    choice: fc.constantFrom(null, 0, 1, 2, 3),
    gap: fc.constantFrom(0, 1, 1000, 12 * MINUTE),
  });
  const property = fc.property(fc.array(step, { maxLength: 80, size: 'max' }), (steps) => {
    let sitting = begin([40, 40, 40]);
    const layout = sheetLayout(sitting.questions, sitting.test);
    let [server, now, booted] = [blankSheet(6), 0, 0];
    const [expected, requests, replies] = [Array(6).fill(null), [], []];
    for (const { kind, pick, choice, gap } of steps) {
      now = Math.min(now + gap, 124 * MINUTE);
      sitting = passTime(sitting, at(now - booted, now), true);
      const [position, sent, reply] = [
        pick % 6,
        requests[pick % requests.length],
        replies[pick % replies.length],
      ];
      if (kind === 'choose') sitting = choose(sitting, position, choice);
      if (kind === 'choose' && Math.floor(now / (40 * MINUTE)) === position >> 1) expected[position] = choice;
      if (kind === 'send') requests.push(unsentChanges(sitting));
      if (kind === 'deliver' && sent) {
        server = mergeSheet(server, sent, layout, now);
        replies.push([{ ...answersOf(server, layout), ...stampsOf(server, layout) }, sent]);
      }
      if (kind === 'reply' && reply) sitting = takeReply(sitting, ...reply);
      if (kind === 'restart') sitting = reopen(sitting, at(0, (booted = now)));
    }
    expect(choicesOf(mergeSheet(server, unsentChanges(sitting), layout, now))).toEqual(expected);
    expect(choicesOf(mergeSheet(server, wholeSheet(sitting), layout, now))).toEqual(expected);
  });
  fc.assert(property, { seed: 3, numRuns: 300 });
});
