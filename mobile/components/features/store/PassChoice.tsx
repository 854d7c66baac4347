import { PASS_MONTHS } from '@mba/domain/pass';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { cn } from '@/src/lib/cn';
import type { Product } from '@/src/platform/billing';

interface PassChoiceProps {
  product: Product;
  chosen: boolean;
  onChoose: () => void;
}

export function PassChoice({ product, chosen, onChoose }: PassChoiceProps) {
  const length = `${PASS_MONTHS[product.productId]} months`;
  const price = product.price ?? 'No charge';
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={`${length}, ${price}`}
      onPress={onChoose}
      className={cn(
        'flex-row items-center gap-3 rounded-row border-2 px-4 py-3',
        chosen ? 'border-brand bg-brand-tint' : 'border-border bg-card',
      )}
    >
      <Icon icon={chosen ? CircleCheck : Circle} colour={chosen ? 'brand' : 'secondary'} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="heading">{length}</Text>
        <Text variant="hint">{price}</Text>
      </View>
    </Touchable>
  );
}
