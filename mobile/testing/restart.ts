import { queryClient } from '@/src/services/query-client';
import { forgetServerTime } from '@/src/services/server-clock';
import { disk } from '@/src/stores/disk';
import { queue } from '@/src/stores/outbox-queue';
import { unloadSittings } from '@/src/stores/player';
import { usePapers } from '@/src/stores/player-papers';
import { useSession } from '@/src/stores/session';

/** Resolves once every write made so far has landed. */
export const storageSettled = () => disk.read('');

/** What a restart does to the shared stores: memory goes, storage stays. Unmount the screen first. */
export async function forgetMemory() {
  useSession.setState({ session: null, expired: false });
  await storageSettled();
  queue.unload();
  unloadSittings();
  usePapers.setState({}, true);
  queryClient.clear();
  forgetServerTime();
}
