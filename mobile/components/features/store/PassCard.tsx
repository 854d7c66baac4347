import Check from 'lucide-react-native/icons/check';
import Crown from 'lucide-react-native/icons/crown';
import { View } from 'react-native';
import { BrandFill, Icon, Text } from '@/components/ui';
import { passOf } from '@/src/services/purchases';
import { useUser } from '@/src/stores/session';

const BENEFITS = [
  'Every premium mock and test',
  'Every premium practice question',
  'Pay once; it never renews',
];

export function PassCard() {
  return (
    <View className="gap-3 overflow-hidden rounded-card bg-brand-from p-5">
      <BrandFill radius={0} />
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text variant="title" className="text-on-fill">
            Premium pass
          </Text>
          <Text className="font-semibold text-sm text-on-fill">{passOf(useUser()).summary}</Text>
        </View>
        <Icon icon={Crown} colour="onFill" size={28} />
      </View>
      <View className="gap-1">
        {BENEFITS.map((benefit) => (
          <View key={benefit} className="flex-row items-center gap-2">
            <Icon icon={Check} colour="onFill" size={16} />
            <Text className="flex-1 text-sm text-on-fill">{benefit}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
