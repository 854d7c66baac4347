import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { EmptyState } from '@/components/ui';
import { goHome, useAppNavigation } from '@/src/lib/navigation';

export function PostGone() {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={MessageCircleOff}
      tone="neutral"
      title="This post is not available"
      hint="It was deleted or hidden, or you have blocked its author."
      action={{ label: 'Back to the wall', onPress: () => goHome(navigation, 'Wall') }}
    />
  );
}
