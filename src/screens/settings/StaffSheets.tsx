import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { FormSheet } from '@/components/form/Form';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { pickChangedFields } from '@/domain/changedFields';
import {
  createOptionalText,
  createRequiredText,
  EMAIL_SCHEMA,
  MAX_LENGTH,
} from '@/domain/fieldSchemas';
import { createId } from '@/domain/ids';
import { listOptions, ROLE_LABELS } from '@/domain/labels';
import type { Member } from '@/domain/types';
import { useAppForm } from '@/hooks/useAppForm';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useMember } from '@/hooks/useReplica';
import { useIsOnline, useWorkspace } from '@/hooks/useWorkspace';
import { confirmAction, showToast } from '@/stores/feedback';

import { ROLE_DESCRIPTIONS } from './staff';

const ROLE_OPTIONS = listOptions(ROLE_LABELS);
const ROLE_SCHEMA = z.enum(['owner', 'sales', 'stock']);
const INVITATION_SCHEMA = z.object({
  email: EMAIL_SCHEMA,
  name: createOptionalText(MAX_LENGTH.name),
  role: ROLE_SCHEMA,
});
const MEMBER_SCHEMA = z.object({
  name: createRequiredText(MAX_LENGTH.name, 'Enter a name'),
  role: ROLE_SCHEMA,
});

export function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const form = useAppForm({
    schema: INVITATION_SCHEMA,
    defaultValues: { email: '', name: '', role: 'sales' as const },
    fieldByErrorCode: { duplicate_member: 'email' },
    onSubmit: async (values) => {
      await workspace.submitOnline('invite_member', { id: createId(), ...values });
      showToast(`Invited ${values.email}`);
    },
    onSaved: onClose,
  });
  const { control } = form;
  const role = useWatch({ control, name: 'role' });
  return (
    <FormSheet
      title="Invite staff"
      subtitle="They join by signing in with this e-mail."
      form={form}
      submitLabel={isOnline ? 'Send invitation' : 'Connect to invite'}
      onClose={onClose}
    >
      <TextField control={control} name="email" label="E-mail" kind="email" autoFocus />
      <TextField control={control} name="name" label="Name (optional)" kind="name" />
      <SelectField
        control={control}
        name="role"
        label="Role"
        options={ROLE_OPTIONS}
        hint={ROLE_DESCRIPTIONS[role]}
      />
    </FormSheet>
  );
}

interface MemberSheetProps {
  member: Member;
  onClose: () => void;
}

function RemoveButton({ member, onClose }: MemberSheetProps): ReactElement {
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const isInvited = member.status === 'invited';
  const [removeMember, isRemoving] = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: isInvited ? 'Withdraw the invitation?' : `Remove ${member.name}?`,
      message: isInvited
        ? `${member.email} won't be able to join.`
        : 'They are signed out on every phone. Their past work stays, and any unsynced sales come to you for review.',
      confirmLabel: isInvited ? 'Withdraw' : 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // A refusal shows in a toast, which the open sheet would cover.
    onClose();
    await workspace.submitOnline('remove_member', { id: member.id });
    showToast(isInvited ? 'Invitation withdrawn' : `${member.name} was removed`);
  });
  const label = isInvited ? 'Withdraw invitation' : 'Remove from staff';
  return (
    <Button
      variant="destructive"
      icon={UserMinus}
      label={isOnline ? label : 'Connect to remove'}
      isDisabled={!isOnline}
      isLoading={isRemoving}
      onPress={removeMember}
    />
  );
}

export function MemberSheet({ member, onClose }: MemberSheetProps): ReactElement {
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const isSelf = useMember().id === member.id;
  const initialValues = { name: member.name, role: member.role };
  const form = useAppForm({
    schema: MEMBER_SCHEMA,
    defaultValues: initialValues,
    fieldByErrorCode: { last_owner: 'role' },
    confirmSubmit: async ({ role }) =>
      !isSelf ||
      role === 'owner' ||
      confirmAction({
        title: 'Stop being an owner?',
        message: 'Only another owner can give you the role back.',
        confirmLabel: 'Change my role',
        isDestructive: true,
      }),
    onSubmit: async (values) => {
      const changes = pickChangedFields(initialValues, values);
      if (Object.keys(changes).length === 0) return;
      await workspace.submitOnline('update_member', { id: member.id, ...changes });
    },
    onSaved: onClose,
  });
  const { control } = form;
  const role = useWatch({ control, name: 'role' });
  return (
    <FormSheet
      title={member.name}
      subtitle={member.email}
      form={form}
      submitLabel={isOnline ? 'Save' : 'Connect to save'}
      onClose={onClose}
    >
      <TextField control={control} name="name" label="Name" kind="name" />
      <SelectField
        control={control}
        name="role"
        label="Role"
        options={ROLE_OPTIONS}
        hint={ROLE_DESCRIPTIONS[role]}
      />
      {!isSelf && <RemoveButton member={member} onClose={onClose} />}
    </FormSheet>
  );
}
