import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppNavigation } from '@/src/lib/navigation';
import type { Routes } from '@/src/lib/routes';
import { passOf, receipts } from '@/src/services/purchases';
import { useUser } from '@/src/stores/session';
import { StoreScreen } from './StoreScreen';

/** The Store over something locked, which it returns to once a pass arrives. */
export function UnlockScreen({ testId }: NonNullable<Routes['Unlock']>) {
  const navigation = useAppNavigation();
  const user = useUser();
  const [passOnArrival] = useState(user.premiumUntil);
  // A receipt stays pending until the screens underneath have been refreshed.
  const confirming = receipts.usePending();
  const focused = useIsFocused();
  const unlocked = user.premiumUntil !== passOnArrival && passOf(user).running && !confirming;

  useEffect(() => {
    if (!unlocked || !focused) return;
    if (testId) navigation.popTo('TestLobby', { testId });
    else navigation.goBack();
  }, [unlocked, focused, testId, navigation]);

  return <StoreScreen subtitle={testId ? 'This test needs a pass' : 'Premium questions need a pass'} />;
}
