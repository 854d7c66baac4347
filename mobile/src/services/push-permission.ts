import { useQuery } from '@tanstack/react-query';
import { pushDevice } from '@/src/platform/push';
import { updatePushMemory } from './push-memory';
import { queryClient } from './query-client';

const PERMISSION = ['push-permission'];

/** Read again whenever the app comes forward, since it can be changed in the system's settings. */
export const usePushPermission = () =>
  useQuery({ queryKey: PERMISSION, queryFn: pushDevice.permission, staleTime: 0, networkMode: 'always' })
    .data;

export async function askPushPermission() {
  await pushDevice.ask();
  await queryClient.invalidateQueries({ queryKey: PERMISSION });
}

/** Asks unprompted only once; after that it is up to the user, in Messages or Settings. */
export const askPushPermissionOnce = (userId: string) =>
  updatePushMemory(userId, async ({ askedPermission }) => {
    // Not awaited: the prompt can stay open for as long as the user likes.
    if (!askedPermission && (await pushDevice.permission()) === 'unasked') void askPushPermission();
    return { askedPermission: true };
  });
