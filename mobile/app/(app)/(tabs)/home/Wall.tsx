import { WallScreen } from '@/components/features/wall/WallScreen';

export function Wall() {
  return <WallScreen />;
}
