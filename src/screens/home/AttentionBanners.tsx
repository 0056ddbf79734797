import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useFormatter } from '@/hooks/useFormatter';
import { useCurrentBranch, usePermission, useTable } from '@/hooks/useReplica';
import { useSyncState } from '@/hooks/useWorkspace';

import { countIncomingItems } from './homeFigures';

export function AttentionBanners(): ReactElement {
  const formatter = useFormatter();
  const [branch] = useCurrentBranch();
  const canReview = usePermission('administer');
  const canReceive = usePermission('manageStock');
  const rejectedCount = useSyncState((state) => state.rejectedEntries.length);
  const incomingCount = countIncomingItems(useTable('items'), branch.id);
  const reviewCount = useTable('reviewCases')
    .getAll()
    .filter((reviewCase) => reviewCase.resolution === null).length;
  return (
    <>
      {rejectedCount > 0 && (
        <Banner
          tone="negative"
          icon={CircleX}
          title={`Not saved: ${formatter.formatCount(rejectedCount, 'change')}`}
          onPress={() => router.push('/outbox')}
        />
      )}
      {canReview && reviewCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatter.formatCount(reviewCount, 'case needs', 'cases need')} your review`}
          onPress={() => router.push('/review')}
        />
      )}
      {canReceive && incomingCount > 0 && (
        <Banner
          tone="accent"
          icon={ArrowLeftRight}
          title={`${formatter.formatCount(incomingCount, 'piece')} on the way here`}
          onPress={() => router.push('/transfers')}
        />
      )}
    </>
  );
}
