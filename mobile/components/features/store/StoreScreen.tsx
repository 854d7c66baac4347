import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { Screen, ScreenHeader } from '@/components/layout';
import { Banner, Button, QueryState } from '@/components/ui';
import { billingFor, type Billing } from '@/src/platform/billing';
import { useAbout } from '@/src/services/about';
import { errorMessage } from '@/src/services/api';
import { receipts, useRestore } from '@/src/services/purchases';
import { useUser } from '@/src/stores/session';
import { Checkout } from './Checkout';
import { PassCard } from './PassCard';

function Counter({ billing }: { billing: Billing | null }) {
  const restore = useRestore(billing);
  return (
    <>
      {billing ? (
        <Checkout billing={billing} />
      ) : (
        <Banner message="Passes cannot be bought in this version of the app. A pass that your account already has works here too." />
      )}
      {restore.isError && <Banner tone="wrong" message={errorMessage(restore.error)} />}
      <Button
        label="Restore purchases"
        variant="ghost"
        size="sm"
        loading={restore.isPending}
        onPress={() => restore.mutate()}
      />
    </>
  );
}

export function StoreScreen({ subtitle }: { subtitle?: string }) {
  const { id } = useUser();
  const about = useAbout();
  const confirming = receipts.usePending();
  return (
    <Screen header={<ScreenHeader title="Store" subtitle={subtitle} />}>
      <PassCard />
      {confirming && (
        <Banner
          tone="warning"
          icon={CloudUpload}
          message="Purchase saved. Your pass starts as soon as the server confirms it."
          action={{ label: 'Try now', onPress: receipts.sendNow }}
        />
      )}
      <QueryState query={about}>{(server) => <Counter billing={billingFor(id, server)} />}</QueryState>
    </Screen>
  );
}
