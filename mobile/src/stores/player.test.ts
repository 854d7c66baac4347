import { saveAnswers, submitAttempt } from '@mba/domain/api/attempts';
import { HOUR, MINUTE, SECOND } from '@mba/domain/india-time';
import { choicesOf } from '@mba/domain/sheet';
import { phaseOf, positionOf, secondsLeft } from '@mba/domain/sitting';
import fc from 'fast-check';
import { files } from '@/src/platform/files';
import { openAttempt, startTest } from '@/src/services/attempts';
import { aUser, fakeApi, fakeStorage, forgetMemory, refusal, signIn } from '@/testing';
import { ATTEMPT_ID } from '@/testing/exams';
import { fakeHall } from '@/testing/fake-hall';
import { startOutbox } from './outbox';
import { myAttempt, mySittings, usePlayer } from './player';
import { actionsFor } from './player-actions';
import { keepSittings } from './player-keeper';
import { endSession } from './session';

const USER = aUser();
const SECTIONS = ['VERBAL', 'DILR', 'QUANT'].map((section) => ({ section, count: 2 }));
const CAT = { sections: SECTIONS, durationMin: 120, sectionTimesMin: [40, 40, 40] };
const player = actionsFor(ATTEMPT_ID);
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const sitting = () => myAttempt(ATTEMPT_ID).sitting;
const given = (choices) => choices.filter((choice) => choice !== null);
let stops = [];
const halt = () => stops.splice(0).forEach((stop) => stop());

async function launch(user = USER) {
  signIn(user);
  stops = [startOutbox(), keepSittings()];
  await pass();
  if (myAttempt(ATTEMPT_ID) && (await openAttempt(user.id, ATTEMPT_ID))) stops.push(player.watch());
}

async function begin(fields, carry) {
  const hall = fakeHall(fields, carry);
  signIn(USER);
  await startTest(USER.id, hall.testId);
  await launch();
  return hall;
}

/** The memory goes first, so that nothing is saved on the way out. */
async function kill() {
  await pass();
  await forgetMemory();
  halt();
}

async function restart(closedMs = 0) {
  await kill();
  await pass(closedMs);
  await launch();
}

function setPhoneClock(byMs) {
  jest.setSystemTime(Date.now() + byMs);
  fakeApi.setClockAhead(-byMs);
}

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(async () => {
  await kill();
  jest.useRealTimers();
});

test('answer five, clear one, restart offline: four remain, on the same question', async () => {
  const hall = await begin();
  fakeApi.setOnline(false);
  for (const position of [0, 1, 2, 3, 4]) player.choose(position, position % 4);
  player.choose(1, null);
  player.goTo(4);
  await restart();
  expect(given(choicesOf(sitting().sheet))).toEqual([0, 2, 3, 0]);
  expect(positionOf(sitting())).toBe(4);
  fakeApi.setOnline(true);
  await pass();
  expect(given(hall.choices())).toEqual([0, 2, 3, 0]);
});

test('quit at minute 35 and reopen at 45, offline: the second section has 35:00, and the first is locked', async () => {
  await begin(CAT);
  fakeApi.setOnline(false);
  await pass(35 * MINUTE);
  await restart(10 * MINUTE);
  player.choose(0, 1);
  expect([sitting().sectionIndex, secondsLeft(sitting())]).toEqual([1, 35 * 60]);
  expect(given(choicesOf(sitting().sheet))).toEqual([]);
});

test('an answer in the last second counts, and none after a restart past the end', async () => {
  const hall = await begin({ durationMin: 1 });
  fakeApi.setOnline(false);
  await pass(59_500);
  player.choose(0, 2);
  await restart(MINUTE);
  player.choose(1, 2);
  fakeApi.setOnline(true);
  await pass(SECOND);
  expect([hall.isSubmitted(), given(hall.choices())]).toEqual([true, [2]]);
});

test.each([HOUR, -HOUR])(
  'the phone’s clock moves by %i ms, which neither ends the test nor adds to it',
  async (byMs) => {
    const hall = await begin();
    setPhoneClock(byMs);
    await pass(10 * SECOND);
    expect([phaseOf(sitting()), secondsLeft(sitting()), hall.isSubmitted()]).toEqual(['open', 1190, false]);
  },
);

test('a submission stays locked across a restart, and is sent on reconnecting', async () => {
  const hall = await begin();
  fakeApi.setOnline(false);
  player.choose(0, 1);
  player.submit();
  await restart();
  player.choose(1, 1);
  fakeApi.setOnline(true);
  await pass();
  expect([hall.isSubmitted(), given(hall.choices()), mySittings()]).toEqual([true, [1], []]);
});

test('with storage full, the test runs from memory and is stored once there is room', async () => {
  fakeStorage.limitTo(0);
  jest.spyOn(files, 'write').mockRejectedValueOnce(new Error('No space left on device.'));
  const hall = await begin();
  player.choose(0, 3);
  await pass(5 * SECOND);
  expect([myAttempt(ATTEMPT_ID).stored, given(hall.choices())]).toEqual([false, [3]]);
  fakeApi.setOnline(false);
  player.choose(1, 2);
  player.submit();
  await pass(5 * SECOND);
  fakeStorage.limitTo(Infinity);
  await pass(30 * SECOND);
  await restart();
  expect(given(choicesOf(sitting().sheet))).toEqual([3, 2]);
  fakeApi.setOnline(true);
  await pass();
  expect([hall.isSubmitted(), given(hall.choices())]).toEqual([true, [3, 2]]);
});

test.each([false, true])(
  'another user neither sees nor sends the work (submitted: %s)',
  async (submitted) => {
    const hall = await begin();
    fakeApi.setOnline(false);
    player.choose(0, 1);
    if (submitted) player.submit();
    await endSession({ expired: true });
    halt();
    fakeApi.setOnline(true);
    await launch(aUser({ id: 'user-2' }));
    player.choose(1, 1);
    await pass(MINUTE);
    expect([mySittings(), given(hall.choices())]).toEqual([[], []]);
    await restart();
    expect([hall.isSubmitted(), given(hall.choices())]).toEqual([submitted, [1]]);
    const tokens = [saveAnswers, submitAttempt].flatMap(fakeApi.calls).map(({ token }) => token);
    expect(new Set(tokens)).toEqual(new Set(['token-user-1']));
  },
);

test.each([400, 403, 413])(
  'a %i, which does not say that the attempt is over, drops no answer',
  async (status) => {
    let broken = false;
    const hall = await begin({}, (deliver) => (broken ? refusal(status, 'Not now.') : deliver()));
    broken = true;
    player.choose(0, 1);
    await pass(10 * SECOND);
    player.choose(1, 2);
    player.submit();
    await pass(10 * SECOND);
    broken = false;
    await pass(30 * SECOND);
    expect([hall.isSubmitted(), given(hall.choices())]).toEqual([true, [1, 2]]);
  },
);

const FATES = ['delivered', 'dropped', 'replyLost', 'repeated', 'late', 'slowReply'];
const after = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** Gives each request the next of `fates`. A late or repeated one arrives after others have overtaken it. */
const unreliable = (fates) => async (deliver) => {
  const [fate, delayMs] = fates.shift() ?? ['delivered'];
  if (fate === 'late' || fate === 'repeated') setTimeout(deliver, delayMs);
  const reply = fate === 'dropped' || fate === 'late' ? undefined : deliver();
  if (fate === 'slowReply') await after(delayMs / 2);
  if (!reply || fate === 'replyLost') throw new Error('Network Error');
  return reply;
};

test('whatever happens to requests and however often the app restarts, the last answers given in time are scored', async () => {
  const choice = fc.tuple(fc.constant('choose'), fc.nat(5), fc.constantFrom(0, 1, 2, 3, null));
  const step = fc.oneof(
    { arbitrary: choice, weight: 12 },
    { arbitrary: fc.tuple(fc.constantFrom('wait', 'wait', 'restart'), fc.nat(30 * SECOND)), weight: 10 },
    { arbitrary: fc.tuple(fc.constant('online'), fc.boolean()), weight: 2 },
  );
  const steps = fc.array(step, { minLength: 15, maxLength: 40 });
  const fates = fc.array(fc.tuple(fc.constantFrom(...FATES), fc.nat(25 * SECOND)), {
    minLength: 8,
    maxLength: 12,
  });

  async function run(steps, fates, locked, submitsEarly) {
    await kill();
    jest.clearAllTimers();
    fakeStorage.reset();
    fakeApi.reset();
    const paper = { sections: SECTIONS, durationMin: 3, sectionTimesMin: locked ? [1, 1, 1] : null };
    const hall = await begin(paper, unreliable([...fates]));
    const expected = Array(6).fill(null);
    for (const [action, value, index] of steps) {
      if (hall.elapsed() > 3.1 * MINUTE) break;
      if (action === 'wait') await pass(value);
      if (action === 'restart') await restart(value);
      if (action === 'online') fakeApi.setOnline(value);
      if (action !== 'choose') continue;
      const minute = Math.floor(hall.elapsed() / MINUTE);
      if (locked ? minute === Math.floor(value / 2) : minute < 3) expected[value] = index;
      player.choose(value, index);
    }
    if (submitsEarly) player.submit();
    fakeApi.setOnline(true);
    await pass(8 * MINUTE - hall.elapsed());
    expect([hall.isSubmitted(), hall.choices()]).toEqual([true, expected]);
    expect(usePlayer.getState().attempts).toEqual({});
  }

  await fc.assert(fc.asyncProperty(steps, fates, fc.boolean(), fc.boolean(), run), {
    seed: 20270301,
    numRuns: 25,
  });
});
