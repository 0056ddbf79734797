/** Metal and purity in a form. Its values are `metal` and `purity`, the latter as text. */
import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { z } from 'zod';

import { FieldRow } from '@/components/form/Field';
import { SelectField } from '@/components/form/SelectField';
import {
  COMMON_PURITIES,
  formatPurityLabel,
  listOptions,
  METAL_LABELS,
  type Option,
} from '@/domain/labels';
import type { Metal } from '@/domain/types';

export const ALLOY_SHAPE = {
  metal: z.enum(['gold', 'silver', 'platinum']),
  purity: z.string().min(1, 'Choose a purity').transform(Number),
};

export const DEFAULT_PURITIES: Record<Metal, string> = {
  gold: '916',
  silver: '925',
  platinum: '950',
};

export function listPurityOptions(metal: Metal, currentPurity: string): Option<string>[] {
  const purities = new Set([...COMMON_PURITIES[metal], Number(currentPurity)].filter(Boolean));
  return [...purities]
    .sort((left, right) => right - left)
    .map((purity) => {
      const label = formatPurityLabel(metal, purity);
      return {
        value: String(purity),
        label: label.endsWith('K') ? `${label} · ${purity}` : String(purity),
      };
    });
}

interface AlloyFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  metalName: FieldPath<Values>;
  purityName: FieldPath<Values>;
}

export function AlloyFields<Values extends FieldValues, Output>({
  control,
  metalName,
  purityName,
}: AlloyFieldsProps<Values, Output>): ReactElement {
  const { field: metal } = useController({ control, name: metalName });
  const { field: purity } = useController({ control, name: purityName });
  return (
    <FieldRow>
      <SelectField
        control={control}
        name={metalName}
        label="Metal"
        options={listOptions(METAL_LABELS)}
        onSelect={(value) => purity.onChange(DEFAULT_PURITIES[ALLOY_SHAPE.metal.parse(value)])}
      />
      <SelectField
        control={control}
        name={purityName}
        label="Purity"
        options={listPurityOptions(metal.value, purity.value)}
      />
    </FieldRow>
  );
}
