import { Screen } from '@/components/layout';
import { Text } from '@/components/ui';

export function RankingScreen() {
  return (
    <Screen>
      <Text variant="title" role="heading">
        Ranking
      </Text>
    </Screen>
  );
}
