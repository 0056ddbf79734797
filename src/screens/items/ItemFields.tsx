/** The fields that describe an item, shared by Add piece, Edit piece and Receive goods. */
import List from 'lucide-react-native/icons/list';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { IconButton } from '@/components/Button';
import { Card, Section } from '@/components/Card';
import { FieldRow } from '@/components/form/Field';
import { SegmentedField } from '@/components/form/SegmentedField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { ScannerPanel } from '@/components/ScannerPanel';
import { listOptions, MAKING_MODE_LABELS } from '@/domain/labels';
import { useFormatter } from '@/hooks/useFormatter';
import { useTable } from '@/hooks/useReplica';
import { AlloyFields } from '@/screens/shared/AlloyFields';

import { listCategories } from './itemFacets';
import { deriveSku } from './sku';
import { StoneFields } from './StoneFields';
import type { ItemForm } from './useItemForm';

/** Categories are trimmed, so none can equal this value. */
const NEW_CATEGORY_OPTION = { value: ' ', label: 'New category…' };

function CategoryField({ form }: { form: ItemForm }): ReactElement {
  const { control } = form;
  const categories = listCategories(useTable('items'));
  const [isTyped, setIsTyped] = useState(() => {
    const category = form.getValues('category');
    return category !== '' && !categories.includes(category);
  });

  function switchInput(): void {
    form.setValue('category', '', { shouldDirty: true });
    setIsTyped(!isTyped);
  }

  if (isTyped) {
    return (
      <TextField
        control={control}
        name="category"
        label="New category"
        kind="name"
        placeholder="e.g. Nose pins"
        autoFocus={form.getValues('category') === ''}
        accessory={
          <IconButton
            icon={List}
            label="Choose from the list"
            variant="plain"
            color="accent"
            onPress={switchInput}
          />
        }
      />
    );
  }
  return (
    <SelectField
      control={control}
      name="category"
      label="Category"
      options={[...categories.map((name) => ({ value: name, label: name })), NEW_CATEGORY_OPTION]}
      onSelect={(value) => {
        if (value === NEW_CATEGORY_OPTION.value) switchInput();
      }}
    />
  );
}

function MakingFields({ form: { control } }: { form: ItemForm }): ReactElement {
  const { currencySymbol } = useFormatter();
  const makingMode = useWatch({ control, name: 'makingMode' });
  const unitByMode = {
    per_gram: `${currencySymbol} per g`,
    percent: '% of metal',
    flat: currencySymbol,
  };
  return (
    <>
      <SegmentedField
        control={control}
        name="makingMode"
        label="Charged as"
        options={listOptions(MAKING_MODE_LABELS)}
      />
      <TextField
        control={control}
        name="makingValue"
        label="Making charge"
        kind="decimal"
        placeholder="0"
        unit={unitByMode[makingMode]}
      />
    </>
  );
}

function CodeFields({ form }: { form: ItemForm }): ReactElement {
  const { control } = form;
  const [id, category] = useWatch({ control, name: ['id', 'category'] });
  const [isScanning, setIsScanning] = useState(false);

  function acceptBarcode(code: string): boolean {
    form.setValue('barcode', code, { shouldDirty: true, shouldValidate: true });
    setIsScanning(false);
    return true;
  }

  return (
    <>
      <TextField
        control={control}
        name="sku"
        label="SKU"
        kind="code"
        placeholder={deriveSku(category, id)}
        hint="Leave it empty for an automatic one."
      />
      {/* Above the field, where it opens in view and clear of the pinned footer. */}
      {isScanning && <ScannerPanel onScan={acceptBarcode} />}
      <TextField
        control={control}
        name="barcode"
        label="Barcode"
        kind="code"
        placeholder="Optional"
        accessory={
          <IconButton
            icon={isScanning ? X : ScanBarcode}
            label={isScanning ? 'Stop scanning' : 'Scan the tag'}
            variant="plain"
            color="accent"
            onPress={() => {
              Keyboard.dismiss();
              setIsScanning(!isScanning);
            }}
          />
        }
      />
    </>
  );
}

interface ItemFieldsProps {
  form: ItemForm;
  /** For a form whose fields above the gross weight are prefilled. */
  focusesWeight?: boolean;
}

export function ItemFields({ form, focusesWeight }: ItemFieldsProps): ReactElement {
  const { control } = form;
  const zeroWeight = useFormatter().formatInput('0.000');
  return (
    <>
      <Card>
        <TextField control={control} name="name" label="Name" placeholder="e.g. Lotus ring" />
        <CategoryField form={form} />
        <AlloyFields control={control} metalName="metal" purityName="purity" />
      </Card>
      <Section title="Weight and stones">
        <Card>
          <FieldRow>
            <TextField
              control={control}
              name="grossWt"
              label="Gross weight"
              autoFocus={focusesWeight}
              kind="decimal"
              placeholder={zeroWeight}
              unit="g"
            />
            <TextField
              control={control}
              name="stoneWt"
              label="Stone weight"
              kind="decimal"
              placeholder={zeroWeight}
              unit="g"
            />
          </FieldRow>
          <StoneFields form={form} />
        </Card>
      </Section>
      <Section title="Making">
        <Card>
          <MakingFields form={form} />
        </Card>
      </Section>
      <Section title="Tag">
        <Card>
          <CodeFields form={form} />
        </Card>
      </Section>
    </>
  );
}
