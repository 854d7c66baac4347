import { View } from 'react-native';
import { Text } from '@/components/ui';

export function Headline({ title, hint }: { title: string; hint: string }) {
  return (
    <View className="gap-2">
      <Text variant="display" role="heading">
        {title}
      </Text>
      <Text className="text-secondary">{hint}</Text>
    </View>
  );
}
