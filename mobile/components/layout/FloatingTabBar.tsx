import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { LucideIcon } from 'lucide-react-native';
import { Platform, StyleSheet, View } from 'react-native';
import { BrandFill, CountDot, Icon, SlidingMarker, Text, Touchable } from '@/components/ui';
import { cn } from '@/src/lib/cn';
import { useColours, useScheme, withOpacity } from '@/src/lib/theme';
import { TAB_BAR_HEIGHT, useTabBarOffset } from './frame';

interface FloatingTabBarProps extends Pick<BottomTabBarProps, 'state' | 'navigation'> {
  tabs: Record<string, { icon: LucideIcon; unread?: number }>;
}

// Android's blur needs every screen wrapped as its target, so the capsule is solid there.
const BLURS = Platform.OS !== 'android';

export function FloatingTabBar({ state, navigation, tabs }: FloatingTabBarProps) {
  const { card, scrim } = useColours();
  const scheme = useScheme();
  return (
    <View
      className="absolute inset-x-5 items-center"
      pointerEvents="box-none"
      style={{ bottom: useTabBarOffset() }}
    >
      <View
        className="w-full max-w-[420px] rounded-full"
        style={{ height: TAB_BAR_HEIGHT, boxShadow: `0 8px 24px ${withOpacity(scrim, 0.14)}` }}
      >
        <View className="absolute inset-0 overflow-hidden rounded-full border border-border">
          {BLURS && <BlurView intensity={60} tint={scheme} style={StyleSheet.absoluteFill} />}
          <View
            className="absolute inset-0"
            style={{ backgroundColor: withOpacity(card, BLURS ? 0.8 : 1) }}
          />
        </View>
        <View role="tablist" aria-label="Main" className="m-1.5 flex-1 flex-row">
          <SlidingMarker index={state.index} count={state.routes.length}>
            <BrandFill />
          </SlidingMarker>
          {state.routes.map(({ key, name }, index) => {
            const selected = index === state.index;
            const { icon, unread = 0 } = tabs[name] ?? {};
            return (
              <Touchable
                key={key}
                role="tab"
                aria-label={unread > 0 ? `${name}, ${unread} unread` : name}
                aria-selected={selected}
                onPress={() => navigation.navigate(name)}
                className="flex-1 flex-col-reverse items-center justify-center rounded-full"
              >
                <Text
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.15}
                  className={cn(
                    'font-semibold text-[11px] leading-4',
                    selected ? 'text-on-fill' : 'text-secondary',
                  )}
                >
                  {name}
                </Text>
                {/* Drawn above the name but placed after it, so the visible words follow the label's order. */}
                <View className="px-1.5">
                  {icon && <Icon icon={icon} size={22} colour={selected ? 'onFill' : 'secondary'} />}
                  <CountDot count={unread} />
                </View>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}
