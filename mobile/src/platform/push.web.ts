import { createListeners } from '@/src/lib/listeners';
import type { Notice, PushDevice } from './push-device';

const PERMISSIONS = { granted: 'granted', default: 'unasked', denied: 'blocked' } as const;

const taps = createListeners<[notice: Notice]>();
const onShow = new Set<Notification>();
let timers: ReturnType<typeof setTimeout>[] = [];
let isQuiet = () => false;

async function show(notice: Notice) {
  if (isQuiet()) return;
  const notification = new Notification(notice.title, { body: notice.body, tag: notice.id });
  onShow.add(notification);
  notification.onclose = () => onShow.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    taps.emit(notice);
  };
}

/** A browser has no scheduler, so reminders come only while the page is open. */
export const pushDevice: PushDevice = {
  permission: async () => ('Notification' in window ? PERMISSIONS[Notification.permission] : 'unsupported'),

  async ask() {
    await Notification.requestPermission();
  },

  openSettings: null,
  show,

  async schedule(reminders) {
    timers.forEach(clearTimeout);
    timers = reminders.map((reminder) => setTimeout(() => void show(reminder), reminder.at - Date.now()));
  },

  async clear() {
    timers.forEach(clearTimeout);
    onShow.forEach((notification) => notification.close());
  },

  listen(onTap, quiet) {
    isQuiet = quiet;
    return taps.add(onTap);
  },
};
