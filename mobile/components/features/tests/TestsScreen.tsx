import { Screen } from '@/components/layout';
import { Text } from '@/components/ui';

export function TestsScreen() {
  return (
    <Screen>
      <Text variant="title" role="heading">
        Tests
      </Text>
    </Screen>
  );
}
