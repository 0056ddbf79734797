/** The short forms that change one lot. */
import Big from 'big.js';
import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { AmountLine } from '@/components/Figures';
import { FormSheet } from '@/components/form/Form';
import { TextField } from '@/components/form/TextField';
import { createOptionalText, createRequiredText, MAX_LENGTH } from '@/domain/fieldSchemas';
import type { RawLot } from '@/domain/types';
import { useAppForm } from '@/hooks/useAppForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useWorkspace } from '@/hooks/useWorkspace';
import {
  BRANCH_ID_SCHEMA,
  BranchField,
  useDefaultDestinationId,
} from '@/screens/shared/BranchField';
import { showToast } from '@/stores/feedback';

import {
  calculateCorrection,
  createQuantitySchema,
  createReorderLevelSchema,
  QUANTITY_ERROR_FIELDS,
} from './lotForms';
import { formatSignedQuantity } from './lotMovements';

interface LotSheetProps {
  lot: RawLot;
  onClose: () => void;
}

interface QuantityFieldProps<Values extends FieldValues, Output> {
  lot: RawLot;
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
}

function QuantityField<Values extends FieldValues, Output>({
  lot,
  ...field
}: QuantityFieldProps<Values, Output>): ReactElement {
  const formatter = useFormatter();
  return (
    <TextField
      {...field}
      autoFocus
      kind={lot.unit === 'pc' ? 'integer' : 'decimal'}
      unit={lot.unit}
      hint={`${formatter.formatQuantity(lot.weightOnHand, lot.unit)} on hand`}
    />
  );
}

export function IssueLotSheet({ lot, onClose }: LotSheetProps): ReactElement {
  const workspace = useWorkspace();
  const formatter = useFormatter();
  const form = useAppForm({
    schema: z.object({
      qty: createQuantitySchema(formatter, lot.unit),
      note: createRequiredText(MAX_LENGTH.note, 'Say who is taking it'),
    }),
    defaultValues: { qty: '', note: '' },
    fieldByErrorCode: QUANTITY_ERROR_FIELDS,
    onSubmit: async (values) => {
      await workspace.submit('issue_lot', { lotId: lot.id, ...values });
      showToast(`Issued ${formatter.formatQuantity(values.qty, lot.unit)}`);
    },
    onSaved: onClose,
  });
  return (
    <FormSheet
      title="Issue"
      subtitle={lot.description}
      form={form}
      submitLabel="Issue"
      onClose={onClose}
    >
      <QuantityField lot={lot} control={form.control} name="qty" label="Quantity" />
      <TextField
        control={form.control}
        name="note"
        label="Issued to"
        placeholder="Goldsmith and job"
        onSubmit={form.submit}
      />
    </FormSheet>
  );
}

export function MoveLotSheet({ lot, onClose }: LotSheetProps): ReactElement {
  const workspace = useWorkspace();
  const formatter = useFormatter();
  const defaultDestinationId = useDefaultDestinationId(lot.branchId);
  const form = useAppForm({
    schema: z.object({
      qty: createQuantitySchema(formatter, lot.unit),
      toBranchId: BRANCH_ID_SCHEMA,
      note: createOptionalText(MAX_LENGTH.note),
    }),
    defaultValues: { qty: '', toBranchId: defaultDestinationId, note: '' },
    fieldByErrorCode: QUANTITY_ERROR_FIELDS,
    onSubmit: async (values) => {
      await workspace.submit('transfer_lot', { lotId: lot.id, ...values });
      showToast(`Moved ${formatter.formatQuantity(values.qty, lot.unit)}`);
    },
    onSaved: onClose,
  });
  return (
    <FormSheet
      title="Move to another branch"
      subtitle="It goes into that branch's stock at once."
      form={form}
      submitLabel="Move"
      onClose={onClose}
    >
      <QuantityField lot={lot} control={form.control} name="qty" label="Quantity" />
      <BranchField
        control={form.control}
        name="toBranchId"
        label="To branch"
        excludedId={lot.branchId}
      />
      <TextField
        control={form.control}
        name="note"
        label="Note (optional)"
        onSubmit={form.submit}
      />
    </FormSheet>
  );
}

export function CorrectLotSheet({ lot, onClose }: LotSheetProps): ReactElement {
  const workspace = useWorkspace();
  const formatter = useFormatter();
  const quantitySchema = createQuantitySchema(formatter, lot.unit, true);
  const form = useAppForm({
    schema: z.object({
      qty: quantitySchema,
      note: createRequiredText(MAX_LENGTH.note, 'Say why it differs'),
    }),
    defaultValues: { qty: '', note: '' },
    fieldByErrorCode: QUANTITY_ERROR_FIELDS,
    onSubmit: async (values) => {
      const qty = calculateCorrection(lot, values.qty);
      await workspace.submit('correct_lot', { lotId: lot.id, qty, note: values.note });
      showToast(`Corrected to ${formatter.formatQuantity(values.qty, lot.unit)}`);
    },
    onSaved: onClose,
  });
  const counted = quantitySchema.safeParse(useWatch({ control: form.control, name: 'qty' })).data;
  const difference = counted === undefined ? undefined : calculateCorrection(lot, counted);
  return (
    <FormSheet
      title="Correct quantity"
      subtitle="The difference is recorded in this lot's history."
      form={form}
      submitLabel="Save correction"
      summary={
        difference !== undefined && (
          <AmountLine
            isEmphasized
            label="Difference"
            value={formatSignedQuantity(formatter, difference, lot.unit)}
            color={Big(difference).lt(0) ? 'negative' : 'positive'}
          />
        )
      }
      onClose={onClose}
    >
      <QuantityField lot={lot} control={form.control} name="qty" label="Counted quantity" />
      <TextField
        control={form.control}
        name="note"
        label="Reason"
        placeholder="Melting loss, weighing error"
        onSubmit={form.submit}
      />
    </FormSheet>
  );
}

export function ReorderLevelSheet({ lot, onClose }: LotSheetProps): ReactElement {
  const workspace = useWorkspace();
  const formatter = useFormatter();
  const form = useAppForm({
    schema: z.object({ reorderLevel: createReorderLevelSchema(formatter, lot.unit) }),
    defaultValues: {
      reorderLevel: formatter.formatInput(lot.reorderLevel && Big(lot.reorderLevel).toFixed()),
    },
    onSubmit: async ({ reorderLevel }) => {
      await workspace.submit('update_lot', { id: lot.id, reorderLevel });
      showToast(reorderLevel === null ? 'Reorder level removed' : 'Reorder level saved');
    },
    onSaved: onClose,
  });
  return (
    <FormSheet
      title="Reorder level"
      subtitle="At or below it, this lot shows in Low stock. Leave it empty for no warning."
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <QuantityField lot={lot} control={form.control} name="reorderLevel" label="Warn at" />
    </FormSheet>
  );
}
