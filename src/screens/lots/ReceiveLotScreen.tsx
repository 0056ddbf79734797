import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Card, RowGroup, Section } from '@/components/Card';
import { FieldRow } from '@/components/form/Field';
import { FormScreen } from '@/components/form/Form';
import { SegmentedField } from '@/components/form/SegmentedField';
import { TextField } from '@/components/form/TextField';
import { navigateBack } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { listOptions } from '@/domain/labels';
import { deriveLotId, UNIT_BY_LOT_KIND } from '@/domain/lots';
import { getBranchName } from '@/domain/replica';
import type { RawLot } from '@/domain/types';
import { useAppForm } from '@/hooks/useAppForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useActiveBranches, useCurrentBranch, useTable } from '@/hooks/useReplica';
import { useWorkspace } from '@/hooks/useWorkspace';
import { AlloyFields } from '@/screens/shared/AlloyFields';
import { BranchField } from '@/screens/shared/BranchField';
import { LotChips } from '@/screens/shared/LotChips';
import { showToast } from '@/stores/feedback';

import {
  buildLotIdentity,
  createReceiptSchema,
  parseLotIdentity,
  QUANTITY_ERROR_FIELDS,
  type ReceiptInput,
} from './lotForms';
import { LotRow } from './LotRow';
import { filterLots, LOT_KIND_LABELS } from './lotSummary';

const EXAMPLE_BY_KIND: Record<RawLot['kind'], string> = {
  metal: 'Bullion, wire, solder',
  stone: 'Round diamonds 2 mm',
  general: 'Ring boxes',
};

function getContentValues(
  lot: RawLot | undefined,
): Pick<ReceiptInput, 'kind' | 'metal' | 'purity' | 'description'> {
  return {
    kind: lot?.kind ?? 'metal',
    metal: lot?.metal ?? 'gold',
    purity: String(lot?.purity ?? 999),
    description: lot?.description ?? '',
  };
}

/** With `lotId`, adds to that lot. Otherwise the description decides which lot is meant. */
export function ReceiveLotScreen(): ReactElement {
  const params = useLocalSearchParams<{ lotId?: string; branchId?: string }>();
  const workspace = useWorkspace();
  const formatter = useFormatter();
  const lots = useTable('rawLots');
  const branches = useTable('branches');
  const hasOtherBranch = useActiveBranches().length > 1;
  const [currentBranch] = useCurrentBranch();
  const fixedLot = lots.get(params.lotId);
  const form = useAppForm({
    schema: createReceiptSchema(formatter),
    defaultValues: {
      ...getContentValues(fixedLot),
      branchId: fixedLot?.branchId ?? params.branchId ?? currentBranch.id,
      qty: '',
      unitCost: '',
      note: '',
    },
    fieldByErrorCode: QUANTITY_ERROR_FIELDS,
    onSubmit: async ({ qty, unitCost, note, ...identity }) => {
      await workspace.submit('receive_lot', { ...buildLotIdentity(identity), qty, unitCost, note });
      showToast(`Received ${formatter.formatQuantity(qty, UNIT_BY_LOT_KIND[identity.kind])}`);
    },
    onSaved: () => {
      if (fixedLot || !targetLot) navigateBack();
      else router.replace(`/lots/${targetLot.id}`);
    },
  });
  const { control } = form;
  const values = useWatch({ control });
  const { kind = 'metal', branchId = currentBranch.id, description = '' } = values;
  const unit = UNIT_BY_LOT_KIND[kind];
  const identity = parseLotIdentity(values);
  const targetLot: RawLot | undefined = identity && lots.get(deriveLotId(identity));
  const suggestions = filterLots(lots.getAll(), {
    branchId,
    kind,
    query: targetLot ? '' : description,
  });

  function selectLot(lot: RawLot): void {
    const contents = getContentValues(lot);
    for (const name of ['metal', 'purity', 'description'] as const) {
      form.setValue(name, contents[name], { shouldDirty: true, shouldValidate: true });
    }
  }

  const targetHint = targetLot
    ? `Adds to the ${formatter.formatQuantity(targetLot.weightOnHand, unit)} on hand.`
    : 'Starts a new lot.';

  return (
    <FormScreen
      title="Receive stock"
      label={getBranchName(branches, branchId)}
      form={form}
      submitLabel="Receive"
    >
      {fixedLot ? (
        <RowGroup>
          <LotRow lot={fixedLot} detail="On hand" onPress={undefined} />
        </RowGroup>
      ) : (
        <Section title="Lot">
          <Card>
            {hasOtherBranch && <BranchField control={control} name="branchId" label="Branch" />}
            <SegmentedField
              control={control}
              name="kind"
              label="Kind"
              options={listOptions(LOT_KIND_LABELS)}
            />
            {kind === 'metal' && (
              <AlloyFields control={control} metalName="metal" purityName="purity" />
            )}
            <TextField
              control={control}
              name="description"
              label="Description"
              placeholder={EXAMPLE_BY_KIND[kind]}
              hint={identity && targetHint}
            />
            <LotChips lots={suggestions} selectedLot={targetLot} onSelect={selectLot} />
          </Card>
        </Section>
      )}
      <Section title="Receipt">
        <Card>
          <FieldRow>
            <TextField
              control={control}
              name="qty"
              label="Quantity"
              kind={unit === 'pc' ? 'integer' : 'decimal'}
              unit={unit}
              autoFocus={fixedLot !== undefined}
            />
            <TextField
              control={control}
              name="unitCost"
              label={`Cost per ${unit}`}
              kind="decimal"
              unit={formatter.currencySymbol}
            />
          </FieldRow>
          <TextField
            control={control}
            name="note"
            label="Note (optional)"
            placeholder="Where it came from"
            onSubmit={form.submit}
          />
        </Card>
      </Section>
      <Text variant="caption" align="center">
        Bought from a vendor? Receive it on the purchase order instead, so the amount owed stays
        right.
      </Text>
    </FormScreen>
  );
}
