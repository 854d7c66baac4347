import { useEffect } from 'react';
import { navigationRef, openLink } from '@/src/lib/navigation';
import { pushDevice } from '@/src/platform/push';
import type { Notice } from '@/src/platform/push-device';
import { markRead } from '@/src/services/messages';
import { isTestOnScreen, localPush, sendPushToken } from '@/src/services/push';
import { inTurn } from '@/src/services/push-memory';
import { askPushPermissionOnce } from '@/src/services/push-permission';
import { onUserChange, useUser } from '@/src/stores/session';
import { useReminders } from './useReminders';

async function showIfAllowed(notice: Notice) {
  if ((await pushDevice.permission()) === 'granted') await pushDevice.show(notice);
}

function openTapped({ id, link }: Pick<Notice, 'id' | 'link'>) {
  if (isTestOnScreen()) return;
  const [kind, messageId] = id.split(':');
  if (kind === 'message' && messageId) markRead(messageId);
  openLink(link);
}

/** Asks on the way back from a result or the daily four, when the user knows what a reminder would be for. */
function askAfterFirstUse(userId: string) {
  let used = false;
  return navigationRef.addListener('state', () => {
    const name = navigationRef.getCurrentRoute()?.name;
    if (name === 'Result' || name === 'DailyFour') used = true;
    else if (used && navigationRef.getRootState()?.index === 0) {
      used = false;
      void askPushPermissionOnce(userId);
    }
  });
}

/** Mounted once while a user is signed in. */
export function PushBridge() {
  const userId = useUser().id;
  useReminders();
  useEffect(() => {
    const push = localPush(userId);
    void push.register().then(sendPushToken);
    const stops = [
      push.onReceive((notice) => void inTurn(() => showIfAllowed(notice))),
      pushDevice.listen(openTapped, isTestOnScreen),
      askAfterFirstUse(userId),
      // Not on unmounting: Android unmounts a closing app, whose reminders must stay.
      onUserChange(() => void inTurn(pushDevice.clear)),
    ];
    return () => stops.forEach((stop) => stop());
  }, [userId]);
  return null;
}
