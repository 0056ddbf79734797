import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormScreen } from '@/components/form/Form';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Text } from '@/components/Text';
import { useAppForm } from '@/hooks/useAppForm';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { confirmDiscard } from '@/hooks/useDiscardGuard';
import { useRuntime, useSessionState } from '@/hooks/useRuntime';
import {
  BRANCH_NAME_SCHEMA,
  BUSINESS_NAME_SCHEMA,
  createPricingShape,
  CURRENCY_SCHEMA,
} from '@/screens/settings/businessFields';
import { listCurrencyOptions } from '@/screens/settings/currencies';
import { PricingSections } from '@/screens/settings/PricingSections';

export function SetupScreen(): ReactElement {
  const { session, services } = useRuntime();
  const { locale } = services;
  const state = useSessionState();
  const form = useAppForm({
    schema: z.object({
      name: BUSINESS_NAME_SCHEMA,
      branchName: BRANCH_NAME_SCHEMA,
      currency: CURRENCY_SCHEMA,
      ...createPricingShape(locale),
    }),
    defaultValues: {
      name: '',
      branchName: 'Main branch',
      currency: locale.currencyCode ?? '',
      taxRatePct: '',
      taxBase: 'after_exchange',
      makingMode: 'per_gram',
    },
    onSubmit: (values) => session.setUpBusiness({ ...values, timeZone: locale.timeZone }),
  });
  const { control } = form;
  const currency = useWatch({ control, name: 'currency' });
  const [signOut] = useAsyncAction(async () => {
    if (!form.hasUnsavedChanges || (await confirmDiscard())) await session.signOut();
  });
  const email = 'credentials' in state ? state.credentials.email : '';

  return (
    <FormScreen
      isRoot
      label="Welcome to Finegram"
      title="Your shop"
      form={form}
      submitLabel="Open my shop"
      actions={<Button variant="link" label="Sign out" onPress={signOut} />}
    >
      <Card>
        <TextField control={control} name="name" label="Business name" kind="name" />
        <TextField control={control} name="branchName" label="First branch" kind="name" />
        <SelectField
          control={control}
          name="currency"
          label="Currency"
          options={listCurrencyOptions(locale.currencyCode)}
          hint="It can't change after your first sale."
        />
      </Card>
      <FormProvider {...form}>
        <PricingSections currency={currency} />
      </FormProvider>
      <Text variant="caption" align="center">
        {`Joining a shop instead? Ask its owner to invite ${email}, then sign out and in again.`}
      </Text>
    </FormScreen>
  );
}
