import type { MaterialTopTabBarProps } from '@react-navigation/material-top-tabs';
import { View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { cn } from '@/src/lib/cn';

/** Underlined labels, each as wide as its word so that all five fit on a small phone. */
export function TopTabBar({ state, navigation }: MaterialTopTabBarProps) {
  return (
    <View className="border-b border-border">
      <View role="tablist" aria-label="Home" className="w-full max-w-[720px] flex-row self-center px-3">
        {state.routes.map(({ key, name }, index) => {
          const selected = index === state.index;
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              className="min-h-12 shrink grow items-center justify-center"
            >
              <Text
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
                className={cn('font-semibold text-sm', selected ? 'text-brand' : 'text-secondary')}
              >
                {name}
              </Text>
              {selected && <View className="absolute inset-x-1.5 bottom-0 h-[3px] rounded-t-full bg-chart" />}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
