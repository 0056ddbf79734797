import { useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormScreen } from '@/components/form/Form';
import { MissingRowScreen } from '@/components/History';
import { navigateBack } from '@/components/ScreenHeader';
import { RuleError } from '@/domain/errors';
import type { Formatter } from '@/domain/formatter';
import { requireUniqueCodes } from '@/domain/items';
import type { Item, PurchaseLine } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';
import { useTable } from '@/hooks/useReplica';
import { ItemFields } from '@/screens/items/ItemFields';
import {
  buildNewItem,
  convertItemToFormValues,
  type ItemFormValues,
} from '@/screens/items/itemForm';
import { ItemPriceSummary } from '@/screens/items/ItemPriceSummary';
import { useItemForm } from '@/screens/items/useItemForm';

import { buildItemPreview, calculateEntryLimit } from './receipt';
import { useReceiptDraft } from './useReceiptDraft';
import { type OrderProps, withOrder } from './withOrder';

/** The first item starts from its order line, and each later one from the item before it. */
function getSharedValues(
  line: PurchaseLine,
  previousItem: Item | undefined,
  formatter: Formatter,
): Partial<ItemFormValues> {
  if (!previousItem) {
    const alloy =
      line.metal && line.purity ? { metal: line.metal, purity: String(line.purity) } : {};
    return { name: line.description, category: line.category ?? '', ...alloy };
  }
  const { name, category, metal, purity, makingMode, makingValue } = convertItemToFormValues(
    previousItem,
    formatter,
  );
  return { name, category, metal, purity, makingMode, makingValue };
}

interface ReceiptItemFormProps extends OrderProps {
  line: PurchaseLine;
  /** Omit it to enter a new item. */
  itemId: string | undefined;
  onNext: () => void;
}

function ReceiptItemForm({ order, line, itemId, onNext }: ReceiptItemFormProps): ReactElement {
  const formatter = useFormatter();
  const items = useTable('items');
  const { entries, saveEntries } = useReceiptDraft(order);
  // Read once, so that saving does not renumber the form while it is leaving.
  const [lineItems] = useState(() =>
    entries
      .filter(({ lineId }) => lineId === line.id)
      .map((entry) => buildItemPreview(entry, order)),
  );
  const editedItem = lineItems.find(({ id }) => id === itemId);
  const previousItem = editedItem ? undefined : lineItems[lineItems.length - 1];
  const itemNumber = (editedItem ? lineItems.indexOf(editedItem) : lineItems.length) + 1;
  const entryLimit = calculateEntryLimit(line);
  const hasNextItem = !editedItem && itemNumber < entryLimit;
  const form = useItemForm({
    initialValues: editedItem
      ? convertItemToFormValues(editedItem, formatter)
      : getSharedValues(line, previousItem, formatter),
    onSubmit: async (output) => {
      if (!editedItem && itemNumber > entryLimit) {
        throw new RuleError('over_receipt', 'Every piece that is due has been entered.');
      }
      const item = buildNewItem(output);
      const otherItems = entries
        .filter((entry) => entry.item.id !== item.id)
        .map((entry) => buildItemPreview(entry, order));
      // Checked now, so that a duplicate cannot fail the whole receipt later.
      requireUniqueCodes(item, items.applyChanges(otherItems));
      await saveEntries([{ lineId: line.id, item }]);
    },
    onSaved: hasNextItem ? onNext : navigateBack,
  });
  return (
    <FormScreen
      title={editedItem ? 'Edit piece' : `Piece ${itemNumber} of ${entryLimit}`}
      label={line.description}
      actions={previousItem && <Button variant="link" label="Done" onPress={navigateBack} />}
      form={form}
      submitLabel={hasNextItem ? 'Save and add next' : 'Save piece'}
      summary={<ItemPriceSummary form={form} />}
    >
      {previousItem && (
        <Banner
          tone="positive"
          icon={CircleCheck}
          title={`Piece ${lineItems.length} saved.`}
          message={`${previousItem.sku} · ${formatter.formatWeight(previousItem.grossWt)}`}
        />
      )}
      <ItemFields form={form} focusesWeight={previousItem !== undefined} />
    </FormScreen>
  );
}

function ReceiptItem({ order }: OrderProps): ReactElement {
  const { lineId, itemId } = useLocalSearchParams<{ lineId?: string; itemId?: string }>();
  const [formKey, setFormKey] = useState(0);
  const line = order.lines.find(({ id, kind }) => id === lineId && kind === 'item');
  if (!line) return <MissingRowScreen noun="Order line" />;
  return (
    <ReceiptItemForm
      key={formKey}
      order={order}
      line={line}
      itemId={itemId}
      onNext={() => setFormKey(formKey + 1)}
    />
  );
}

export const ReceiptItemScreen = withOrder(ReceiptItem);
