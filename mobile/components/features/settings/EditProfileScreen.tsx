import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ProfileForm } from '@/components/features/auth/ProfileForm';
import { ScreenHeader } from '@/components/layout';
import { confirm, toast } from '@/components/ui';
import { useAppNavigation } from '@/src/lib/navigation';

export function EditProfileScreen() {
  const navigation = useAppNavigation();
  const [edited, setEdited] = useState(false);
  const [saved, setSaved] = useState(false);

  usePreventRemove(edited && !saved, async ({ data }) => {
    const discard = await confirm({
      title: 'Discard your changes?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    });
    if (discard) navigation.dispatch(data.action);
  });
  // After a render, so that the guard above is already down.
  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);

  return (
    <ProfileForm
      header={<ScreenHeader title="Edit profile" />}
      submitLabel="Save"
      onEdited={setEdited}
      onSaved={() => {
        toast.success('Profile saved.');
        setSaved(true);
      }}
    />
  );
}
