import { Screen } from '@/components/layout';
import { Text } from '@/components/ui';

export function TrackerScreen() {
  return (
    <Screen>
      <Text variant="title" role="heading">
        Tracker
      </Text>
    </Screen>
  );
}
