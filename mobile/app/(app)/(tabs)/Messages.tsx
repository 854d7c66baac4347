import { MessagesScreen } from '@/components/features/messages/MessagesScreen';

export function Messages() {
  return <MessagesScreen />;
}
