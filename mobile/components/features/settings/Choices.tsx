import { MESSAGE_TYPES, type Profile } from '@mba/domain/api/account';
import Ban from 'lucide-react-native/icons/ban';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Eye from 'lucide-react-native/icons/eye';
import Tag from 'lucide-react-native/icons/tag';
import type { ComponentProps } from 'react';
import { NotificationPrompt } from '@/components/features/messages/NotificationPrompt';
import { toast, Toggle } from '@/components/ui';
import { useAppNavigation } from '@/src/lib/navigation';
import { useSaveProfile } from '@/src/services/account';
import { errorMessage } from '@/src/services/api';
import { useUser } from '@/src/stores/session';
import { SettingsGroup, SettingsRow } from './SettingsGroup';

const NOTIFICATIONS = {
  NEW_SET: { title: 'New question sets', icon: BookOpen },
  EXAM_UPDATE: { title: 'Exam updates', icon: CalendarClock },
  OFFER: { title: 'Offers', icon: Tag },
};

type SwitchRowProps = ComponentProps<typeof SettingsRow> & Omit<ComponentProps<typeof Toggle>, 'label'>;

function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  return <SettingsRow {...row} trailing={<Toggle label={row.title} value={value} onChange={onChange} />} />;
}

/** A switch moves at once, and moves back if the save fails. */
function useChoices() {
  const user = useUser();
  const save = useSaveProfile();
  const { displayName, targetExams, targetYear, publicProfile, notifications } = {
    ...user,
    ...(save.isPending && save.variables),
  };
  function change(choice: Pick<Profile, 'publicProfile' | 'notifications'>) {
    if (displayName === null || targetYear === null) return;
    save.mutate(
      { displayName, targetExams, targetYear, publicProfile, notifications, ...choice },
      { onError: (error) => toast.error(`Not saved. ${errorMessage(error)}`) },
    );
  }
  return { publicProfile, notifications, change };
}

export function Choices() {
  const navigation = useAppNavigation();
  const { publicProfile, notifications, change } = useChoices();
  return (
    <>
      <SettingsGroup title="Notifications">
        {MESSAGE_TYPES.map((type) => (
          <SwitchRow
            key={type}
            {...NOTIFICATIONS[type]}
            value={notifications[type]}
            onChange={(on) => change({ notifications: { ...notifications, [type]: on } })}
          />
        ))}
      </SettingsGroup>
      <NotificationPrompt />
      <SettingsGroup title="Privacy">
        <SwitchRow
          title="Public profile"
          hint={
            publicProfile ? 'Ranking shows your name and study pattern' : 'Ranking shows “Private aspirant”'
          }
          icon={Eye}
          value={publicProfile}
          onChange={(on) => change({ publicProfile: on })}
        />
        <SettingsRow
          title="Blocked authors"
          icon={Ban}
          onPress={() => navigation.navigate('BlockedAuthors')}
        />
      </SettingsGroup>
    </>
  );
}
