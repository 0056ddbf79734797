import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Chip } from '@/components/Chip';
import { FieldRow } from '@/components/form/Field';
import { FormSheet } from '@/components/form/Form';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { HStack } from '@/components/Stack';
import { RuleError } from '@/domain/errors';
import { createRequiredDecimal } from '@/domain/fieldSchemas';
import {
  COMMON_PURITIES,
  formatMetalLabel,
  formatPurityLabel,
  listOptions,
  METAL_LABELS,
} from '@/domain/labels';
import { type Alloy, getRateKey } from '@/domain/rates';
import { useAppForm } from '@/hooks/useAppForm';
import { useFormatter } from '@/hooks/useFormatter';
import { ALLOY_SHAPE } from '@/screens/shared/AlloyFields';

/** A smaller number is karats or a percentage, typed by mistake. */
const MIN_PURITY = 100;
const PURITY_MESSAGE = 'Enter parts per 1000, like 916';

interface AddAlloySheetProps {
  listedAlloys: readonly Alloy[];
  onAdd: (alloy: Alloy) => void;
  onClose: () => void;
}

export function AddAlloySheet({ listedAlloys, onAdd, onClose }: AddAlloySheetProps): ReactElement {
  const { locale } = useFormatter();
  const listedKeys = new Set(listedAlloys.map(getRateKey));
  const form = useAppForm({
    schema: z.object({
      metal: ALLOY_SHAPE.metal,
      purity: createRequiredDecimal(locale, { scale: 0, maximum: '999' }, PURITY_MESSAGE)
        .transform(Number)
        .pipe(z.number().min(MIN_PURITY, PURITY_MESSAGE)),
    }),
    defaultValues: { metal: 'gold' as const, purity: '' },
    fieldByErrorCode: { duplicate_alloy: 'purity' },
    onSubmit: (alloy) => {
      if (listedKeys.has(getRateKey(alloy))) {
        const label = formatMetalLabel(alloy.metal, alloy.purity);
        throw new RuleError('duplicate_alloy', `${label} is already listed`);
      }
      onAdd(alloy);
    },
    onSaved: onClose,
  });
  const { control } = form;
  const metal = useWatch({ control, name: 'metal' });
  return (
    <FormSheet
      title="Add a purity"
      subtitle="Tap a common one, or type any fineness."
      form={form}
      submitLabel="Add purity"
      onClose={onClose}
    >
      <FieldRow>
        <SelectField
          control={control}
          name="metal"
          label="Metal"
          options={listOptions(METAL_LABELS)}
        />
        <TextField
          control={control}
          name="purity"
          label="Fineness"
          kind="integer"
          unit="/ 1000"
          onSubmit={form.submit}
        />
      </FieldRow>
      <HStack wrap style={{ rowGap: 0 }}>
        {COMMON_PURITIES[metal]
          .filter((purity) => !listedKeys.has(getRateKey({ metal, purity })))
          .map((purity) => (
            <Chip
              key={purity}
              label={formatPurityLabel(metal, purity)}
              onPress={() => {
                onAdd({ metal, purity });
                onClose();
              }}
            />
          ))}
      </HStack>
    </FormSheet>
  );
}
