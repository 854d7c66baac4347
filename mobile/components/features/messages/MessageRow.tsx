import type { MessageType } from '@mba/domain/api/account';
import { MESSAGE_TYPE_NAMES, type Message } from '@mba/domain/api/messages';
import { formatIndianDay, indianClock } from '@mba/domain/india-time';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Tag from 'lucide-react-native/icons/tag';
import { View } from 'react-native';
import { Card, Icon, IconDisc, Text, useCramped } from '@/components/ui';
import type { Tone } from '@/components/ui/tones';
import { cn } from '@/src/lib/cn';
import { openLink } from '@/src/lib/navigation';
import { linkOf, markRead } from '@/src/services/messages';

const LOOKS: Record<MessageType, { icon: LucideIcon; tone: Tone }> = {
  NEW_SET: { icon: BookOpen, tone: 'brand' },
  EXAM_UPDATE: { icon: Megaphone, tone: 'chosen' },
  OFFER: { icon: Tag, tone: 'warning' },
};

export function MessageRow({ message }: { message: Message }) {
  const { id, type, title, body, read } = message;
  const cramped = useCramped();
  const link = linkOf(message);
  const sentAt = Date.parse(message.sentAt);
  const origin = `${MESSAGE_TYPE_NAMES[type]} · ${formatIndianDay(sentAt, 'd MMM')}, ${indianClock(sentAt)}`;

  function open() {
    if (!read) markRead(id);
    if (link) openLink(link);
  }

  return (
    <Card
      aria-label={`${read ? '' : 'Unread. '}${title}. ${body} ${origin}`}
      onPress={open}
      className={cn('mb-3 flex-row items-start rounded-row p-4', read ? 'bg-page' : 'border-brand')}
    >
      {!cramped && <IconDisc {...LOOKS[type]} />}
      <View className="flex-1 gap-1">
        <View className="flex-row gap-2">
          <Text variant="strong" className={cn('flex-1', !read && 'font-extrabold')}>
            {title}
          </Text>
          {!read && <View className="mt-2 h-2.5 w-2.5 rounded-full bg-brand" />}
        </View>
        <Text variant="hint">{body}</Text>
        <View className="flex-row items-center gap-2">
          <Text variant="caption" className="flex-1">
            {origin}
          </Text>
          {link && <Icon icon={ChevronRight} colour="secondary" size={18} />}
        </View>
      </View>
    </Card>
  );
}
