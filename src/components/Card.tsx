import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { HStack, VStack } from './Stack';
import { Text } from './Text';

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.divider }} />;
}

/** A padded card whose children are stacked with the standard gap. */
export function Card({ style, ...props }: ViewProps): ReactElement {
  const { colors } = useTheme();
  const surface = { backgroundColor: colors.card, borderColor: colors.divider };
  return <VStack style={[styles.card, styles.padded, surface, style]} {...props} />;
}

/** The one card of a screen that holds its lead figure. */
export function MainCard({ style, ...props }: ViewProps): ReactElement {
  const { colors, cardShadow, isDark } = useTheme();
  const surface = {
    backgroundColor: colors.mainCard,
    borderColor: isDark ? colors.border : colors.divider,
    borderRadius: RADII.mainCard,
    boxShadow: cardShadow,
  };
  return <Card style={[surface, style]} {...props} />;
}

/** A card of rows with a divider between each two. For long lists, use `ListScreen`. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        styles.clipped,
        { backgroundColor: colors.card, borderColor: colors.divider },
      ]}
    >
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface SectionProps extends PropsWithChildren {
  title: string;
  /** Shown at the right of the title. */
  accessory?: ReactNode;
}

export function Section({ title, accessory, children }: SectionProps): ReactElement {
  return (
    <VStack gap={SPACING.inline} style={styles.section}>
      <HStack justify="space-between">
        <Text variant="label" role="heading" style={styles.sectionTitle}>
          {title}
        </Text>
        {accessory}
      </HStack>
      {children}
    </VStack>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderWidth: 1 },
  padded: { padding: SPACING.gutter },
  clipped: { overflow: 'hidden' },
  section: { marginTop: 4 },
  sectionTitle: { flexShrink: 1 },
});
