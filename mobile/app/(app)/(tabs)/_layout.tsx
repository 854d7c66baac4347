import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import Crown from 'lucide-react-native/icons/crown';
import House from 'lucide-react-native/icons/house';
import Gear from 'lucide-react-native/icons/settings';
import { useUnreadCount } from '@/components/features/messages/useUnreadCount';
import { Frame } from '@/components/layout';
import { FloatingTabBar } from '@/components/layout/FloatingTabBar';
import type { TabRoutes } from '@/src/lib/routes';
import { HomeLayout } from './home/_layout';
import { Messages } from './Messages';
import { Settings } from './Settings';
import { Store } from './Store';

const Tab = createBottomTabNavigator<TabRoutes>();
const FRAME = { underHeader: false, overTabBar: true };

function TabBar({ state, navigation }: BottomTabBarProps) {
  const tabs = {
    Home: { icon: House },
    Messages: { icon: Bell, unread: useUnreadCount() },
    Store: { icon: Crown },
    Settings: { icon: Gear },
  };
  return <FloatingTabBar state={state} navigation={navigation} tabs={tabs} />;
}

export function TabsLayout() {
  return (
    <Frame value={FRAME}>
      <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
        <Tab.Screen name="Home" component={HomeLayout} />
        <Tab.Screen name="Messages" component={Messages} />
        <Tab.Screen name="Store" component={Store} />
        <Tab.Screen name="Settings" component={Settings} />
      </Tab.Navigator>
    </Frame>
  );
}
