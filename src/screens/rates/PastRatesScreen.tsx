import Coins from 'lucide-react-native/icons/coins';
import { type ReactElement, useMemo } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { HistoryFooter } from '@/components/History';
import { ListScreen } from '@/components/ListScreen';
import { useHistory } from '@/hooks/useHistory';
import { useTable } from '@/hooks/useReplica';

import { RateUpdateRow } from './RateUpdateRow';
import { listRateUpdates } from './rateUpdates';

export function PastRatesScreen(): ReactElement {
  const history = useHistory('metalRates', {}, useTable('metalRates').getAll());
  const updates = useMemo(() => listRateUpdates(history.rows), [history.rows]);
  return (
    <ListScreen
      label="Per gram"
      title="Past rates"
      rows={updates}
      renderRow={(update) => <RateUpdateRow update={update} />}
      emptyState={
        <EmptyState
          icon={Coins}
          tone="gold"
          title="No recent rates"
          message="Every rate that you set is kept here, with its time."
        />
      }
      listFooter={<HistoryFooter history={history} noun="rates" />}
    />
  );
}
