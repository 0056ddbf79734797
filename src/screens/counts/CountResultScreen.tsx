import { router, useLocalSearchParams } from 'expo-router';
import Gem from 'lucide-react-native/icons/gem';
import SearchX from 'lucide-react-native/icons/search-x';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { SegmentedControl } from '@/components/form/SegmentedField';
import { MissingRowScreen } from '@/components/History';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListScreen } from '@/components/ListScreen';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { HEIGHTS, SPACING } from '@/constants/theme';
import { sumGrossWeight } from '@/domain/counts';
import { splitIntoIdBatches } from '@/domain/itemBatches';
import { ITEM_STATUS_LABELS } from '@/domain/labels';
import type { CountSession, Item, Schemas } from '@/domain/types';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import { useRowLookup } from '@/hooks/useHistory';
import { usePermission, useTable } from '@/hooks/useReplica';
import { useWorkspace } from '@/hooks/useWorkspace';
import { CompactItemRow } from '@/screens/shared/CompactItemRow';
import { confirmAction, showToast } from '@/stores/feedback';

import { formatScopeLabel, listMarkableItems } from './countResults';
import { CountSummaryCard } from './CountSummaryCard';
import { ExtraRow, getExtraKey } from './ExtraRow';
import { sortItemsBySku } from './openCount';

type ListName = 'missing' | 'unexpected';
/** An entry with only an `id` is a missing item that has left the replica. */
type ListEntry = { id: string; item?: Item; extra?: Schemas['CountExtra'] };

function MarkMissingButton({ count, items }: { count: CountSession; items: Item[] }): ReactElement {
  const workspace = useWorkspace();
  const formatter = useFormatter();
  const itemCount = formatter.formatCount(items.length, 'piece');
  const [markMissing, isMarking] = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Mark ${itemCount} missing?`,
      message: `${formatter.formatWeight(sumGrossWeight(items))} will leave your stock. You can restore a piece if it turns up.`,
      confirmLabel: 'Mark missing',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const note = `Not found in the count of ${formatter.formatDateTime(count.closedAt, 'D MMM YYYY')}`;
    for (const itemIds of splitIntoIdBatches(items)) {
      await workspace.submit('mark_items_missing', { itemIds, note });
    }
    showToast(`${itemCount} marked missing`);
  });
  return (
    <Button
      label={items.length > 0 ? `Mark ${itemCount} missing` : 'Tick the pieces to mark missing'}
      variant="destructive"
      icon={SearchX}
      isDisabled={items.length === 0}
      isLoading={isMarking}
      onPress={markMissing}
    />
  );
}

function CountResult({ count }: { count: CountSession }): ReactElement {
  const formatter = useFormatter();
  const items = useTable('items');
  const counts = useTable('countSessions');
  const branches = useTable('branches');
  const isOwner = usePermission('administer');
  const [listName, setListName] = useState<ListName>(
    count.missingIds.length === 0 && count.extras.length > 0 ? 'unexpected' : 'missing',
  );
  const [excludedIds, setExcludedIds] = useState<ReadonlySet<string>>(new Set());

  const missingItems = useMemo(
    () => sortItemsBySku(count.missingIds.flatMap((id) => items.get(id) ?? [])),
    [count, items],
  );
  const markableItems = useMemo(
    () => new Set(isOwner ? listMarkableItems(count, missingItems, counts.getAll()) : []),
    [isOwner, count, missingItems, counts],
  );
  const entriesByList = useMemo<Record<ListName, ListEntry[]>>(
    () => ({
      missing: [
        ...missingItems.map((item) => ({ id: item.id, item })),
        ...count.missingIds.filter((id) => !items.get(id)).map((id) => ({ id })),
      ],
      unexpected: count.extras.map((extra) => ({ id: getExtraKey(extra), extra })),
    }),
    [count, items, missingItems],
  );

  function toggleItem(id: string): void {
    const ids = new Set(excludedIds);
    if (!ids.delete(id)) ids.add(id);
    setExcludedIds(ids);
  }

  function renderRow({ id, item, extra }: ListEntry): ReactElement {
    if (extra) return <ExtraRow extra={extra} />;
    const openItem = (): void => router.push(`/items/${id}`);
    if (!item) {
      return (
        <Row
          title="Sold or deleted since"
          leading={<IconTile icon={Gem} tone="muted" size={46} />}
          onPress={openItem}
        />
      );
    }
    const isChecked = !excludedIds.has(id);
    const checkbox = markableItems.has(item) && (
      <Touchable
        role="checkbox"
        aria-label={`Mark ${item.sku} missing`}
        aria-checked={isChecked}
        onPress={() => toggleItem(id)}
        style={styles.checkbox}
      >
        <Icon
          glyph={isChecked ? SquareCheck : Square}
          color={isChecked ? 'accent' : 'muted'}
          size={24}
        />
      </Touchable>
    );
    return (
      <CompactItemRow
        item={item}
        caption={
          item.status === 'in_stock'
            ? undefined
            : `Now ${ITEM_STATUS_LABELS[item.status].toLowerCase()}`
        }
        accessory={checkbox}
        onPress={openItem}
      />
    );
  }

  return (
    <ListScreen
      title="Count result"
      label={formatScopeLabel(count, branches)}
      listHeader={
        <>
          <CountSummaryCard count={count} />
          <SegmentedControl<ListName>
            label="Differences"
            options={[
              {
                value: 'missing',
                label: `Missing · ${formatter.formatNumber(count.missingIds.length)}`,
              },
              {
                value: 'unexpected',
                label: `Unexpected · ${formatter.formatNumber(count.extras.length)}`,
              },
            ]}
            value={listName}
            onChange={setListName}
          />
        </>
      }
      rows={entriesByList[listName]}
      renderRow={renderRow}
      emptyState={
        <Text color="muted" align="center" style={styles.emptyMessage}>
          {listName === 'missing' ? 'Every piece was found.' : 'Nothing unexpected was scanned.'}
        </Text>
      }
      footer={
        listName === 'missing' &&
        markableItems.size > 0 && (
          <MarkMissingButton
            count={count}
            items={[...markableItems].filter((item) => !excludedIds.has(item.id))}
          />
        )
      }
    />
  );
}

export function CountResultScreen(): ReactElement {
  const lookup = useRowLookup('countSessions', useLocalSearchParams<{ id: string }>().id);
  return lookup.row ? (
    <CountResult count={lookup.row} />
  ) : (
    <MissingRowScreen noun="Count" lookup={lookup} />
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: HEIGHTS.touchTarget,
    height: HEIGHTS.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  emptyMessage: { padding: SPACING.gutter },
});
