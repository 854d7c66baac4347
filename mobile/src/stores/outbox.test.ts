import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';
import { ApiError } from '@/src/lib/api-error';
import { useToast } from '@/src/lib/toast';
import { forgetAccount } from '@/src/services/account';
import { aUser, fakeApi, fakeStorage, forgetMemory, signIn } from '@/testing';
import { defineJob, JOBS_PER_KIND, startOutbox } from './outbox';
import { useQueue } from './outbox-queue';
import { currentUserId, endSession } from './session';

let delivered;
let failure;
let stop;
const send = jest.fn(async (text) => {
  const error = await failure(text);
  if (error) throw error;
  delivered.push(`${currentUserId()}:${text}`);
  return text.length;
});
const onSent = jest.fn();
const onRefused = jest.fn();
const notes = defineJob({ kind: 'note', schema: z.string(), send, onSent, onRefused });
const others = defineJob({ kind: 'other', schema: z.string(), send, onRefused });

const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));
const serverAway = () => (failure = () => new ApiError(null));
const serverBack = () => (failure = () => undefined);

async function restartAs(user) {
  stop();
  await forgetMemory();
  serverBack();
  signIn(user);
  stop = startOutbox();
  await pass();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  delivered = [];
  serverBack();
  signIn();
  stop = startOutbox();
});
afterEach(() => {
  stop();
  jest.useRealTimers();
});

it('sends a job once, hands over the reply and leaves nothing behind', async () => {
  await notes.enqueue('abc');
  await pass(60_000);
  expect(delivered).toEqual(['user-1:abc']);
  expect(onSent.mock.calls).toEqual([[3, 'abc']]);
  expect(fakeStorage.items.size).toBe(0);
});

it('backs off, with jitter, to at most 20 seconds', async () => {
  await pass();
  const tries = [];
  failure = () => tries.push(Date.now()) && new ApiError(null);
  await notes.enqueue('a');
  await pass(300_000);
  const gaps = tries.slice(1).map((time, index) => time - tries[index]);
  const settled = gaps.slice(5);
  expect(gaps[0]).toBeLessThanOrEqual(1000);
  expect(Math.min(...settled)).toBeGreaterThanOrEqual(10_000);
  expect(Math.max(...settled)).toBeLessThanOrEqual(20_000);
  expect(new Set(settled).size).toBeGreaterThan(1);
});

it.each([
  ['reconnecting', fakeApi.setOnline],
  ['coming to the foreground', (value) => focusManager.setFocused(value)],
])('sends at once on %s', async (_, set) => {
  serverAway();
  set(false);
  await notes.enqueue('a');
  await pass(60_000);
  serverBack();
  set(true);
  await pass();
  expect(delivered).toEqual(['user-1:a']);
});

it('survives a restart, in order', async () => {
  serverAway();
  for (const text of ['c', 'a', 'b']) await notes.enqueue(text, text);
  const reversed = [...fakeStorage.items].reverse();
  fakeStorage.items.clear();
  reversed.forEach(([key, text]) => fakeStorage.items.set(key, text));
  await restartAs(aUser());
  expect(delivered).toEqual(['user-1:c', 'user-1:a', 'user-1:b']);
});

it('keeps jobs through a 401 for their own user, and hides them from another', async () => {
  failure = () => endSession({ expired: true }).then(() => new ApiError(401));
  await notes.enqueue('a');
  await pass();
  serverBack();
  signIn(aUser({ id: 'user-2' }));
  await pass(60_000);
  expect([delivered, notes.payloads()]).toEqual([[], []]);
  await restartAs(aUser({ id: 'user-2' }));
  expect(delivered).toEqual([]);
  signIn();
  await pass();
  expect(delivered).toEqual(['user-1:a']);
});

it('does not hand a late reply to the next user', async () => {
  failure = () => void signIn(aUser({ id: 'user-2' }));
  await notes.enqueue('a');
  await pass(60_000);
  expect(send).toHaveBeenCalledTimes(1);
  expect(onSent).not.toHaveBeenCalled();
});

it('carries on in memory when storage is full', async () => {
  fakeStorage.limitTo(0);
  serverAway();
  expect(await notes.enqueue('a')).toBe(false);
  await endSession({ expired: true });
  serverBack();
  signIn();
  await pass();
  expect(delivered).toEqual(['user-1:a']);
});

it('stores a job once there is room again', async () => {
  fakeStorage.limitTo(0);
  serverAway();
  await notes.enqueue('a');
  fakeStorage.limitTo(Infinity);
  await pass(2000);
  await restartAs(aUser());
  expect(delivered).toEqual(['user-1:a']);
});

it('hands a refusal to its kind and goes on', async () => {
  const refused = new ApiError(409, 'Submission window ended.');
  failure = (text) => text === 'late' && refused;
  await Promise.all([notes.enqueue('late'), notes.enqueue('b')]);
  await pass();
  expect(onRefused.mock.calls).toEqual([[refused, 'late']]);
  expect([delivered, notes.isPending()]).toEqual([['user-1:b'], false]);
});

it('lets others past a job that the server keeps failing on', async () => {
  failure = (text) => text === 'bad' && new ApiError(500);
  await Promise.all([notes.enqueue('bad'), notes.enqueue('b'), others.enqueue('c')]);
  await pass(1000);
  expect(delivered.sort()).toEqual(['user-1:b', 'user-1:c']);
  expect(notes.payloads()).toEqual(['bad']);
});

it('replaces a waiting job of the same key, and loses none queued in mid-send', async () => {
  failure = (text) => void (text === 'on' && (notes.enqueue('stale', 'k'), notes.enqueue('off', 'k')));
  await notes.enqueue('on', 'k');
  await pass();
  expect(delivered).toEqual(['user-1:on', 'user-1:off']);
});

it('tells a component whether a job is pending', async () => {
  const { result } = renderHook(() => [notes.usePending('k'), notes.usePending('else'), notes.usePayloads()]);
  serverAway();
  await act(() => notes.enqueue('a', 'k'));
  expect(result.current).toEqual([true, false, ['a']]);
  serverBack();
  await pass(2000);
  expect(result.current).toEqual([false, false, []]);
});

it('names its limit when a kind is full, and still takes other kinds', async () => {
  stop();
  const waiting = (_, place) => ({ userId: 'user-1', kind: 'note', key: `${place}`, place, payload: '' });
  useQueue.setState({ jobs: Array.from({ length: JOBS_PER_KIND - 1 }, waiting) });
  expect([await notes.enqueue('last'), await notes.enqueue('over'), await others.enqueue('a')]).toEqual([
    true,
    false,
    true,
  ]);
  expect(useToast.getState().message).toMatch(`${JOBS_PER_KIND}`);
});

it('leaves nothing of a deleted account', async () => {
  serverAway();
  await notes.enqueue('a');
  await forgetAccount('user-1');
  expect([fakeStorage.items.size, useQueue.getState().jobs]).toEqual([0, []]);
});
