import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { ChipRow, ChoiceChips } from '@/components/Chip';
import { ListScreen } from '@/components/ListScreen';
import { VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { listCountExtras } from '@/domain/counts';
import { findItemByCode } from '@/domain/items';
import { searchItems } from '@/domain/itemSearch';
import type { Item, Schemas } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';
import { useTable } from '@/hooks/useReplica';
import { useLocalValue, useWorkspace } from '@/hooks/useWorkspace';
import { CompactItemRow } from '@/screens/shared/CompactItemRow';
import { ItemRow } from '@/screens/shared/ItemRow';
import { ItemSearchResults } from '@/screens/shared/ItemSearchResults';
import { ScanBar } from '@/screens/shared/ScanBar';
import { type ScanFeedback, ScanFeedbackBanner } from '@/screens/shared/ScanFeedbackBanner';

import { CountProgressSummary } from './CountProgressSummary';
import { formatScopeLabel } from './countResults';
import { ExtraRow, getExtraKey } from './ExtraRow';
import {
  buildCountInput,
  calculateProgress,
  getExpectedStock,
  listUnscannedItems,
  MAX_SCANNED_ITEMS,
  MAX_UNKNOWN_CODES,
  OPEN_COUNT,
  type OpenCount,
  recordCode,
  recordItem,
  removeScan,
  type ScanOutcome,
} from './openCount';
import { useCountActions } from './useCountActions';

/** The fraction of a limit from which the screen warns about it. */
const LIMIT_WARNING_FRACTION = 0.9;

const EMPTY_MESSAGES = {
  counted: 'Scan each tag, or type its code. Pieces appear here as you count them.',
  unscanned: 'Every piece has been found. You can finish the count.',
  unexpected: 'Nothing unexpected so far.',
};

type ListName = keyof typeof EMPTY_MESSAGES;
type ListEntry = Item | { id: string; extra: Schemas['CountExtra'] };

function LimitWarnings({ count }: { count: OpenCount }): ReactElement[] {
  const formatter = useFormatter();
  return [
    { noun: 'pieces', usedCount: count.scannedIds.length, limit: MAX_SCANNED_ITEMS },
    { noun: 'unknown codes', usedCount: count.unknownCodes.length, limit: MAX_UNKNOWN_CODES },
  ]
    .filter(({ usedCount, limit }) => usedCount >= limit * LIMIT_WARNING_FRACTION)
    .map(({ noun, usedCount, limit }) => (
      <Banner
        key={noun}
        tone="warning"
        message={`A count holds ${formatter.formatNumber(limit)} ${noun}. There is room for ${formatter.formatNumber(limit - usedCount)} more.`}
      />
    ));
}

export function CountScanScreen({ count }: { count: OpenCount }): ReactElement {
  const formatter = useFormatter();
  const { localValues } = useWorkspace();
  const items = useTable('items');
  const branches = useTable('branches');
  const [, updateCount] = useLocalValue(OPEN_COUNT);
  const { finishCount, discardCount, isFinishing } = useCountActions(count);
  const [query, setQuery] = useState('');
  const [feedback, setFeedback] = useState<ScanFeedback | null>(null);
  const [listName, setListName] = useState<ListName>('counted');
  const isSearching = query.trim() !== '';

  const expected = getExpectedStock(items, count.scope);
  const progress = useMemo(() => calculateProgress(count, expected), [count, expected]);
  const extraEntries = listCountExtras(items, {
    ...buildCountInput(count),
    scannedIds: progress.otherIds,
  }).map((extra) => ({ id: getExtraKey(extra), extra }));
  const unscannedCount = expected.entriesById.size - progress.countedItems.length;
  // This list alone reads every expected item, so it is built only when shown, after the feedback.
  const deferredIds = useDeferredValue(count.scannedIds);
  const unscannedItems = useMemo(
    () => (listName === 'unscanned' ? listUnscannedItems(expected, deferredIds) : []),
    [listName, expected, deferredIds],
  );
  const entriesByList: Record<ListName, ListEntry[]> = {
    counted: progress.countedItems,
    unscanned: unscannedItems,
    unexpected: extraEntries,
  };

  /** `record` gets the stored count, because two scans can arrive before the next render. */
  function applyScan(record: (current: OpenCount) => ScanOutcome): boolean {
    const outcome = record(localValues.getValue(OPEN_COUNT) ?? count);
    if (outcome.count !== count) updateCount(() => outcome.count);
    setFeedback(outcome.feedback);
    setQuery('');
    return outcome.feedback.tone === 'positive';
  }

  const isExpected = (item: Item): boolean => expected.entriesById.has(item.id);

  function handleCode(code: string): boolean {
    // Enter on part of a name leaves its matches on screen, and records no unknown code.
    const isPartialMatch =
      isSearching &&
      !findItemByCode(items, code) &&
      searchItems(items, code, isExpected).items.length > 0;
    return !isPartialMatch && applyScan((current) => recordCode(current, code, items, branches));
  }

  function renderUndoButton(key: string, code: string): ReactElement {
    return (
      <IconButton
        icon={Undo2}
        label={`Undo scan of ${code}`}
        variant="plain"
        color="muted"
        onPress={() => {
          updateCount((current) => current && removeScan(current, key));
          setFeedback({ tone: 'accent', title: 'Scan undone.', message: code });
        }}
      />
    );
  }

  function renderRow(entry: ListEntry): ReactElement {
    if ('extra' in entry) {
      return (
        <ExtraRow extra={entry.extra} accessory={renderUndoButton(entry.id, entry.extra.code)} />
      );
    }
    return listName === 'counted' ? (
      <CompactItemRow item={entry} accessory={renderUndoButton(entry.id, entry.sku)} />
    ) : (
      <ItemRow item={entry} onPress={() => router.push(`/items/${entry.id}`)} />
    );
  }

  return (
    <ListScreen
      title="Counting"
      label={formatScopeLabel(count.scope, branches)}
      actions={<IconButton icon={Trash2} label="Discard count" onPress={discardCount} />}
      toolbar={
        <>
          <ScanBar startsScanning query={query} onChangeQuery={setQuery} onCode={handleCode} />
          {feedback && <ScanFeedbackBanner feedback={feedback} />}
        </>
      }
      listHeader={
        !isSearching && (
          <>
            <LimitWarnings count={count} />
            <ChipRow>
              <ChoiceChips<ListName>
                options={[
                  { value: 'counted', label: 'Counted' },
                  {
                    value: 'unscanned',
                    label: `To find · ${formatter.formatNumber(unscannedCount)}`,
                  },
                  {
                    value: 'unexpected',
                    label: `Unexpected · ${formatter.formatNumber(extraEntries.length)}`,
                  },
                ]}
                value={listName}
                onChange={setListName}
              />
            </ChipRow>
          </>
        )
      }
      scrollResetKey={`${listName} ${query}`}
      rows={isSearching ? [] : entriesByList[listName]}
      renderRow={renderRow}
      emptyState={
        isSearching ? (
          <VStack>
            <ItemSearchResults
              query={query}
              isSelectable={isExpected}
              onSelect={(item) => applyScan((current) => recordItem(current, item, branches))}
            />
          </VStack>
        ) : (
          <Text color="muted" align="center" style={{ padding: SPACING.gutter }}>
            {EMPTY_MESSAGES[listName]}
          </Text>
        )
      }
      footer={
        <CountProgressSummary
          expected={expected}
          progress={progress}
          accessory={
            <Button
              label="Finish"
              icon={Check}
              isLoading={isFinishing}
              onPress={() => finishCount(unscannedCount)}
            />
          }
        />
      }
    />
  );
}
