import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import Hammer from 'lucide-react-native/icons/hammer';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scale from 'lucide-react-native/icons/scale';
import SearchX from 'lucide-react-native/icons/search-x';
import Truck from 'lucide-react-native/icons/truck';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { RowGroup, Section } from '@/components/Card';
import type { IconGlyph } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import type { Tone } from '@/constants/theme';
import { formatCoordinates } from '@/domain/coordinates';
import type { Formatter } from '@/domain/formatter';
import { getShortReference } from '@/domain/ids';
import { getBranchName } from '@/domain/replica';
import type { Table } from '@/domain/table';
import type { Branch, Item, ItemMovement } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';
import { usePermission, useTable } from '@/hooks/useReplica';

interface MovementSummary {
  title: string;
  icon: IconGlyph;
  tone?: Tone;
}

function summarizeMovement(
  movement: ItemMovement,
  branches: Table<Branch>,
  formatter: Formatter,
): MovementSummary {
  const document = movement.refNumber ?? getShortReference(movement.refId ?? '');
  switch (movement.reason ?? movement.type) {
    case 'opening':
      return { title: 'Added to stock', icon: PackagePlus };
    case 'purchase':
      return { title: `Received on ${document}`, icon: PackagePlus };
    case 'reserve':
      return { title: `Reserved on ${document}`, icon: Bookmark };
    case 'release':
      return { title: `Released from ${document}`, icon: BookmarkX };
    case 'sale':
    case 'review':
      return { title: `Sold on ${document}`, icon: ReceiptText, tone: 'warning' };
    case 'void':
      return { title: `Returned by voiding ${document}`, icon: Undo };
    case 'dispatch':
      return { title: `Sent to ${getBranchName(branches, movement.toBranch)}`, icon: Truck };
    case 'arrival': {
      const title = `Arrived from ${getBranchName(branches, movement.fromBranch)}`;
      return { title, icon: ArrowLeftRight };
    }
    case 'cancel':
      return { title: 'Transfer cancelled', icon: Undo };
    case 'damage':
      return { title: 'Marked damaged', icon: Hammer, tone: 'negative' };
    case 'missing':
      return { title: 'Marked missing', icon: SearchX, tone: 'negative' };
    case 'restore':
      return { title: 'Restored to stock', icon: PackageCheck, tone: 'positive' };
    case 'reweigh':
      return { title: `Reweighed at ${formatter.formatWeight(movement.netWt)} net`, icon: Scale };
    default:
      return { title: 'Stock adjusted', icon: Scale };
  }
}

function MovementRow({ movement }: { movement: ItemMovement }): ReactElement {
  const formatter = useFormatter();
  const branches = useTable('branches');
  const { reason, refId, fromBranch, toBranch, note } = movement;
  const isPurchase = reason === 'purchase';
  const canOpenDocument = usePermission(isPurchase ? 'manageStock' : 'sell');
  const { title, icon, tone } = summarizeMovement(movement, branches, formatter);
  const branchId = reason === 'dispatch' ? fromBranch : (toBranch ?? fromBranch);
  const lines = [
    `${formatter.formatDateTime(movement.at)} · ${movement.memberName}`,
    getBranchName(branches, branchId),
    formatCoordinates(movement),
    note && `“${note}”`,
  ];
  return (
    <Row
      title={title}
      subtitle={lines.filter(Boolean).join('\n')}
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={
        refId !== null && canOpenDocument
          ? () => router.push(isPurchase ? `/purchases/${refId}` : `/sales/${refId}`)
          : undefined
      }
    />
  );
}

export function ItemMovements({ item }: { item: Item }): ReactElement {
  return (
    <Section title="Movements">
      <RowGroup>
        {[...item.movements].reverse().map((movement) => (
          <MovementRow key={movement.id} movement={movement} />
        ))}
      </RowGroup>
    </Section>
  );
}
