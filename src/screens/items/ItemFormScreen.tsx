import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useEffect, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Card, Section } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/Form';
import { TextField } from '@/components/form/TextField';
import { MissingRowScreen } from '@/components/History';
import { Screen } from '@/components/Screen';
import { navigateBack } from '@/components/ScreenHeader';
import { pickChangedFields } from '@/domain/changedFields';
import { describeItemState, isItemEditable } from '@/domain/items';
import type { Item } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';
import { useRow, useTable } from '@/hooks/useReplica';
import { useToday } from '@/hooks/useToday';
import { useWorkspace } from '@/hooks/useWorkspace';
import { BranchField } from '@/screens/shared/BranchField';
import { showError, showToast } from '@/stores/feedback';

import { ItemFields } from './ItemFields';
import { convertItemToFormValues, type ItemFormOutput } from './itemForm';
import { ItemPriceSummary } from './ItemPriceSummary';
import { PhotoFields } from './PhotoFields';
import { type ItemForm, useItemForm } from './useItemForm';

/** The stack's depth with an item's detail screen and its form above the tabs. */
const EDIT_STACK_DEPTH = 3;

/** An existing item changes branch only by transfer. */
function StockFields({ form, isNew }: { form: ItemForm; isNew: boolean }): ReactElement {
  const { control } = form;
  const { currencySymbol } = useFormatter();
  const today = useToday();
  return (
    <Section title="Stock">
      <Card>
        {isNew && <BranchField control={control} name="branchId" label="Branch" />}
        <DateField control={control} name="acquiredOn" label="Acquired on" maximumDate={today} />
        <TextField
          control={control}
          name="cost"
          label="Cost"
          kind="decimal"
          placeholder="Optional"
          unit={currencySymbol}
          hint="What you paid. Sales staff can't see it."
          onSubmit={form.submit}
        />
      </Card>
    </Section>
  );
}

function ItemFormScreen({ item }: { item?: Item }): ReactElement {
  const workspace = useWorkspace();
  const { photoQueue } = workspace;
  const formatter = useFormatter();
  const navigation = useNavigation();

  /** An item opened from another list, such as a count's or Ageing stock, returns to that list. */
  function returnToList(): void {
    const stackDepth = navigation.getState()?.routes.length ?? 0;
    if (item && stackDepth > EDIT_STACK_DEPTH) router.dismiss(2);
    else router.dismissTo('/inventory');
  }

  async function saveItem(output: ItemFormOutput, initialOutput?: ItemFormOutput): Promise<void> {
    if (item) {
      const { branchId, ...changes } = initialOutput
        ? pickChangedFields(initialOutput, output)
        : output;
      if (Object.keys(changes).length === 0) return;
      await workspace.submit('update_item', { ...changes, id: item.id });
    } else {
      await workspace.submit('create_item', output);
    }
    showToast(item ? `${output.name} saved` : `${output.name} added as ${output.sku}`);
    // The item is stored by now, so a failure here must not invite a second save.
    photoQueue.enqueuePhotos(output.photoIds).catch(showError);
    photoQueue
      .discardPhotos(({ id, itemId }) => itemId === output.id && !output.photoIds.includes(id))
      .catch(showError);
  }

  const form = useItemForm({
    initialValues: item && convertItemToFormValues(item, formatter),
    onSubmit: saveItem,
    onSaved: returnToList,
  });

  const formItemId = form.getValues('id');
  useEffect(
    () => () => {
      photoQueue
        .discardPhotos(({ itemId, status }) => itemId === formItemId && status === 'draft')
        .catch(showError);
    },
    [photoQueue, formItemId],
  );

  return (
    <FormScreen
      title={item ? 'Edit piece' : 'Add piece'}
      label={item?.sku ?? 'Inventory'}
      form={form}
      submitLabel="Save piece"
      summary={<ItemPriceSummary form={form} />}
    >
      {item && item.status !== 'in_stock' && (
        <Banner
          tone="accent"
          icon={Info}
          message="Weight, metal and purity can change only while the piece is in stock."
        />
      )}
      <PhotoFields form={form} />
      <ItemFields form={form} />
      <StockFields form={form} isNew={!item} />
    </FormScreen>
  );
}

export function AddItemScreen(): ReactElement {
  return <ItemFormScreen />;
}

export function EditItemScreen(): ReactElement {
  const currentItem = useRow('items', useLocalSearchParams<{ id: string }>().id);
  const branches = useTable('branches');
  // A sale on another client must not close the form over typed text; saving reports it.
  const [item] = useState(currentItem);
  if (!item) return <MissingRowScreen noun="Piece" />;
  if (isItemEditable(item)) return <ItemFormScreen item={item} />;
  return (
    <Screen title="Edit piece" label={item.sku}>
      <EmptyState
        icon={Lock}
        title="This piece can't be edited"
        message={describeItemState(item, branches)}
        action={{ label: 'Go back', variant: 'secondary', onPress: navigateBack }}
      />
    </Screen>
  );
}
