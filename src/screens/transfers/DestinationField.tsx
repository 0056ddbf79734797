/** The branch that stock is sent to, in a form. */
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';

import type { FieldProps } from '@/components/form/Field';
import { SelectField } from '@/components/form/SelectField';
import type { Branch } from '@/domain/types';
import { useActiveBranches } from '@/hooks/useReplica';

export const DESTINATION_SCHEMA = z.string().min(1, 'Choose a branch');

function useDestinations(fromBranchId: string): Branch[] {
  return useActiveBranches().filter((branch) => branch.id !== fromBranchId);
}

/** Empty unless there is exactly one destination. */
export function useDefaultDestinationId(fromBranchId: string): string {
  const [first, second] = useDestinations(fromBranchId);
  return first && !second ? first.id : '';
}

export function DestinationField<Values extends FieldValues, Output>({
  fromBranchId,
  ...field
}: Omit<FieldProps<Values, Output>, 'label'> & { fromBranchId: string }): ReactElement {
  const options = useDestinations(fromBranchId).map(({ id, name }) => ({ value: id, label: name }));
  return <SelectField {...field} label="To branch" options={options} />;
}
