import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
  return (
    <ScreenFrame {...props}>
      <FlashList
        // A reused list can throw on a late layout event for a row that a filter has removed:
        // https://github.com/Shopify/flash-list/issues/2291
        key={scrollResetKey}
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
