import type { ReactElement } from 'react';
import { z } from 'zod';

import { FormSheet } from '@/components/form/Form';
import { TextField } from '@/components/form/TextField';
import { createId } from '@/domain/ids';
import type { Branch } from '@/domain/types';
import { useAppForm } from '@/hooks/useAppForm';
import { useWorkspace } from '@/hooks/useWorkspace';

import { BRANCH_NAME_SCHEMA } from './businessFields';

interface BranchNameSheetProps {
  /** Null adds a branch. */
  branch: Branch | null;
  onClose: () => void;
}

export function BranchNameSheet({ branch, onClose }: BranchNameSheetProps): ReactElement {
  const workspace = useWorkspace();
  const form = useAppForm({
    schema: z.object({ name: BRANCH_NAME_SCHEMA }),
    defaultValues: { name: branch?.name ?? '' },
    fieldByErrorCode: { duplicate_branch_name: 'name' },
    onSubmit: async ({ name }) => {
      if (!branch) await workspace.submit('create_branch', { id: createId(), name });
      else if (name !== branch.name)
        await workspace.submit('update_branch', { id: branch.id, name });
    },
    onSaved: onClose,
  });
  return (
    <FormSheet
      title={branch ? 'Rename branch' : 'New branch'}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label="Branch name"
        kind="name"
        autoFocus
        onSubmit={form.submit}
      />
    </FormSheet>
  );
}
