import { targetExamName } from '@mba/domain/exams';
import Crown from 'lucide-react-native/icons/crown';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { Screen, ScreenHeader } from '@/components/layout';
import { Avatar, Icon, Text } from '@/components/ui';
import { useAppNavigation } from '@/src/lib/navigation';
import { passOf } from '@/src/services/purchases';
import { useUser } from '@/src/stores/session';
import { AccountGroup } from './AccountGroup';
import { Choices } from './Choices';
import { SettingsGroup, SettingsRow } from './SettingsGroup';

export function SettingsScreen() {
  const navigation = useAppNavigation();
  const user = useUser();
  const name = user.displayName ?? '';
  return (
    <Screen header={<ScreenHeader title="Settings" />} className="gap-3">
      <SettingsGroup title="Profile">
        <SettingsRow
          title={name}
          hint={`${user.targetExams.map(targetExamName).join(', ')} · ${user.targetYear}`}
          trailing={
            <View role="img" aria-label="Edit profile">
              <Icon icon={Pencil} colour="secondary" />
            </View>
          }
          leading={<Avatar name={name} size={44} ringed />}
          onPress={() => navigation.navigate('EditProfile')}
        >
          {user.email && <Text variant="hint">{user.email}</Text>}
        </SettingsRow>
        <SettingsRow
          title="Premium pass"
          hint={passOf(user).summary}
          icon={Crown}
          onPress={() => navigation.navigate('Tabs', { screen: 'Store' })}
        />
      </SettingsGroup>
      <Choices />
      <AccountGroup />
    </Screen>
  );
}
