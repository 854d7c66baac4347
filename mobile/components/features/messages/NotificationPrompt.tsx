import BellOff from 'lucide-react-native/icons/bell-off';
import { Banner } from '@/components/ui';
import { pushDevice } from '@/src/platform/push';
import { askPushPermission, usePushPermission } from '@/src/services/push-permission';

function offerFor(permission: 'unasked' | 'blocked' | 'unsupported') {
  if (permission === 'unsupported') {
    return { message: 'This browser cannot show notifications. Messages still reach your inbox.' };
  }
  if (permission === 'unasked') {
    return {
      message: 'Get notified of the daily four and before each live test.',
      action: { label: 'Enable', onPress: askPushPermission },
    };
  }
  return pushDevice.openSettings
    ? {
        message: 'Notifications are off. Messages still reach your inbox.',
        action: { label: 'Enable in settings', onPress: pushDevice.openSettings },
      }
    : {
        message:
          'Notifications are blocked. Enable them in this browser’s site settings. Messages still reach your inbox.',
      };
}

/** Shows nothing once notifications are allowed. */
export function NotificationPrompt() {
  const permission = usePushPermission();
  if (!permission || permission === 'granted') return null;
  return <Banner tone="warning" icon={BellOff} {...offerFor(permission)} />;
}
