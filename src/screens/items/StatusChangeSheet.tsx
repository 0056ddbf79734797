import type { ReactElement } from 'react';
import { z } from 'zod';

import { FormSheet } from '@/components/form/Form';
import { TextField } from '@/components/form/TextField';
import { Text } from '@/components/Text';
import { createOptionalText, MAX_LENGTH } from '@/domain/fieldSchemas';
import type { Item } from '@/domain/types';
import { useAppForm } from '@/hooks/useAppForm';
import { useWorkspace } from '@/hooks/useWorkspace';
import { showToast } from '@/stores/feedback';

const TEXT_BY_MUTATION_TYPE = {
  mark_items_damaged: {
    action: 'Mark damaged',
    effect: "It leaves stock and can't be sold until it's restored.",
    placeholder: 'Clasp broken',
    outcome: 'marked damaged',
  },
  mark_items_missing: {
    action: 'Mark missing',
    effect: 'It leaves stock. If it turns up, you can restore it.',
    placeholder: 'Not in its tray at closing',
    outcome: 'marked missing',
  },
  restore_items: {
    action: 'Restore to stock',
    effect: 'It counts as stock again and can be sold.',
    placeholder: 'Repaired, or found',
    outcome: 'is back in stock',
  },
};

export type StatusChange = keyof typeof TEXT_BY_MUTATION_TYPE;

const NOTE_SCHEMA = z.object({ note: createOptionalText(MAX_LENGTH.note) });

interface StatusChangeSheetProps {
  item: Item;
  type: StatusChange;
  onClose: () => void;
}

/** Confirms a change of status, and takes the note that its movement carries. */
export function StatusChangeSheet({ item, type, onClose }: StatusChangeSheetProps): ReactElement {
  const workspace = useWorkspace();
  const { action, effect, placeholder, outcome } = TEXT_BY_MUTATION_TYPE[type];
  const form = useAppForm({
    schema: NOTE_SCHEMA,
    defaultValues: { note: '' },
    onSubmit: async ({ note }) => {
      await workspace.submit(type, { itemIds: [item.id], note });
      showToast(`${item.name} ${outcome}`);
    },
    onSaved: onClose,
  });
  return (
    <FormSheet
      title={action}
      subtitle={`${item.name} · ${item.sku}`}
      form={form}
      submitLabel={action}
      isDestructive={type !== 'restore_items'}
      onClose={onClose}
    >
      <Text>{effect}</Text>
      <TextField
        control={form.control}
        name="note"
        label="Note (optional)"
        kind="note"
        placeholder={placeholder}
      />
    </FormSheet>
  );
}
