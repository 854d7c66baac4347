import { Screen } from '@/components/layout';
import { Text } from '@/components/ui';

export function WallScreen() {
  return (
    <Screen>
      <Text variant="title" role="heading">
        Wall
      </Text>
    </Screen>
  );
}
