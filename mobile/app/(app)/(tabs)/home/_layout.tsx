import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HomeHeader } from '@/components/features/home/HomeHeader';
import { Frame } from '@/components/layout';
import { TopTabBar } from '@/components/layout/TopTabBar';
import type { HomeRoutes } from '@/src/lib/routes';
import { Practice } from './Practice';
import { Ranking } from './Ranking';
import { Tests } from './Tests';
import { Tracker } from './Tracker';
import { Wall } from './Wall';

const Tab = createMaterialTopTabNavigator<HomeRoutes>();
const FRAME = { underHeader: true, overTabBar: true };
// In a browser, a drag selects text or scrolls.
const SWIPES = Platform.OS !== 'web';

export function HomeLayout() {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top }}>
      <View className="w-full max-w-[720px] self-center" style={{ paddingLeft: left, paddingRight: right }}>
        <HomeHeader />
      </View>
      <Frame value={FRAME}>
        <Tab.Navigator
          tabBar={(props) => <TopTabBar {...props} />}
          screenOptions={{ lazy: true, swipeEnabled: SWIPES, animationEnabled: SWIPES }}
        >
          <Tab.Screen name="Practice" component={Practice} />
          <Tab.Screen name="Tests" component={Tests} />
          <Tab.Screen name="Wall" component={Wall} />
          <Tab.Screen name="Tracker" component={Tracker} />
          <Tab.Screen name="Ranking" component={Ranking} />
        </Tab.Navigator>
      </Frame>
    </View>
  );
}
