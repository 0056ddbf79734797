import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { MainCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ProgressBar } from '@/components/Figures';
import { Page } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SkeletonRows } from '@/components/Skeleton';
import { VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useIsOnline, useSyncState, useWorkspace } from '@/hooks/useWorkspace';

/** Shown until the device holds the business's rows. */
export function FirstDownloadScreen(): ReactElement {
  const { session } = useRuntime();
  const { scheduler } = useWorkspace();
  const isOnline = useIsOnline();
  const progress = useSyncState((state) => state.progress);
  const [retry, isRetrying] = useAsyncAction(() => scheduler.requestSync());
  const [signOut] = useAsyncAction(() => session.signOut());
  return (
    <Page>
      <ScreenHeader isRoot label="Finegram" title="Opening your shop" />
      <VStack style={{ paddingHorizontal: SPACING.gutter }}>
        {isOnline || progress ? (
          <>
            <MainCard>
              <Text variant="title">
                {progress?.kind === 'upload'
                  ? 'Sending your changes'
                  : 'Downloading your stock and sales'}
              </Text>
              <ProgressBar
                label="Download"
                color="syncing"
                fraction={progress ? progress.doneCount / progress.totalCount : 0}
              />
              <Text variant="caption">
                {progress
                  ? `${progress.doneCount} of ${progress.totalCount}`
                  : 'After this, Finegram works without a connection.'}
              </Text>
            </MainCard>
            <SkeletonRows rowCount={5} />
          </>
        ) : (
          <>
            <EmptyState
              icon={CloudOff}
              tone="warning"
              title="Can't reach Finegram"
              message="This phone needs a connection once, to download your shop."
              action={{
                label: 'Try again',
                icon: RotateCcw,
                isLoading: isRetrying,
                onPress: retry,
              }}
            />
            <Button variant="link" label="Sign out" onPress={signOut} />
          </>
        )}
      </VStack>
    </Page>
  );
}
