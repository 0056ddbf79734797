import { useMemo, useState } from 'react';

import { type AppForm, useAppForm } from '@/hooks/useAppForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useBusiness, useCurrentBranch, useTable } from '@/hooks/useReplica';
import { useToday } from '@/hooks/useToday';

import { listCategories } from './itemFacets';
import {
  createItemDefaults,
  createItemSchema,
  type ItemFormOutput,
  type ItemFormValues,
} from './itemForm';

export type ItemForm = AppForm<ItemFormValues, ItemFormOutput>;

interface ItemFormOptions {
  /** Read on the first render only. */
  initialValues?: Partial<ItemFormValues>;
  /** `initialOutput` is what the form held when it opened, if that was valid. */
  onSubmit: (output: ItemFormOutput, initialOutput?: ItemFormOutput) => Promise<void> | void;
  onSaved: () => void;
}

/** The form of one item. Show it with `ItemFields` and `ItemPriceSummary`. */
export function useItemForm({ initialValues, onSubmit, onSaved }: ItemFormOptions): ItemForm {
  const formatter = useFormatter();
  const { makingMode } = useBusiness();
  const [branch] = useCurrentBranch();
  const today = useToday();
  const categories = listCategories(useTable('items'));
  const schema = useMemo(() => createItemSchema(formatter, categories), [formatter, categories]);
  const [defaultValues] = useState(() =>
    createItemDefaults({ makingMode, branchId: branch.id, acquiredOn: today, ...initialValues }),
  );
  return useAppForm({
    schema,
    defaultValues,
    onSubmit: (output) => onSubmit(output, schema.safeParse(defaultValues).data),
    onSaved,
    fieldByErrorCode: { duplicate_sku: 'sku', duplicate_barcode: 'barcode' },
  });
}
