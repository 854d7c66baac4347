import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Text } from '@/components/ui';

export function Panel({ title, hint, children }: { title: string; hint?: string; children: ReactNode }) {
  return (
    <Card className="gap-4">
      <View className="gap-0.5">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {hint ? <Text variant="hint">{hint}</Text> : null}
      </View>
      {children}
    </Card>
  );
}
