import Bell from 'lucide-react-native/icons/bell';
import { IconButton } from '@/components/ui';
import { useAppNavigation } from '@/src/lib/navigation';
import { useUnreadCount } from './useUnreadCount';

export function MessagesButton() {
  const navigation = useAppNavigation();
  const unread = useUnreadCount();
  return (
    <IconButton
      icon={Bell}
      label={unread > 0 ? `Messages, ${unread} unread` : 'Messages'}
      count={unread}
      onPress={() => navigation.navigate('Tabs', { screen: 'Messages' })}
    />
  );
}
