import { router } from 'expo-router';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement, ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import type { Schemas } from '@/domain/types';
import { useRow } from '@/hooks/useReplica';
import { ItemRow } from '@/screens/shared/ItemRow';

type CountExtra = Schemas['CountExtra'];

const REASON_LABELS: Record<CountExtra['reason'], string> = {
  other_branch: 'Other branch',
  other_category: 'Other category',
  sold: 'Sold',
  not_in_stock: 'Not in stock',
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
  const sharedProps = {
    accessory,
    detail: <Badge label={REASON_LABELS[reason]} tone="warning" />,
    onPress: itemId === null ? undefined : () => router.push(`/items/${itemId}`),
  };
  return item ? (
    <ItemRow item={item} {...sharedProps} />
  ) : (
    <Row
      title={code}
      leading={<IconTile icon={CircleQuestionMark} tone="warning" size={46} />}
      {...sharedProps}
    />
  );
}
