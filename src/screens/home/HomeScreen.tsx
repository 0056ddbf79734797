import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { getWallClock } from '@/domain/dates';
import { useBusiness, useCurrentBranch, useMember, usePermission } from '@/hooks/useReplica';
import { useCurrentMinute } from '@/hooks/useToday';
import { useIsOnline, useSyncState } from '@/hooks/useWorkspace';
import { type DestinationName, listDestinations } from '@/screens/more/destinations';
import { TileGrid } from '@/screens/more/TileGrid';

import { AttentionBanners } from './AttentionBanners';
import { GettingStarted } from './GettingStarted';
import { getGreeting } from './greeting';
import { LatestInvoices } from './LatestInvoices';
import { SummaryCard } from './SummaryCard';
import { TodayRates } from './TodayRates';

const SELLER_TILES: DestinationName[] = [
  'inventory',
  'sales',
  'purchases',
  'customers',
  'vendors',
  'insights',
  'rates',
  'settings',
];
const STOCK_TILES: DestinationName[] = [
  'inventory',
  'lots',
  'transfers',
  'counts',
  'purchases',
  'vendors',
  'lowStock',
  'settings',
];

const SHORT_BRANCH_NAME_LENGTH = 16;

/** The label is truncated at its end, so a long `branchName` follows `date`. */
function formatHeaderLabel(branchName: string, date: string): string {
  const isShort = branchName.length <= SHORT_BRANCH_NAME_LENGTH;
  return isShort ? `${branchName} · ${date}` : `${date} · ${branchName}`;
}

/** Offline, the screen's banner takes its place. */
function SyncBadge(): ReactElement | null {
  const isBusy = useSyncState(
    (state) => state.pendingEntries.length > 0 || state.progress !== null,
  );
  if (!useIsOnline()) return null;
  return isBusy ? (
    <Badge tone="syncing" icon={RefreshCw} label="Syncing" />
  ) : (
    <Badge tone="positive" icon={Check} label="Synced" />
  );
}

export function HomeScreen(): ReactElement {
  const { role } = useMember();
  const [branch] = useCurrentBranch();
  const canSell = usePermission('sell');
  const wallClock = getWallClock(useCurrentMinute(), useBusiness().timeZone);
  return (
    <Screen
      isRoot
      label={formatHeaderLabel(branch.name, wallClock.format('ddd\u00a0D\u00a0MMM'))}
      labelAccessory={<SyncBadge />}
      title={getGreeting(wallClock.hour())}
    >
      <SummaryCard />
      {canSell ? (
        <Button label="New sale" onPress={() => router.push('/sales/new')} />
      ) : (
        <Button label="Add piece" onPress={() => router.push('/items/new')} />
      )}
      <TodayRates />
      <AttentionBanners />
      <GettingStarted />
      <TileGrid destinations={listDestinations(canSell ? SELLER_TILES : STOCK_TILES, role)} />
      {role === 'sales' && <LatestInvoices branchId={branch.id} />}
    </Screen>
  );
}
