import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import { type ReactElement, useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Card, RowGroup, Section } from '@/components/Card';
import { AmountLine } from '@/components/Figures';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/Form';
import { TextField } from '@/components/form/TextField';
import { Avatar, IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { createOptionalText, MAX_LENGTH } from '@/domain/fieldSchemas';
import { calculatePurchaseValue } from '@/domain/purchasing';
import { useAppForm } from '@/hooks/useAppForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useActiveBranches, useRow } from '@/hooks/useReplica';
import { useToday } from '@/hooks/useToday';
import { BRANCH_ID_SCHEMA, BranchField } from '@/screens/shared/BranchField';
import { RemoveButton } from '@/screens/shared/RemoveButton';
import { VendorPickerSheet } from '@/screens/shared/VendorPickerSheet';
import { confirmAction } from '@/stores/feedback';

import { LineRow } from './LineRow';
import { LineSheet } from './LineSheet';
import { formatLineName, type LineInput } from './purchaseLines';

const MAX_ORDER_LINES = 200;

export const ORDER_SCHEMA = z.object({
  vendorId: z.string().min(1, 'Choose a vendor'),
  branchId: BRANCH_ID_SCHEMA,
  expectedDate: z.string(),
  note: createOptionalText(MAX_LENGTH.note),
  // `LineSheet` has validated each line.
  lines: z.array(z.custom<LineInput>()).min(1, 'Add at least one line'),
});

export type OrderFormValues = z.input<typeof ORDER_SCHEMA>;
type OrderFormOutput = z.output<typeof ORDER_SCHEMA>;

interface OrderFieldProps {
  control: Control<OrderFormValues, unknown, OrderFormOutput>;
}

function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <Text variant="caption" color="negative" role="alert">
      {message}
    </Text>
  );
}

function VendorField({ control }: OrderFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'vendorId' });
  const vendor = useRow('vendors', field.value);
  const [isPicking, setIsPicking] = useState(false);
  return (
    <VStack gap={6}>
      <RowGroup>
        <Row
          title={vendor?.name ?? 'Choose vendor'}
          subtitle={vendor ? 'Vendor' : 'Who you are ordering from'}
          leading={vendor ? <Avatar name={vendor.name} /> : <IconTile icon={Store} />}
          value={vendor && 'Change'}
          valueColor="accent"
          onPress={() => setIsPicking(true)}
        />
      </RowGroup>
      <FieldError message={fieldState.error?.message} />
      {isPicking && (
        <VendorPickerSheet onSelect={field.onChange} onClose={() => setIsPicking(false)} />
      )}
    </VStack>
  );
}

function LinesField({ control }: OrderFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'lines' });
  const branchId = useWatch({ control, name: 'branchId' });
  const [editor, setEditor] = useState<{ line?: LineInput } | null>(null);
  const lines = field.value;

  function saveLine(savedLine: LineInput): void {
    field.onChange(
      lines.some(({ id }) => id === savedLine.id)
        ? lines.map((line) => (line.id === savedLine.id ? savedLine : line))
        : [...lines, savedLine],
    );
  }

  async function removeLine(line: LineInput): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Remove this line?',
      message: `${formatLineName(line)} will be taken off the order.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) field.onChange(lines.filter(({ id }) => id !== line.id));
  }

  return (
    <Section title="Goods">
      <RowGroup>
        {lines.map((line) => (
          <LineRow
            key={line.id}
            line={line}
            leading={null}
            onPress={() => setEditor({ line })}
            accessory={
              <RemoveButton name={line.description} onPress={() => void removeLine(line)} />
            }
          />
        ))}
        {lines.length < MAX_ORDER_LINES && (
          <Row
            title="Add line"
            titleColor="accent"
            subtitle={lines.length === 0 ? 'Metal, stones, general stock or pieces' : undefined}
            leading={<IconTile icon={Plus} />}
            onPress={() => setEditor({})}
          />
        )}
      </RowGroup>
      <FieldError message={fieldState.error?.message} />
      {editor && (
        <LineSheet
          line={editor.line}
          branchId={branchId}
          onSave={saveLine}
          onClose={() => setEditor(null)}
        />
      )}
    </Section>
  );
}

interface OrderFormProps {
  title: string;
  label: string;
  defaultValues: OrderFormValues;
  onSubmit: (output: OrderFormOutput) => Promise<void>;
  onSaved: () => void;
}

export function OrderForm({ title, label, ...formOptions }: OrderFormProps): ReactElement {
  const formatter = useFormatter();
  const branches = useActiveBranches();
  const today = useToday();
  const form = useAppForm({ schema: ORDER_SCHEMA, ...formOptions });
  const { control } = form;
  const [lines, branchId] = useWatch({ control, name: ['lines', 'branchId'] });
  const total = calculatePurchaseValue(
    lines.map(({ qtyOrdered, unitCost }) => ({ qty: qtyOrdered, unitCost })),
    formatter.currencyScale,
  );
  return (
    <FormScreen
      title={title}
      label={label}
      form={form}
      submitLabel="Save draft"
      summary={<AmountLine isEmphasized label="Order total" value={formatter.formatMoney(total)} />}
    >
      <VendorField control={control} />
      <LinesField control={control} />
      <Section title="Delivery">
        <Card>
          {branches.some(({ id }) => id !== branchId) && (
            <BranchField control={control} name="branchId" label="Deliver to" />
          )}
          <DateField
            control={control}
            name="expectedDate"
            label="Expected on"
            minimumDate={today}
          />
          <TextField
            control={control}
            name="note"
            label="Note"
            kind="note"
            placeholder="Optional"
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
