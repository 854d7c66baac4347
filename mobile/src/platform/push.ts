import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import type { Notice, PushDevice } from './push-device';

const channelId = 'messages';

// Android shows neither its prompt nor a notification until a channel exists. Elsewhere this does nothing.
const ensureChannel = () =>
  Notifications.setNotificationChannelAsync(channelId, {
    name: 'Messages and reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });

const submit = ({ id, title, body, link }: Notice, trigger: Notifications.NotificationTriggerInput) =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { link } },
    trigger,
  });

export const pushDevice: PushDevice = {
  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'unasked' : 'blocked';
  },

  async ask() {
    await ensureChannel();
    await Notifications.requestPermissionsAsync();
  },

  openSettings: () => Linking.openSettings(),

  async show(notice) {
    await ensureChannel();
    await submit(notice, { channelId });
  },

  remindsWhenClosed: true,

  async schedule(reminders) {
    await ensureChannel();
    await Notifications.cancelAllScheduledNotificationsAsync();
    // Absolute dates, since a daily trigger would follow the phone's time zone and not India's.
    const type = Notifications.SchedulableTriggerInputTypes.DATE;
    for (const reminder of reminders) await submit(reminder, { type, date: reminder.at, channelId });
  },

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  listen(onTap, isQuiet) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: !isQuiet(),
        shouldShowList: !isQuiet(),
        shouldPlaySound: !isQuiet(),
        shouldSetBadge: false,
      }),
    });
    function take(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      // Otherwise the same tap would be heard again at the next sign-in.
      Notifications.clearLastNotificationResponse();
      const { identifier, content } = response.notification.request;
      if (typeof content.data?.link === 'string') onTap({ id: identifier, link: content.data.link });
    }
    take(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(take);
    return () => subscription.remove();
  },
};
