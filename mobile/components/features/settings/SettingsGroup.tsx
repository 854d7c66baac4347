import { Children, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { Row, Text } from '@/components/ui';
import { cn } from '@/src/lib/cn';

/** Rows on one card, under a label. */
export function SettingsGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      <Text variant="label" role="heading" className="px-4 pt-2">
        {title}
      </Text>
      <View className="overflow-hidden rounded-row border border-border bg-card">
        {Children.toArray(children).map((row, place) => (
          <View key={place} className={cn(place > 0 && 'border-t border-border')}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

export function SettingsRow(props: ComponentProps<typeof Row>) {
  return <Row {...props} className="rounded-none border-0 py-3" />;
}
