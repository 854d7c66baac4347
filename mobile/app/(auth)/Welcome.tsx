import { WelcomeScreen } from '@/components/features/auth/WelcomeScreen';

export function Welcome() {
  return <WelcomeScreen />;
}
