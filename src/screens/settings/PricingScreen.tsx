import Big from 'big.js';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';

import { Card, Section } from '@/components/Card';
import { FormScreen } from '@/components/form/Form';
import { SegmentedField } from '@/components/form/SegmentedField';
import { navigateBack } from '@/components/ScreenHeader';
import { useAppForm } from '@/hooks/useAppForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useBusiness } from '@/hooks/useReplica';

import { createPricingShape } from './businessFields';
import { PricingSections } from './PricingSections';
import { useBusinessUpdate } from './useBusinessUpdate';

const ROUNDING_STEPS = ['0.05', '1', '10'];

export function PricingScreen(): ReactElement {
  const formatter = useFormatter();
  const business = useBusiness();
  const { currency, currencyScale, taxBase, makingMode } = business;
  // The form parses "3.000" to "3", which must not count as a change.
  const taxRatePct = Big(business.taxRatePct).toFixed();
  const roundingStep = business.roundingStep && Big(business.roundingStep).toFixed();
  const updateBusiness = useBusinessUpdate({ taxRatePct, taxBase, makingMode, roundingStep });
  const form = useAppForm({
    schema: z.object({
      ...createPricingShape(formatter.locale),
      roundingStep: z.string().transform((step) => step || null),
    }),
    defaultValues: {
      taxRatePct: formatter.formatInput(taxRatePct),
      taxBase,
      makingMode,
      roundingStep: roundingStep ?? '',
    },
    onSubmit: updateBusiness,
    onSaved: navigateBack,
  });
  const stepOptions = ROUNDING_STEPS.filter((step) => Big(step).round(currencyScale).eq(step)).map(
    (step) => ({ value: step, label: formatter.formatRate(step) }),
  );
  return (
    <FormScreen label="Settings" title="Tax and pricing" form={form} submitLabel="Save">
      <FormProvider {...form}>
        <PricingSections currency={currency} />
      </FormProvider>
      <Section title="Rounding">
        <Card>
          <SegmentedField
            control={form.control}
            name="roundingStep"
            label="Round totals to the nearest"
            options={[{ value: '', label: 'None' }, ...stepOptions]}
            hint="The difference prints as round-off. Posted invoices never change."
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
