import { EditProfileScreen } from '@/components/features/settings/EditProfileScreen';

export function EditProfile() {
  return <EditProfileScreen />;
}
