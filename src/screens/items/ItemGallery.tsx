import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge, type BadgeProps } from '@/components/Badge';
import { IconButton } from '@/components/Button';
import { GradientFill } from '@/components/Gradient';
import { JewelleryIcon } from '@/components/JewelleryIcon';
import { Overlay } from '@/components/Overlay';
import { HStack } from '@/components/Stack';
import { RADII, SPACING } from '@/constants/theme';
import { formatPurityLabel, ITEM_STATUS_LABELS } from '@/domain/labels';
import { getBranchName, isPending } from '@/domain/replica';
import type { Item } from '@/domain/types';
import { useTable } from '@/hooks/useReplica';
import { useTheme } from '@/hooks/useTheme';
import { ITEM_STATUS_TONES } from '@/screens/shared/ItemRow';

import { PhotoPager } from './PhotoPager';

interface PhotoViewerProps {
  photoIds: readonly string[];
  initialIndex: number;
  onClose: () => void;
}

/** Shows the photos uncropped, over the whole window. */
function PhotoViewer({ onClose, ...pagerProps }: PhotoViewerProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const padding = { paddingTop: insets.top + SPACING.section, paddingBottom: insets.bottom };
  return (
    <Overlay onRequestClose={onClose}>
      <View
        role="dialog"
        aria-label="Photos"
        style={[styles.fill, padding, { backgroundColor: colors.camera }]}
      >
        <HStack justify="flex-end" style={styles.viewerHeader}>
          <IconButton icon={X} label="Close" variant="plain" color="onPrimary" onPress={onClose} />
        </HStack>
        <View style={styles.fill}>
          <PhotoPager {...pagerProps} contentFit="contain" onPressPhoto={onClose} />
        </View>
      </View>
    </Overlay>
  );
}

/** A badge's tint is translucent, so over a photo it needs a solid ground. */
function SolidBadge({ canShrink, ...props }: BadgeProps & { canShrink?: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.card }, canShrink && styles.shrinking]}>
      <Badge {...props} />
    </View>
  );
}

export function ItemGallery({ item }: { item: Item }): ReactElement {
  const { colors } = useTheme();
  const branchName = getBranchName(useTable('branches'), item.branchId);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const hasPhotos = item.photoIds.length > 0;
  const purityLabel = formatPurityLabel(item.metal, item.purity);
  const statusLabel = ITEM_STATUS_LABELS[item.status];
  return (
    <View
      style={[
        styles.frame,
        hasPhotos ? styles.photoFrame : styles.drawingFrame,
        { backgroundColor: colors.card, borderColor: colors.divider },
      ]}
    >
      <View style={styles.wash}>
        <GradientFill from={colors.glow} to={colors.goldFill} />
      </View>
      <JewelleryIcon category={item.category} size={112} />
      {hasPhotos && (
        <PhotoPager photoIds={item.photoIds} contentFit="cover" onPressPhoto={setViewedIndex} />
      )}
      <HStack justify="space-between" style={styles.badges}>
        <SolidBadge
          canShrink
          label={item.status === 'in_transit' ? statusLabel : `${statusLabel} · ${branchName}`}
          tone={ITEM_STATUS_TONES[item.status]}
          isPending={isPending(item)}
        />
        <SolidBadge
          label={purityLabel.endsWith('K') ? `${purityLabel} · ${item.purity}` : purityLabel}
          tone="gold"
        />
      </HStack>
      {viewedIndex !== null && (
        <PhotoViewer
          photoIds={item.photoIds}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.mainCard,
    overflow: 'hidden',
  },
  drawingFrame: { height: 164, paddingTop: 28 },
  photoFrame: { aspectRatio: 4 / 3 },
  wash: { position: 'absolute', inset: 0, opacity: 0.2 },
  badges: { position: 'absolute', top: 14, left: 14, right: 14, pointerEvents: 'none' },
  badge: { borderRadius: RADII.round },
  shrinking: { flexShrink: 1 },
  viewerHeader: { paddingHorizontal: SPACING.section },
});
