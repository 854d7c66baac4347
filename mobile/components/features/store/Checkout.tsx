import { PASS_MONTHS, type ProductId } from '@mba/domain/pass';
import { useState } from 'react';
import { View } from 'react-native';
import { Banner, Button, QueryState, Text } from '@/components/ui';
import type { Billing } from '@/src/platform/billing';
import { passOf, receipts, useBuy, useProducts } from '@/src/services/purchases';
import { useUser } from '@/src/stores/session';
import { PassChoice } from './PassChoice';

export function Checkout({ billing }: { billing: Billing }) {
  const products = useProducts(billing);
  const buy = useBuy(billing);
  const confirming = receipts.usePending();
  const { running } = passOf(useUser());
  const [chosen, setChosen] = useState<ProductId>('premium_3m');
  return (
    <QueryState query={products}>
      {(onSale) => (
        <View className="gap-3">
          <View role="radiogroup" aria-label="Length of the pass" className="gap-2">
            {onSale.map((product) => (
              <PassChoice
                key={product.productId}
                product={product}
                chosen={product.productId === chosen}
                onChoose={() => setChosen(product.productId)}
              />
            ))}
          </View>
          {buy.isError && (
            <Banner tone="wrong" message="The purchase did not go through. Please try again." />
          )}
          <Button
            label={`Buy ${PASS_MONTHS[chosen]} ${running ? 'more months' : 'months'}`}
            loading={buy.isPending}
            disabled={confirming}
            onPress={() => buy.mutate(chosen)}
          />
          {onSale.every(({ price }) => price === null) && (
            <Text variant="caption" className="text-center">
              This is a sandbox purchase. Nothing is charged.
            </Text>
          )}
        </View>
      )}
    </QueryState>
  );
}
