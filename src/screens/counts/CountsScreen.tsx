import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { type ReactElement, useMemo } from 'react';

import { Badge, type BadgeProps } from '@/components/Badge';
import { Button } from '@/components/Button';
import { MainCard, Section } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { HistoryFooter } from '@/components/History';
import { IconTile } from '@/components/IconTile';
import { ListScreen } from '@/components/ListScreen';
import { Row } from '@/components/Row';
import { VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Tone } from '@/constants/theme';
import type { Formatter } from '@/domain/formatter';
import { getBranchName, isPending } from '@/domain/replica';
import type { CountSession } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';
import { useHasHistory } from '@/hooks/useHasHistory';
import { useHistory } from '@/hooks/useHistory';
import { useTable } from '@/hooks/useReplica';
import { useLocalValue } from '@/hooks/useWorkspace';

import { CountProgressSummary } from './CountProgressSummary';
import { getCategoryLabel } from './countResults';
import { calculateProgress, getExpectedStock, OPEN_COUNT, type OpenCount } from './openCount';

function describeOutcome(count: CountSession, formatter: Formatter): BadgeProps & { tone: Tone } {
  if (count.missingIds.length > 0) {
    return {
      label: `${formatter.formatNumber(count.missingIds.length)} missing`,
      tone: 'negative',
    };
  }
  if (count.extras.length > 0) {
    return { label: `${formatter.formatNumber(count.extras.length)} unexpected`, tone: 'warning' };
  }
  return { label: 'All found', tone: 'positive' };
}

function CountRow({ count }: { count: CountSession }): ReactElement {
  const formatter = useFormatter();
  const branchName = getBranchName(useTable('branches'), count.branchId);
  const outcome = describeOutcome(count, formatter);
  return (
    <Row
      title={getCategoryLabel(count.category)}
      subtitle={`${formatter.formatDateTime(count.closedAt, 'D MMM YYYY')} · ${branchName}`}
      leading={
        <IconTile
          icon={outcome.tone === 'positive' ? ClipboardCheck : ClipboardList}
          tone={outcome.tone}
        />
      }
      value={formatter.formatCount(count.expectedCount, 'piece')}
      detail={<Badge {...outcome} isPending={isPending(count)} />}
      onPress={() => router.push(`/counts/${count.id}`)}
    />
  );
}

function OpenCountCard({ count }: { count: OpenCount }): ReactElement {
  const formatter = useFormatter();
  const { category, branchId, startedAt } = count.scope;
  const branchName = getBranchName(useTable('branches'), branchId);
  const expected = getExpectedStock(useTable('items'), count.scope);
  return (
    <MainCard>
      <VStack gap={2}>
        <Text variant="label">In progress</Text>
        <Text variant="heading">{getCategoryLabel(category)}</Text>
        <Text variant="caption">
          {`${branchName} · started ${formatter.formatDateTime(startedAt, 'D MMM, HH:mm')}`}
        </Text>
      </VStack>
      <CountProgressSummary expected={expected} progress={calculateProgress(count, expected)} />
    </MainCard>
  );
}

export function CountsScreen(): ReactElement {
  const counts = useTable('countSessions');
  const [openCount] = useLocalValue(OPEN_COUNT);
  const recentCounts = useMemo(
    () => [...counts.getAll()].sort((left, right) => (left.closedAt < right.closedAt ? 1 : -1)),
    [counts],
  );
  const hasHistory = useHasHistory();
  const history = useHistory('countSessions', {}, recentCounts);
  return (
    <ListScreen
      title="Stock count"
      label="Inventory"
      listHeader={
        <>
          {openCount && <OpenCountCard count={openCount} />}
          {history.rows.length > 0 && <Section title="Past counts" />}
        </>
      }
      rows={history.rows}
      renderRow={(count) => <CountRow count={count} />}
      emptyState={
        openCount ? (
          <Text color="muted" align="center">
            Finished counts will be listed here.
          </Text>
        ) : (
          <EmptyState
            icon={ClipboardCheck}
            title="Check what's really there"
            message="Scan the tags in a tray or the whole branch, and see at once what is missing."
          />
        )
      }
      listFooter={hasHistory && <HistoryFooter history={history} noun="counts" />}
      footer={
        <Button
          label={openCount ? 'Resume count' : 'Start a count'}
          icon={ScanBarcode}
          onPress={() => router.push('/counts/current')}
        />
      }
    />
  );
}
