import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColours, withOpacity } from '@/src/lib/theme';
import { toast, useToast, type Toast } from '@/src/lib/toast';
import { Glide } from './Glide';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

const ICONS = { brand: CircleCheck, wrong: CircleAlert, neutral: Info };
const SHOWN_MS = { brand: 3000, neutral: 4000, wrong: 6000 };

function Notice({ notice }: { notice: Toast }) {
  const { scrim } = useColours();
  const [placed, setPlaced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(notice.message);
    const timer = setTimeout(toast.dismiss, SHOWN_MS[notice.tone]);
    return () => clearTimeout(timer);
  }, [notice]);

  return (
    <Glide y={placed ? 0 : -120}>
      <View
        role="alert"
        onLayout={() => setPlaced(true)}
        className="max-w-[480px] flex-row items-center gap-3 self-center rounded-row border border-border bg-card py-2 pl-2 pr-5"
        style={{ boxShadow: `0 8px 24px ${withOpacity(scrim, 0.16)}` }}
      >
        <IconDisc icon={ICONS[notice.tone]} tone={notice.tone} size={36} />
        <Text className="shrink font-semibold text-sm">{notice.message}</Text>
      </View>
    </Glide>
  );
}

/** Shows what `toast` was last given. Touches pass through it. */
export function ToastHost() {
  const notice = useToast();
  const { top } = useSafeAreaInsets();
  if (!notice) return null;
  return (
    <View className="absolute inset-x-5" style={{ top: top + 12, pointerEvents: 'none' }}>
      <Notice notice={notice} />
    </View>
  );
}
