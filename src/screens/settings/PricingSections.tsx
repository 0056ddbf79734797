import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { Card, Section } from '@/components/Card';
import { SegmentedField } from '@/components/form/SegmentedField';
import { TextField } from '@/components/form/TextField';
import { listOptions, MAKING_MODE_LABELS, TAX_BASE_LABELS } from '@/domain/labels';

import type { PricingValues } from './businessFields';

const TAX_BASE_HINTS = {
  after_exchange: 'Tax is on the pieces, less the discount and the old gold.',
  before_exchange: 'Tax is on the pieces, less the discount. Old gold does not lower it.',
};

const MAKING_MODE_HINTS = {
  per_gram: 'An amount for each gram of net weight.',
  percent: 'A percentage of the metal value.',
  flat: 'One amount for the whole piece.',
};

/** Needs a `FormProvider` whose schema includes `createPricingShape`. */
export function PricingSections({ currency }: { currency: string }): ReactElement {
  const { control } = useFormContext<PricingValues>();
  const [taxBase, makingMode] = useWatch({ control, name: ['taxBase', 'makingMode'] });
  return (
    <>
      <Section title="Tax">
        <Card>
          <TextField control={control} name="taxRatePct" label="Tax rate" kind="decimal" unit="%" />
          <SegmentedField
            control={control}
            name="taxBase"
            label="Charge tax"
            options={listOptions(TAX_BASE_LABELS)}
            hint={TAX_BASE_HINTS[taxBase]}
          />
          {currency === 'INR' && (
            <Banner
              tone={taxBase === 'before_exchange' ? 'positive' : 'gold'}
              icon={taxBase === 'before_exchange' ? Check : Info}
              message={
                taxBase === 'before_exchange'
                  ? 'This is right for Indian GST.'
                  : 'Indian GST needs “Before old gold”.'
              }
            />
          )}
        </Card>
      </Section>
      <Section title="Making">
        <Card>
          <SegmentedField
            control={control}
            name="makingMode"
            label="Default making charge"
            options={listOptions(MAKING_MODE_LABELS)}
            hint={`${MAKING_MODE_HINTS[makingMode]} New pieces start with this, and each can have its own.`}
          />
        </Card>
      </Section>
    </>
  );
}
