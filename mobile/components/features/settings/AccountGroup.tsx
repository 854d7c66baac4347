import { openURL } from 'expo-linking';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import { confirm, toast } from '@/components/ui';
import { useAbout } from '@/src/services/about';
import { signOut } from '@/src/services/account';
import { useDeleteAccount } from '@/src/services/deletion';
import { passOf } from '@/src/services/purchases';
import { useUnsentCount } from '@/src/stores/outbox';
import { useUser } from '@/src/stores/session';
import { SettingsGroup, SettingsRow } from './SettingsGroup';

const writeTo = (address: string) =>
  openURL(`mailto:${address}`).catch(() => toast.error(`No mail app opened. Write to ${address}.`));

async function askToSignOut(unsent: number) {
  const changes = unsent === 1 ? '1 change has' : `${unsent} changes have`;
  const agreed = await confirm({
    title: 'Sign out?',
    message:
      unsent > 0
        ? `${changes} not reached the server. Unsent work waits on this phone until you sign in again, and a test’s answers may then be too late to count.`
        : 'Your progress stays with your account.',
    confirmLabel: unsent > 0 ? 'Sign out anyway' : 'Sign out',
    destructive: unsent > 0,
  });
  if (agreed) await signOut();
}

export function AccountGroup() {
  const user = useUser();
  const contactEmail = useAbout().data?.contactEmail;
  const unsent = useUnsentCount();
  const deletion = useDeleteAccount();

  async function askToDelete() {
    const pass = passOf(user).running ? ' Your pass ends too, and cannot be restored.' : '';
    const agreed = await confirm({
      title: 'Delete your account?',
      message: `Your profile, attempts, practice, posts and replies are removed for good.${pass}`,
      confirmLabel: 'Delete for good',
      destructive: true,
    });
    if (agreed) deletion.mutate(user.id);
  }

  return (
    <SettingsGroup title="Account">
      {contactEmail && (
        <SettingsRow
          title="Contact us"
          hint={contactEmail}
          icon={Mail}
          onPress={() => void writeTo(contactEmail)}
        />
      )}
      <SettingsRow title="Sign out" icon={LogOut} tone="neutral" onPress={() => void askToSignOut(unsent)} />
      <SettingsRow
        title={deletion.isPending ? 'Deleting your account…' : 'Delete account'}
        icon={Trash}
        tone="wrong"
        onPress={deletion.isPending ? undefined : () => void askToDelete()}
      />
    </SettingsGroup>
  );
}
