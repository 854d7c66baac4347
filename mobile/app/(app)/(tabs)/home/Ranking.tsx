import { RankingScreen } from '@/components/features/ranking/RankingScreen';

export function Ranking() {
  return <RankingScreen />;
}
