import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { useRow } from '@/hooks/useReplica';
import { useLocalValue } from '@/hooks/useWorkspace';

import { CountScanScreen } from './CountScanScreen';
import { OPEN_COUNT } from './openCount';
import { StartCountScreen } from './StartCountScreen';

export function CurrentCountScreen(): ReactElement {
  const [count, updateCount] = useLocalValue(OPEN_COUNT);
  const finishedId = useRow('countSessions', count?.id)?.id;
  // The scans are cleared once their result exists, so a crash in between loses and repeats nothing.
  useEffect(() => {
    if (finishedId === undefined) return;
    router.replace(`/counts/${finishedId}`);
    updateCount(() => null);
  }, [finishedId, updateCount]);

  return count ? (
    <CountScanScreen count={count} />
  ) : (
    <StartCountScreen onStart={(newCount) => updateCount(() => newCount)} />
  );
}
