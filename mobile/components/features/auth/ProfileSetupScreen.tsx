import { Button } from '@/components/ui';
import { signOut } from '@/src/services/account';
import { Headline } from './Headline';
import { ProfileForm } from './ProfileForm';

export function ProfileSetupScreen() {
  return (
    <ProfileForm
      submitLabel="Start preparing"
      intro={<Headline title="Set your goal" hint="You can change all this in Settings." />}
    >
      <Button label="Use another account" variant="ghost" size="sm" onPress={() => void signOut()} />
    </ProfileForm>
  );
}
