import { getLiveOverview } from '@mba/domain/api/admin-tests';
import { useApi } from '../../api/hooks';
import { Card, Page } from '../../ui/Page';
import { QueryState } from '../../ui/States';
import { counted } from '../../ui/words';

export function OverviewPage() {
  const overview = useApi(getLiveOverview);
  return (
    <Page title="Overview">
      <QueryState query={overview}>
        {({ daysOfStock }) => <Card title="Live stock">{counted(daysOfStock, 'day')}</Card>}
      </QueryState>
    </Page>
  );
}
