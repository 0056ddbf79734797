import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { AmountLine } from '@/components/Figures';
import { FieldRow } from '@/components/form/Field';
import { FormSheet } from '@/components/form/Form';
import { SegmentedControl } from '@/components/form/SegmentedField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { listOptions } from '@/domain/labels';
import { deriveLotId } from '@/domain/lots';
import { calculatePurchaseValue } from '@/domain/purchasing';
import type { RawLot } from '@/domain/types';
import { type AppForm, useAppForm } from '@/hooks/useAppForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useTable } from '@/hooks/useReplica';
import { listCategories } from '@/screens/items/itemFacets';
import { filterLots } from '@/screens/lots/lotSummary';
import { AlloyFields } from '@/screens/shared/AlloyFields';
import { LotChips } from '@/screens/shared/LotChips';

import { createLineDefaults, createLineSchema, hasAlloy, type LineFormValues } from './lineForm';
import { type LineInput, type LineKind, UNIT_BY_LINE_KIND } from './purchaseLines';

type LineForm = AppForm<LineFormValues, LineInput>;

const KIND_OPTIONS = listOptions<LineKind>({
  metal: 'Metal',
  stone: 'Stones',
  general: 'General',
  item: 'Pieces',
});

const LOT_PLACEHOLDERS: Record<RawLot['kind'], string> = {
  metal: 'Bullion',
  stone: 'Ruby',
  general: 'Ring boxes',
};

const COST_LABELS: Record<RawLot['unit'], string> = {
  g: 'Cost per gram',
  ct: 'Cost per carat',
  pc: 'Cost each',
};

interface LotFieldsProps {
  form: LineForm;
  kind: RawLot['kind'];
  branchId: string;
}

/** The description is part of a lot's identity, so the field says which lot the goods will join. */
function LotFields({ form, kind, branchId }: LotFieldsProps): ReactElement {
  const formatter = useFormatter();
  const lots = useTable('rawLots');
  const { control } = form;
  const [text, metal, purity] = useWatch({ control, name: ['description', 'metal', 'purity'] });
  const description = text.trim();
  const alloy = hasAlloy(kind) ? { metal, purity: Number(purity) } : { metal: null, purity: null };
  const targetLot = lots.get(deriveLotId({ branchId, kind, description, ...alloy }));
  const suggestions = filterLots(lots.getAll(), {
    branchId,
    kind,
    query: targetLot ? '' : description,
  });

  function selectLot(lot: RawLot): void {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('description', lot.description, options);
    if (lot.metal) form.setValue('metal', lot.metal, options);
    if (lot.purity) form.setValue('purity', String(lot.purity), options);
  }

  function getHint(): string {
    if (targetLot) {
      const quantity = formatter.formatQuantity(targetLot.weightOnHand, targetLot.unit);
      return `Adds to this lot, which holds ${quantity}.`;
    }
    return description
      ? 'Starts a new lot when it arrives.'
      : 'Names the lot that the goods go into.';
  }

  return (
    <>
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder={LOT_PLACEHOLDERS[kind]}
        hint={getHint()}
      />
      <LotChips lots={suggestions} selectedLot={targetLot} onSelect={selectLot} />
    </>
  );
}

function ItemLineFields({ form: { control } }: { form: LineForm }): ReactElement {
  const category = useWatch({ control, name: 'category' });
  const categories = new Set([...listCategories(useTable('items')), category].filter(Boolean));
  return (
    <>
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder="Lotus ring"
      />
      <SelectField
        control={control}
        name="category"
        label="Category"
        options={Array.from(categories, (name) => ({ value: name, label: name }))}
      />
    </>
  );
}

interface LineSheetProps {
  /** Omit it to add a line. */
  line?: LineInput;
  branchId: string;
  onSave: (line: LineInput) => void;
  onClose: () => void;
}

export function LineSheet({ line, branchId, onSave, onClose }: LineSheetProps): ReactElement {
  const formatter = useFormatter();
  const [kind, setKind] = useState<LineKind>(line?.kind ?? 'metal');
  const [defaultValues] = useState(() => createLineDefaults(line, formatter));
  const schema = createLineSchema(kind, formatter);
  const form = useAppForm({ schema, defaultValues, onSubmit: onSave, onSaved: onClose });
  const { control } = form;
  const validLine = schema.safeParse(useWatch({ control })).data;
  const value =
    validLine &&
    calculatePurchaseValue(
      [{ qty: validLine.qtyOrdered, unitCost: validLine.unitCost }],
      formatter.currencyScale,
    );
  const unit = UNIT_BY_LINE_KIND[kind];
  return (
    <FormSheet
      title={line ? 'Edit line' : 'New line'}
      form={form}
      submitLabel={line ? 'Save line' : 'Add to order'}
      summary={
        <AmountLine
          isEmphasized
          label="Line total"
          value={value ? formatter.formatMoney(value) : '—'}
        />
      }
      onClose={onClose}
    >
      <SegmentedControl
        label="Kind of goods"
        options={KIND_OPTIONS}
        value={kind}
        onChange={(selectedKind) => {
          setKind(selectedKind);
          form.clearErrors();
        }}
      />
      {kind === 'item' ? (
        <ItemLineFields form={form} />
      ) : (
        <LotFields form={form} kind={kind} branchId={branchId} />
      )}
      {hasAlloy(kind) && <AlloyFields control={control} metalName="metal" purityName="purity" />}
      <FieldRow>
        <TextField
          control={control}
          name="qtyOrdered"
          label="Quantity"
          kind={unit === 'pc' ? 'integer' : 'decimal'}
          unit={unit}
        />
        <TextField
          control={control}
          name="unitCost"
          label={COST_LABELS[unit]}
          kind="decimal"
          unit={formatter.currencySymbol}
          onSubmit={form.submit}
        />
      </FieldRow>
    </FormSheet>
  );
}
