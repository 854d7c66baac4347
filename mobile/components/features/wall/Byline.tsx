import type { Authored } from '@mba/domain/api/wall';
import { MINUTE } from '@mba/domain/india-time';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { View } from 'react-native';
import { Avatar, Badge, IconButton, Text } from '@/components/ui';
import { useNow } from '@/src/services/server-clock';
import { ageOf } from './age';

interface BylineProps {
  of: Authored & { edited?: boolean };
  noun: 'post' | 'reply';
  onOptions: () => void;
}

export function Byline({ of: { authorName, authorRole, createdAt, edited }, noun, onOptions }: BylineProps) {
  const age = ageOf(Date.parse(createdAt), useNow(MINUTE));
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={authorName} size={36} ringed={authorRole === 'expert'} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="strong" className="max-w-full text-sm">
            {authorName}
          </Text>
          {authorRole === 'expert' && (
            <Badge label="Expert" tone="brand" icon={BadgeCheck} className="py-0.5" />
          )}
        </View>
        <Text variant="caption">{edited ? `${age} · edited` : age}</Text>
      </View>
      <IconButton
        plain
        icon={Ellipsis}
        colour="secondary"
        label={`Options for ${authorName}’s ${noun}`}
        className="-mr-2"
        onPress={onOptions}
      />
    </View>
  );
}
