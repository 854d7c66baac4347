import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MODAL_ROLE } from '@/src/platform/modal-role';
import { useReducedMotion } from '@/src/platform/reduced-motion';
import { IconButton } from './IconButton';
import { PinnedText } from './large-text';
import { Scrim } from './Scrim';
import { Text } from './Text';

interface BottomSheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
}

export function BottomSheet({ visible, title, onClose, children, footer }: BottomSheetProps) {
  const { top, bottom } = useSafeAreaInsets();
  const still = useReducedMotion();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={still ? 'none' : 'fade'}
      {...MODAL_ROLE}
      aria-label={title}
      onRequestClose={onClose}
    >
      <Scrim onPress={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent: 'flex-end', paddingTop: top + 24 }}
      >
        <View
          className="w-full max-w-[640px] shrink self-center rounded-t-card border border-b-0 border-border bg-page"
          style={{ paddingBottom: bottom }}
        >
          <View className="flex-row items-center gap-3 px-5 pb-2 pt-4">
            <PinnedText>
              <Text variant="heading" role="heading" className="flex-1 text-xl">
                {title}
              </Text>
            </PinnedText>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-5 pb-5 pt-2">
            {children}
          </ScrollView>
          {footer && (
            <View className="gap-3 border-t border-border px-5 py-3">
              <PinnedText>{footer}</PinnedText>
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
