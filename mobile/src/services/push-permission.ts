import { useQuery } from '@tanstack/react-query';
import { pushDevice } from '@/src/platform/push';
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
