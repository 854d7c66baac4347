import type { ReactNode } from 'react';
import { Modal, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { MODAL_ROLE } from '@/src/platform/modal-role';
import { PinnedText } from './large-text';
import { Scrim } from './Scrim';
import { Text } from './Text';

interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  onClose: () => void;
  /** Buttons, which stay in view while the rest scrolls. */
  actions: ReactNode;
  /** Details. For fields use a BottomSheet, which clears the keyboard. */
  children?: ReactNode;
}

export function Dialog({ visible, title, message, onClose, actions, children }: DialogProps) {
  const { top, bottom } = useSafeAreaInsets();
  if (!visible) return null;
  const content = (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      className="flex-1 items-center justify-center px-5"
      style={{ paddingTop: top + 20, paddingBottom: bottom + 20 }}
    >
      <Scrim onPress={onClose} />
      <View className="w-full max-w-[420px] shrink overflow-hidden rounded-card border border-border bg-page">
        <ScrollView
          // A browser's keyboard needs somewhere to stop before it can scroll text that has no control.
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          contentContainerClassName="gap-3 px-6 pb-1 pt-6"
        >
          <Text variant="title" role="heading">
            {title}
          </Text>
          {message ? <Text className="text-secondary">{message}</Text> : null}
          {children}
        </ScrollView>
        <View className="gap-3 px-6 pb-6 pt-3">
          <PinnedText>{actions}</PinnedText>
        </View>
      </View>
    </View>
  );
  // iOS presents one Modal at a time, and a dialog must be able to open over a sheet.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      {...MODAL_ROLE}
      aria-label={title}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}
