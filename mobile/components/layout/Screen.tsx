import { use, useState, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PinnedText } from '@/components/ui';
import { cn } from '@/src/lib/cn';
import { useColours } from '@/src/lib/theme';
import { Frame, useCoveredBottom, useListPadding } from './frame';

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False gives a bare, unpadded area, for a list (see `useListPadding`) or a layout of its own. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Turns on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** Uses a tablet's whole width instead of a column. */
  wide?: boolean;
  /** Styles the content area. */
  className?: string;
  children?: ReactNode;
}

function usePullToRefresh(onRefresh: ScreenProps['onRefresh']) {
  const { brand } = useColours();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  const refresh = () => {
    setRefreshing(true);
    void onRefresh().finally(() => setRefreshing(false));
  };
  return <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={brand} />;
}

/** The frame of every screen: safe areas, the tab bar, the keyboard and a readable width. */
export function Screen({
  header,
  footer,
  scroll = true,
  scrollRef,
  onRefresh,
  wide,
  className,
  children,
}: ScreenProps) {
  const { top, left, right } = useSafeAreaInsets();
  const { underHeader } = use(Frame);
  const covered = useCoveredBottom();
  const padding = useListPadding();
  const refreshControl = usePullToRefresh(onRefresh);
  const column = cn('w-full self-center', !wide && 'max-w-[720px]');
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: underHeader ? 0 : top, paddingLeft: left, paddingRight: right }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={footer ? -covered : 0}
        style={{ flex: 1 }}
      >
        {header && <View className={column}>{header}</View>}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            // A browser's keyboard needs somewhere to stop before it can scroll a page that has no control.
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={{ flexGrow: 1 }}
          >
            <View
              className={cn(column, 'grow gap-4', className)}
              style={[padding, !!footer && { paddingBottom: 20 }]}
            >
              {children}
            </View>
          </ScrollView>
        ) : (
          <View className={cn(column, 'flex-1', className)}>{children}</View>
        )}
        {footer && (
          <View className="border-t border-border" style={{ paddingBottom: covered }}>
            <View className={cn(column, 'gap-3 px-5 py-3', wide && 'max-w-[760px]')}>
              <PinnedText>{footer}</PinnedText>
            </View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
