import { router } from 'expo-router';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement, ReactNode } from 'react';

import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import type { Schemas } from '@/domain/types';
import { useRow } from '@/hooks/useReplica';
import { CompactItemRow } from '@/screens/shared/CompactItemRow';

type CountExtra = Schemas['CountExtra'];

const REASON_LABELS: Record<CountExtra['reason'], string> = {
  other_branch: 'Belongs to another branch',
  other_category: 'In another category',
  sold: 'Recorded as sold',
  not_in_stock: 'Not recorded as in stock',
  unknown_code: 'Unknown code',
};

/** An item's id, or the unknown code. */
export function getExtraKey(extra: CountExtra): string {
  return extra.itemId ?? extra.code;
}

interface ExtraRowProps {
  extra: CountExtra;
  accessory?: ReactNode;
}

/** Something that was scanned but not expected, with the reason. */
export function ExtraRow({ extra, accessory }: ExtraRowProps): ReactElement {
  const { itemId, code, reason } = extra;
  const item = useRow('items', itemId);
  const onPress = itemId === null ? undefined : () => router.push(`/items/${itemId}`);
  return item ? (
    <CompactItemRow
      item={item}
      caption={REASON_LABELS[reason]}
      accessory={accessory}
      onPress={onPress}
    />
  ) : (
    <Row
      title={code}
      subtitle={REASON_LABELS[reason]}
      leading={<IconTile icon={CircleQuestionMark} tone="warning" size={46} />}
      accessory={accessory}
      onPress={onPress}
    />
  );
}
