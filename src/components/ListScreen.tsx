import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  type RefObject,
  use,
  useLayoutEffect,
  useRef,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import {
  ScreenFrame,
  type ScreenProps,
  useContentBottomPadding,
  useSyncRefreshControl,
} from './Screen';
import { VStack } from './Stack';

interface ListScreenProps<Entry> extends ScreenProps {
  rows: readonly Entry[];
  /** Rows are recycled, so the rendered component must keep no state of its own. */
  renderRow: (row: Entry) => ReactElement;
  /** Shown in place of the card when there are no rows. */
  emptyState: ReactElement;
  /** Scrolls with the list, above the card. */
  listHeader?: ReactNode;
  /** Scrolls with the list, below the card. */
  listFooter?: ReactNode;
  /** The list returns to its top when this changes: the search text and filters. */
  scrollResetKey?: string;
}

type LayoutSource = Pick<FlashListRef<unknown>, 'getLayout'>;

const ListRefContext = createContext<RefObject<LayoutSource | null>>({ current: null });

/**
 * FlashList throws on a layout event for a row that has left the data. It drops the row while
 * rendering, which for a deferred render is well before the commit, so only the list knows when.
 */
function ListCell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactElement {
  const listRef = use(ListRefContext);
  return (
    <View
      {...props}
      onLayout={(event) => {
        if (listRef.current?.getLayout(index)) onLayout?.(event);
      }}
    />
  );
}

/** A screen with one card of divided rows, of which only the visible ones are mounted. */
export function ListScreen<Entry extends { id: string }>({
  rows,
  renderRow,
  emptyState,
  listHeader,
  listFooter,
  scrollResetKey,
  ...props
}: ListScreenProps<Entry>): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = useContentBottomPadding(props);
  const refreshControl = useSyncRefreshControl();
  const surface = { backgroundColor: colors.card, borderColor: colors.divider };
  const listRef = useRef<FlashListRef<Entry>>(null);
  const appliedResetKey = useRef(scrollResetKey);
  useLayoutEffect(() => {
    // A layout effect also runs again when a frozen screen resumes, which must keep its offset.
    if (appliedResetKey.current === scrollResetKey) return;
    appliedResetKey.current = scrollResetKey;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);
  return (
    <ScreenFrame {...props}>
      <ListRefContext value={listRef}>
        <FlashList
          ref={listRef}
          CellRendererComponent={ListCell}
          data={rows}
          keyExtractor={(row) => row.id}
          renderItem={({ item, index }) => (
            <View
              style={[
                styles.cell,
                surface,
                index === 0 && styles.first,
                index === rows.length - 1 && styles.last,
              ]}
            >
              {renderRow(item)}
            </View>
          )}
          ListHeaderComponent={
            listHeader ? <VStack style={styles.header}>{listHeader}</VStack> : null
          }
          ListFooterComponent={
            listFooter ? <VStack style={styles.footer}>{listFooter}</VStack> : null
          }
          ListEmptyComponent={emptyState}
          // The default would hide a new first row above the top edge.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          refreshControl={refreshControl}
          contentContainerStyle={{ paddingHorizontal: SPACING.gutter, paddingBottom }}
        />
      </ListRefContext>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  cell: { borderLeftWidth: 1, borderRightWidth: 1, borderBottomWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  header: { paddingTop: 2, paddingBottom: SPACING.section },
  footer: { paddingTop: SPACING.section },
});
