import Lock from 'lucide-react-native/icons/lock';
import { EmptyState } from '@/components/ui';
import { useAppNavigation } from '@/src/lib/navigation';

export function LockedQuestion() {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={Lock}
      tone="warning"
      title="Premium question"
      hint="A pass opens every premium question and test, with their solutions."
      action={{ label: 'See passes', onPress: () => navigation.navigate('Unlock') }}
    />
  );
}
