import { createListeners } from '@/src/lib/listeners';
import type { Notice, PushDevice } from './push-device';

const PERMISSIONS = { granted: 'granted', default: 'unasked', denied: 'blocked' } as const;

const taps = createListeners<[notice: Notice]>();
const onShow = new Set<Notification>();
let timers: ReturnType<typeof setTimeout>[] = [];
let isQuiet = () => false;

// Browsers on Android have the class, but its constructor throws.
const isSupported = () => 'Notification' in window && !navigator.userAgent.includes('Android');

async function show(notice: Notice) {
  if (!isSupported() || isQuiet() || Notification.permission !== 'granted') return;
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
  permission: async () => (isSupported() ? PERMISSIONS[Notification.permission] : 'unsupported'),

  async ask() {
    await Notification.requestPermission();
  },

  openSettings: null,
  show,
  remindsWhenClosed: false,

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
