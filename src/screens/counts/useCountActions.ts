import { navigateBack } from '@/components/ScreenHeader';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocalValue, useWorkspace } from '@/hooks/useWorkspace';
import { confirmAction } from '@/stores/feedback';

import { buildCountInput, OPEN_COUNT, type OpenCount } from './openCount';

interface CountActions {
  finishCount: (unscannedCount: number) => void;
  discardCount: () => void;
  isFinishing: boolean;
}

export function useCountActions(count: OpenCount): CountActions {
  const workspace = useWorkspace();
  const formatter = useFormatter();
  const [, updateCount] = useLocalValue(OPEN_COUNT);

  const [finishCount, isFinishing] = useAsyncAction(async (unscannedCount: number) => {
    void workspace.refreshCoordinates();
    const isConfirmed = await confirmAction({
      title: 'Finish this count?',
      message:
        unscannedCount === 0
          ? 'Every piece has been found.'
          : `${formatter.formatCount(unscannedCount, 'piece')} not scanned will be listed as missing. Finishing changes no stock.`,
      confirmLabel: 'Finish count',
      cancelLabel: 'Keep counting',
    });
    if (!isConfirmed) return;
    // The camera keeps scanning behind the confirmation, so `count` may be out of date.
    const latestCount = workspace.localValues.getValue(OPEN_COUNT) ?? count;
    await workspace.submit('finish_count', { id: count.id, ...buildCountInput(latestCount) });
  });

  const [discardCount] = useAsyncAction(async () => {
    const scanCount = count.scannedIds.length + count.unknownCodes.length;
    const isConfirmed = await confirmAction({
      title: 'Discard this count?',
      message: `Its ${formatter.formatCount(scanCount, 'scan')} will be lost, and no result is saved.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep counting',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigateBack();
    updateCount(() => null);
  });

  return { finishCount, discardCount, isFinishing };
}
