import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';

import type { FieldProps } from '@/components/form/Field';
import { SelectField } from '@/components/form/SelectField';
import type { Option } from '@/domain/labels';
import type { Branch } from '@/domain/types';
import { useActiveBranches } from '@/hooks/useReplica';

export const BRANCH_ID_SCHEMA = z.string().min(1, 'Choose a branch');

export function listBranchOptions(branches: readonly Branch[]): Option<string>[] {
  return branches.map(({ id, name }) => ({ value: id, label: name }));
}

/** Selects an active branch other than `excludedId`. */
export function BranchField<Values extends FieldValues, Output>({
  excludedId,
  ...field
}: FieldProps<Values, Output> & { excludedId?: string }): ReactElement {
  const branches = useActiveBranches().filter(({ id }) => id !== excludedId);
  return <SelectField {...field} options={listBranchOptions(branches)} />;
}

/** The only active branch other than `originId`, or an empty string if there is not exactly one. */
export function useDefaultDestinationId(originId: string): string {
  const [first, second] = useActiveBranches().filter(({ id }) => id !== originId);
  return first && !second ? first.id : '';
}
