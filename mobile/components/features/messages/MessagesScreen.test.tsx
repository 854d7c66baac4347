import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { currentRoute, fakeApi, renderScreen } from '@/testing';
import { fakeInbox } from '@/testing/messages';
import { MessagesButton } from './MessagesButton';
import { MessagesScreen } from './MessagesScreen';
import { NotificationPrompt } from './NotificationPrompt';

const button = (name) => screen.findByRole('button', { name });

it('says "Nothing yet", then shows a message as it arrives', async () => {
  const inbox = fakeInbox();
  renderScreen(<MessagesScreen />);
  await screen.findByText('Nothing yet');
  inbox.deliver({ title: '<b>Half price</b>' });
  expect(await screen.findByText('<b>Half price</b>')).toBeOnTheScreen();
});

it.each([
  ['test:t1', { name: 'TestLobby', params: { testId: 't1' } }],
  ['topic:ratios', { name: 'PracticeTopic', params: { topicId: 'ratios' } }],
  ['result:a1', { name: 'Result', params: { attemptId: 'a1' } }],
  ['daily-four:2027-03-01', { name: 'DailyFour' }],
  ['unknown:1', { name: 'UnderTest' }],
])('marks a message to %s read, and opens its target', async (targetRef, route) => {
  const inbox = fakeInbox({ targetRef });
  renderScreen(<MessagesScreen />);
  fireEvent.press(await button(/^Unread. Title 1/));
  await waitFor(() => expect(inbox.items[0].read).toBe(true));
  expect(currentRoute()).toMatchObject(route);
});

it('marks all read offline, and leaves unread what came meanwhile', async () => {
  const inbox = fakeInbox({}, {});
  renderScreen(
    <>
      <MessagesButton />
      <MessagesScreen />
    </>,
  );
  await button('Messages, 2 unread');
  act(() => fakeApi.setOnline(false));
  fireEvent.press(await button('Mark all read'));
  await button('Messages');
  inbox.add({});
  act(() => fakeApi.setOnline(true));
  await button('Messages, 1 unread');
  expect(inbox.items.map(({ read }) => read)).toEqual([false, true, true]);
});

describe('the permission prompt', () => {
  it('asks, and goes once allowed', async () => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: true });
    renderScreen(<NotificationPrompt />);
    fireEvent.press(await button('Enable'));
    await waitFor(() => expect(screen.queryByRole('button')).toBeNull());
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it("opens the system's settings once refused", async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
    renderScreen(<NotificationPrompt />);
    fireEvent.press(await button('Enable in settings'));
    expect(openSettings).toHaveBeenCalled();
  });
});
