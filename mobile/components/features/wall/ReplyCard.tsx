import type { PostReply } from '@mba/domain/api/wall';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';
import { Badge, Card, Text, toast } from '@/components/ui';
import { cn } from '@/src/lib/cn';
import { errorMessage } from '@/src/services/api';
import { toggleAccepted, useWallWrite } from '@/src/services/wall-writing';
import { Byline } from './Byline';
import { CardAction } from './CardAction';

interface ReplyCardProps {
  reply: PostReply;
  canAccept: boolean;
  onOptions: (reply: PostReply) => void;
}

export function ReplyCard({ reply, canAccept, onOptions }: ReplyCardProps) {
  const accept = useWallWrite(toggleAccepted);
  return (
    <Card
      role="article"
      className={cn(
        'gap-2 rounded-row bg-page px-4 py-3',
        reply.accepted && 'border-brand',
        canAccept && 'pb-1',
      )}
    >
      {reply.accepted && <Badge label="Accepted answer" tone="brand" icon={CircleCheck} className="mt-1" />}
      <Byline of={reply} noun="reply" onOptions={() => onOptions(reply)} />
      <Text selectable>{reply.text}</Text>
      {canAccept && (
        <View className="flex-row">
          <CardAction
            icon={reply.accepted ? Undo : CircleCheck}
            text={reply.accepted ? 'Undo accepting' : 'Accept answer'}
            disabled={accept.isPending}
            onPress={() => accept.mutate(reply, { onError: (error) => toast.error(errorMessage(error)) })}
          />
        </View>
      )}
    </Card>
  );
}
