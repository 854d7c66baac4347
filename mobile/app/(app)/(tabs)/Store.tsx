import { StoreScreen } from '@/components/features/store/StoreScreen';

export function Store() {
  return <StoreScreen />;
}
