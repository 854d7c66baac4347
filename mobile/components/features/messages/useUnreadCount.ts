import { useInbox } from '@/src/services/messages';

export const useUnreadCount = (): number => useInbox().data?.pages[0]?.unread ?? 0;
