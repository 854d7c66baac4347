import { ProfileSetupScreen } from '@/components/features/auth/ProfileSetupScreen';

export function ProfileSetup() {
  return <ProfileSetupScreen />;
}
