import { router, useLocalSearchParams } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Gem from 'lucide-react-native/icons/gem';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Truck from 'lucide-react-native/icons/truck';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionMenu } from '@/components/ActionMenu';
import { Banner } from '@/components/Banner';
import { Button, type ButtonProps } from '@/components/Button';
import { Card, RowGroup, Section } from '@/components/Card';
import { AmountLine } from '@/components/Figures';
import { MissingRowScreen } from '@/components/History';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { HStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { getShortReference } from '@/domain/ids';
import { getBranchName } from '@/domain/replica';
import type { Item } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';
import { useRowLookup } from '@/hooks/useHistory';
import { usePermission, useTable } from '@/hooks/useReplica';

import { ItemGallery } from './ItemGallery';
import { ItemMovements } from './ItemMovements';
import { ItemPriceCard } from './ItemPriceCard';
import { PhotoUploadBanner } from './PhotoUploadBanner';
import { type StatusChange, StatusChangeSheet } from './StatusChangeSheet';
import { useItemActions } from './useItemActions';

/** The header may cut a longer name short, so Details repeats it in full. */
const HEADER_NAME_LENGTH = 28;

/** Names the document or the transfer that holds the item. */
function HolderBanner({ item }: { item: Item }): ReactElement | null {
  const branches = useTable('branches');
  const canOpenSale = usePermission('sell');
  const { status, holderId } = item;
  if (status === 'in_transit') {
    const origin = getBranchName(branches, item.branchId);
    const destination = getBranchName(branches, item.toBranchId);
    return (
      <Banner tone="gold" icon={Truck} title={`On its way from ${origin} to ${destination}`} />
    );
  }
  if (holderId === null) return null;
  const number = item.holderNumber ?? getShortReference(holderId);
  const isSold = status === 'sold';
  return (
    <Banner
      tone={isSold ? 'warning' : 'accent'}
      icon={isSold ? ReceiptText : Bookmark}
      title={isSold ? `Sold on invoice ${number}` : `Reserved on order ${number}`}
      onPress={canOpenSale ? () => router.push(`/sales/${holderId}`) : undefined}
    />
  );
}

function StoneList({ stones }: Pick<Item, 'stones'>): ReactElement {
  const formatter = useFormatter();
  return (
    <Section title="Stones">
      <RowGroup>
        {stones.map(({ type, count, carat, value }, index) => (
          <Row
            key={index}
            title={type}
            subtitle={`${formatter.formatCount(count, 'stone')} · ${formatter.formatQuantity(carat, 'ct')}`}
            leading={<IconTile icon={Gem} tone="positive" />}
            value={formatter.formatMoney(value)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function ItemFacts({ item }: { item: Item }): ReactElement {
  const formatter = useFormatter();
  const canSeeCost = usePermission('manageStock');
  return (
    <Section title="Details">
      <Card>
        {item.name.length > HEADER_NAME_LENGTH && <Text variant="title">{item.name}</Text>}
        <AmountLine label="SKU" value={item.sku} />
        {item.barcode !== null && <AmountLine label="Barcode" value={item.barcode} />}
        <AmountLine label="Acquired" value={formatter.formatDate(item.acquiredOn)} />
        {canSeeCost && (
          <AmountLine
            label="Cost"
            value={item.cost === null ? 'Not recorded' : formatter.formatMoney(item.cost)}
          />
        )}
      </Card>
    </Section>
  );
}

function ActionButtons({ buttons }: { buttons: ButtonProps[] }): ReactElement {
  return (
    <HStack wrap>
      {buttons.map((button, index) =>
        index < buttons.length - 1 ? (
          <Button key={button.label} variant="secondary" {...button} />
        ) : (
          <View key={button.label} style={styles.mainAction}>
            <Button {...button} />
          </View>
        ),
      )}
    </HStack>
  );
}

function ItemDetail({ item }: { item: Item }): ReactElement {
  const [statusChange, setStatusChange] = useState<StatusChange | null>(null);
  const { buttons, menuActions } = useItemActions(item, setStatusChange);
  return (
    <Screen
      title={item.name}
      label={`${item.sku} · ${item.category}`}
      actions={<ActionMenu title={item.name} actions={menuActions} />}
      footer={buttons.length > 0 && <ActionButtons buttons={buttons} />}
    >
      <HolderBanner item={item} />
      <ItemGallery item={item} />
      <PhotoUploadBanner itemId={item.id} />
      <ItemPriceCard item={item} />
      {item.stones.length > 0 && <StoneList stones={item.stones} />}
      <ItemFacts item={item} />
      <ItemMovements item={item} />
      {statusChange && (
        <StatusChangeSheet item={item} type={statusChange} onClose={() => setStatusChange(null)} />
      )}
    </Screen>
  );
}

export function ItemDetailScreen(): ReactElement {
  const lookup = useRowLookup('items', useLocalSearchParams<{ id: string }>().id);
  if (!lookup.row) return <MissingRowScreen noun="Piece" lookup={lookup} />;
  return <ItemDetail item={lookup.row} />;
}

const styles = StyleSheet.create({
  // With large text it wraps to a line of its own, where `flex: 1` would squeeze its label.
  mainAction: { flexGrow: 1 },
});
