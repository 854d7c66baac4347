import { savePushToken } from '@mba/domain/api/messages';
import { getLiveToday } from '@mba/domain/api/tests';
import { DAY, HOUR, indianDate, indianDateTime, parseIndianTime, toIso } from '@mba/domain/india-time';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { App } from '@/app/App';
import { navigationRef, openLink } from '@/src/lib/navigation';
import { signOut } from '@/src/services/account';
import { inTurn } from '@/src/services/push-memory';
import { startSession } from '@/src/stores/session';
import { aUser, currentRoute, fakeApi, fakeSocket, forgetMemory, renderScreen } from '@/testing';
import { aLiveTest, indianIso } from '@/testing/exams';
import { fakeInbox } from '@/testing/messages';
import { MessagesButton } from './MessagesButton';
import { PushBridge } from './PushBridge';

const requests = () => Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);
const shown = () => requests().flatMap(({ trigger, content }) => (trigger.date ? [] : content.title));
const reminders = () => requests().filter(({ trigger }) => trigger.date);
const tapOn = (identifier, link) => ({
  notification: { request: { identifier, content: { data: { link } } } },
});
const permit = (granted, canAskAgain = false) =>
  Notifications.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain });
const settled = () => act(() => inTurn(async () => undefined).then(() => inTurn(async () => undefined)));

async function unreadBecomes(count) {
  await screen.findByLabelText(`Messages, ${count} unread`, { includeHiddenElements: true });
  await settled();
}

const open = (user = aUser()) =>
  renderScreen(
    <>
      <PushBridge />
      <MessagesButton />
    </>,
    { user },
  );

async function restart() {
  screen.unmount();
  await forgetMemory();
  Notifications.scheduleNotificationAsync.mockClear();
  open();
}

let inbox;
beforeEach(() => {
  jest.clearAllMocks();
  permit(true);
  inbox = fakeInbox({});
  fakeApi.on(savePushToken, { ok: true });
});

it('notifies of each arrival once, across a restart, under one token', async () => {
  open();
  await unreadBecomes(1);
  inbox.deliver({});
  await unreadBecomes(2);
  expect(shown()).toEqual(['Title 2']);
  inbox.add({});
  await restart();
  await unreadBecomes(3);
  expect(shown()).toEqual(['Title 3']);
  const [first, second] = fakeApi.calls(savePushToken).map(({ body }) => body.token);
  expect([first, second]).toEqual([expect.stringMatching(/^local:./), first]);
});

it('is silent for a type that is off, a read or stale message, and all but the last three', async () => {
  open(aUser({ notifications: { NEW_SET: false, EXAM_UPDATE: true, OFFER: true } }));
  await unreadBecomes(1);
  inbox.deliver({}, {}, {}, {}, { type: 'NEW_SET' }, { read: true }, { sentAt: toIso(Date.now() - DAY) });
  await unreadBecomes(7);
  expect(shown()).toEqual(['Title 3', 'Title 4', 'Title 5']);
  expect(reminders().filter(({ identifier }) => identifier.startsWith('daily-four'))).toEqual([]);
});

it('fills the inbox and raises nothing without permission', async () => {
  permit(false);
  open();
  await unreadBecomes(1);
  inbox.deliver({});
  await unreadBecomes(2);
  expect(requests()).toEqual([]);
});

it('holds arrivals, reminders and taps back during a test', async () => {
  open();
  await unreadBecomes(1);
  act(() => void openLink('attempts/a1'));
  inbox.deliver({});
  await unreadBecomes(2);
  const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
  const [[tap]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  act(() => tap(tapOn('live:t1', 'tests/t1')));
  expect(currentRoute().name).toBe('TestPlayer');
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: false, shouldPlaySound: false });
  expect(shown()).toEqual([]);
  act(() => navigationRef.goBack());
  await waitFor(() => expect(shown()).toEqual(['Title 2']));
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('opens the tap that launched the app, and marks its message read', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn('message:1', 'tests/t1'));
  await startSession({ token: 'kept', user: aUser() });
  await forgetMemory();
  render(<App />);
  await waitFor(() => expect(currentRoute()).toEqual({ name: 'TestLobby', params: { testId: 't1' } }));
  await waitFor(() => expect(inbox.items[0].read).toBe(true));
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('asks for permission once, on the way back from a first result', async () => {
  permit(false, true);
  for (const launch of [open, restart]) {
    await launch();
    await unreadBecomes(1);
    const [, home] = navigationRef.getRootState().routes;
    act(() => void openLink('attempts/a1/result'));
    await settled();
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(launch === open ? 0 : 1);
    act(() => navigationRef.reset({ routes: [home] }));
    await settled();
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  }
});

describe('reminders', () => {
  const MORNING = parseIndianTime('2027-03-01T07:00');
  const setClock = (time) => jest.spyOn(Date, 'now').mockReturnValue(time);
  afterEach(() => Date.now.mockRestore());
  beforeEach(() => setClock(MORNING));

  it('are absolute Indian times, which outlast the app but not a sign-out', async () => {
    open();
    await unreadBecomes(1);
    // The server's clock, as the app follows it, has moved on by a few real milliseconds.
    const times = reminders().map(
      ({ identifier, trigger }) => `${identifier} ${indianDateTime(trigger.date + 30_000)}`,
    );
    expect(times).toEqual(
      expect.arrayContaining(['daily-four:2027-03-07 2027-03-07T08:00', 'live:2027-03-01 2027-03-01T19:50']),
    );
    await restart();
    await unreadBecomes(1);
    expect(Notifications.dismissAllNotificationsAsync).not.toHaveBeenCalled();
    Notifications.cancelAllScheduledNotificationsAsync.mockClear();
    await act(signOut);
    await settled();
    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  it('follow a live test that is moved', async () => {
    const openAt = (time) =>
      fakeApi.on(getLiveToday, { items: [aLiveTest({ opensAt: indianIso(`2027-03-01T${time}`) })] });
    const times = () => reminders().map(({ trigger }) => indianDateTime(trigger.date + 30_000));
    openAt('18:00');
    open();
    await waitFor(() => expect(times()).toContain('2027-03-01T17:50'));
    openAt('19:00');
    act(() => fakeSocket.emit({ type: 'test.updated', testId: 'live' }));
    await waitFor(() => expect(times()).toContain('2027-03-01T18:50'), { timeout: 6000 });
  });

  it("stand for the daily four's first notice, but not for a new four", async () => {
    open();
    await unreadBecomes(1);
    setClock(MORNING + 2 * HOUR);
    const notice = {
      type: 'NEW_SET',
      targetRef: `daily-four:${indianDate(MORNING)}`,
      sentAt: toIso(MORNING + HOUR),
    };
    inbox.add(notice);
    await restart();
    await unreadBecomes(2);
    expect(shown()).toEqual([]);
    inbox.deliver(notice);
    await unreadBecomes(3);
    expect(shown()).toEqual(['Title 3']);
  });
});
