import { ProfileForm } from '@/components/features/auth/ProfileForm';
import { ScreenHeader } from '@/components/layout';
import { toast } from '@/components/ui';
import { useAppNavigation } from '@/src/lib/navigation';

export function EditProfileScreen() {
  const navigation = useAppNavigation();
  return (
    <ProfileForm
      header={<ScreenHeader title="Edit profile" />}
      submitLabel="Save"
      onSaved={() => {
        toast.success('Profile saved.');
        navigation.goBack();
      }}
    />
  );
}
