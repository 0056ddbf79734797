import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Card, MainCard } from '@/components/Card';
import { FormScreen } from '@/components/form/Form';
import { TextField } from '@/components/form/TextField';
import { navigateBack } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { createOptionalText, MAX_LENGTH } from '@/domain/fieldSchemas';
import { useAppForm } from '@/hooks/useAppForm';
import { useBusiness } from '@/hooks/useReplica';

import { BUSINESS_NAME_SCHEMA } from './businessFields';
import { useBusinessUpdate } from './useBusinessUpdate';

const PROFILE_SCHEMA = z.object({
  name: BUSINESS_NAME_SCHEMA,
  address: createOptionalText(MAX_LENGTH.note),
  phone: createOptionalText(MAX_LENGTH.code),
  taxId: createOptionalText(MAX_LENGTH.code),
});

export function ProfileScreen(): ReactElement {
  const { name, address, phone, taxId } = useBusiness();
  const updateBusiness = useBusinessUpdate({ name, address, phone, taxId });
  const form = useAppForm({
    schema: PROFILE_SCHEMA,
    defaultValues: { name, address: address ?? '', phone: phone ?? '', taxId: taxId ?? '' },
    onSubmit: updateBusiness,
    onSaved: navigateBack,
  });
  const { control } = form;
  const typed = useWatch({ control });
  const details = [typed.address, typed.phone, typed.taxId && `Tax ID ${typed.taxId}`];
  return (
    <FormScreen label="Settings" title="Business profile" form={form} submitLabel="Save">
      <MainCard style={{ gap: 4 }}>
        <Text variant="label">On new invoices</Text>
        <Text variant="serif" numberOfLines={3} style={{ fontSize: 28, lineHeight: 32 }}>
          {typed.name}
        </Text>
        <Text variant="caption">
          {details.filter(Boolean).join('\n') || 'Your address, phone and tax ID print here.'}
        </Text>
      </MainCard>
      <Card>
        <TextField control={control} name="name" label="Business name" kind="name" />
        <TextField control={control} name="address" label="Address" kind="note" />
        <TextField control={control} name="phone" label="Phone" kind="phone" />
        <TextField
          control={control}
          name="taxId"
          label="Tax ID"
          kind="code"
          hint="Your GST or VAT number."
          onSubmit={form.submit}
        />
      </Card>
    </FormScreen>
  );
}
