import { Screen } from '@/components/layout';
import { Text } from '@/components/ui';

export function PracticeScreen() {
  return (
    <Screen>
      <Text variant="title" role="heading">
        Practice
      </Text>
    </Screen>
  );
}
