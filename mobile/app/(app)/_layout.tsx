import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { PushBridge } from '@/components/features/messages/PushBridge';
import { PlayerSync } from '@/components/features/player/PlayerSync';
import { dismissConfirm } from '@/components/ui';
import { linking, navigationRef } from '@/src/lib/navigation';
import type { Routes } from '@/src/lib/routes';
import { useUserRefresh } from '@/src/services/account';
import { connectSocket } from '@/src/services/socket';
import { useContainerLook } from '../container-look';
import { TabsLayout } from './(tabs)/_layout';
import { BlockedAuthors } from './BlockedAuthors';
import { Bookmarks } from './Bookmarks';
import { Compose } from './Compose';
import { DailyFour } from './DailyFour';
import { EditProfile } from './EditProfile';
import { Notebook } from './Notebook';
import { PracticeSection } from './PracticeSection';
import { PracticeTopic } from './PracticeTopic';
import { Result } from './Result';
import { Review } from './Review';
import { SharedQuestion } from './SharedQuestion';
import { StudyPattern } from './StudyPattern';
import { TestLobby } from './TestLobby';
import { TestPlayer } from './TestPlayer';
import { Thread } from './Thread';
import { Unlock } from './Unlock';

const Stack = createNativeStackNavigator<Routes>();

function SessionSync({ token }: { token: string }) {
  useUserRefresh();
  useEffect(() => connectSocket(token), [token]);
  // A question put to one user must not be left for the next.
  useEffect(() => dismissConfirm, []);
  return null;
}

export function AppLayout({ token }: { token: string }) {
  return (
    <NavigationContainer ref={navigationRef} linking={linking} {...useContainerLook()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabsLayout} />
        <Stack.Screen name="PracticeSection" component={PracticeSection} />
        <Stack.Screen name="PracticeTopic" component={PracticeTopic} />
        <Stack.Screen name="Notebook" component={Notebook} />
        <Stack.Screen name="Bookmarks" component={Bookmarks} />
        <Stack.Screen name="DailyFour" component={DailyFour} />
        <Stack.Screen name="SharedQuestion" component={SharedQuestion} />
        <Stack.Screen name="TestLobby" component={TestLobby} />
        <Stack.Screen name="TestPlayer" component={TestPlayer} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Result" component={Result} />
        <Stack.Screen name="Review" component={Review} />
        <Stack.Screen name="Thread" component={Thread} />
        <Stack.Screen name="Compose" component={Compose} />
        <Stack.Screen name="StudyPattern" component={StudyPattern} />
        <Stack.Screen name="Unlock" component={Unlock} />
        <Stack.Screen name="EditProfile" component={EditProfile} />
        <Stack.Screen name="BlockedAuthors" component={BlockedAuthors} />
      </Stack.Navigator>
      <SessionSync token={token} />
      <PlayerSync />
      <PushBridge />
    </NavigationContainer>
  );
}
