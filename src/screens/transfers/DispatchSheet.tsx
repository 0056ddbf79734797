import type { ReactElement } from 'react';
import { z } from 'zod';

import { FormSheet } from '@/components/form/Form';
import { TextField } from '@/components/form/TextField';
import { createOptionalText, MAX_LENGTH } from '@/domain/fieldSchemas';
import { getBranchName } from '@/domain/replica';
import type { Item } from '@/domain/types';
import { useAppForm } from '@/hooks/useAppForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useTable } from '@/hooks/useReplica';
import { useWorkspace } from '@/hooks/useWorkspace';
import {
  BRANCH_ID_SCHEMA,
  BranchField,
  useDefaultDestinationId,
} from '@/screens/shared/BranchField';
import { showToast } from '@/stores/feedback';

import { ItemTotals } from './ItemTotals';

const DISPATCH_SCHEMA = z.object({
  toBranchId: BRANCH_ID_SCHEMA,
  note: createOptionalText(MAX_LENGTH.note),
});

interface DispatchSheetProps {
  items: readonly Item[];
  fromBranchId: string;
  onSent: () => void;
  onClose: () => void;
}

export function DispatchSheet(props: DispatchSheetProps): ReactElement {
  const { items, fromBranchId, onSent, onClose } = props;
  const workspace = useWorkspace();
  const formatter = useFormatter();
  const branches = useTable('branches');
  const defaultDestinationId = useDefaultDestinationId(fromBranchId);
  const form = useAppForm({
    schema: DISPATCH_SCHEMA,
    defaultValues: { toBranchId: defaultDestinationId, note: '' },
    onSubmit: async (values) => {
      const itemIds = items.map((item) => item.id);
      await workspace.submit('dispatch_items', { ...values, fromBranchId, itemIds });
      const destination = getBranchName(branches, values.toBranchId);
      showToast(`${formatter.formatCount(items.length, 'piece')} sent to ${destination}`);
    },
    onSaved: onSent,
  });
  return (
    <FormSheet
      title="Send to another branch"
      subtitle="Nothing in transit can be sold until that branch confirms its arrival."
      form={form}
      submitLabel="Send"
      summary={<ItemTotals items={items} />}
      onClose={onClose}
    >
      <BranchField
        control={form.control}
        name="toBranchId"
        label="To branch"
        excludedId={fromBranchId}
      />
      <TextField
        control={form.control}
        name="note"
        label="Note (optional)"
        placeholder="Who is carrying it, or why"
        onSubmit={form.submit}
      />
    </FormSheet>
  );
}
