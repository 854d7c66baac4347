import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { confirm, dismissConfirm } from '@/components/ui';
import { useAppNavigation } from '@/src/lib/navigation';

/** Back, by any means, asks first. */
export function useLeaveGuard() {
  const navigation = useAppNavigation();
  usePreventRemove(true, async ({ data }) => {
    const leave = await confirm({
      title: 'Leave the test?',
      message:
        'The clock keeps running. Your answers are kept, and you can resume from Home until time is up.',
      confirmLabel: 'Leave',
      cancelLabel: 'Stay in the test',
    });
    if (leave) navigation.dispatch(data.action);
  });
  // Time can run out while the question is open.
  useEffect(() => dismissConfirm, []);
}
