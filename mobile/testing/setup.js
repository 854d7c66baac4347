/* global beforeEach */
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { toast } from '@/src/lib/toast';
import { queryClient } from '@/src/services/query-client';
import { fakeApi } from './fake-api';
import { fakeSocket } from './fake-socket';
import { fakeStorage } from './fake-storage';
import { forgetMemory } from './restart';

configure({ asyncUtilTimeout: 60_000 });
// react-query tells its components on a timer, outside any act() of the test's.
notifyManager.setNotifyFunction((notify) => act(() => void notify()));

// No retries, so that errors show at once, and no timers left to hold Jest open.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(async () => {
  await forgetMemory();
  toast.dismiss();
  fakeStorage.reset();
  fakeApi.reset();
  fakeSocket.reset();
});
