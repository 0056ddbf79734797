import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FieldRow } from '@/components/form/Field';
import { FormSheet } from '@/components/form/Form';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { captureRuleError, RuleError } from '@/domain/errors';
import {
  createRequiredDecimal,
  createZeroableDecimal,
  PERCENT_LIMITS,
  WEIGHT_LIMITS,
} from '@/domain/fieldSchemas';
import { calculateExchangeValue, MAX_DEDUCTION_PCT } from '@/domain/pricing';
import { useAppForm } from '@/hooks/useAppForm';
import { useFormatter } from '@/hooks/useFormatter';
import { ALLOY_SHAPE, DEFAULT_PURITIES, listPurityOptions } from '@/screens/shared/AlloyFields';

import { requireFineGoldRate } from './cartPricing';
import { TotalLine } from './TotalLine';
import type { CartSheetProps } from './useCart';

export function ExchangeSheet({
  handle: { cart, context, updateCart },
  onClose,
}: CartSheetProps): ReactElement {
  const formatter = useFormatter();
  const { locale, currencyScale } = formatter;
  const schema = z.object({
    weight: createRequiredDecimal(locale, WEIGHT_LIMITS, 'Enter the weight'),
    purity: ALLOY_SHAPE.purity,
    deductionPct: createZeroableDecimal(locale, { ...PERCENT_LIMITS, maximum: MAX_DEDUCTION_PCT }),
  });
  const initialPurity = String(cart.exchange?.purity ?? DEFAULT_PURITIES.gold);
  const form = useAppForm({
    schema,
    defaultValues: {
      weight: formatter.formatInput(cart.exchange?.weight),
      purity: initialPurity,
      deductionPct: formatter.formatInput(cart.exchange?.deductionPct),
    },
    onSubmit: (exchange) => updateCart({ exchange }),
    onSaved: onClose,
  });
  const exchange = schema.safeParse(useWatch({ control: form.control })).data;
  const fineGoldRatePerGram = captureRuleError(() => requireFineGoldRate(context.rates));
  const hasRate = !(fineGoldRatePerGram instanceof RuleError);

  return (
    <FormSheet
      title="Old gold"
      subtitle={
        hasRate
          ? `Valued at today's 24K rate, ${formatter.formatRate(fineGoldRatePerGram)}/g`
          : undefined
      }
      form={form}
      submitLabel={cart.exchange ? 'Update old gold' : 'Add old gold'}
      onClose={onClose}
      summary={
        hasRate ? (
          <TotalLine
            label="Value"
            amount={
              exchange
                ? calculateExchangeValue({ ...exchange, fineGoldRatePerGram }, currencyScale)
                : 0
            }
            color={exchange ? 'positive' : 'muted'}
          />
        ) : (
          <Banner tone="alert" title={fineGoldRatePerGram.message} />
        )
      }
    >
      <SelectField
        control={form.control}
        name="purity"
        label="Purity"
        options={listPurityOptions('gold', initialPurity)}
      />
      <FieldRow>
        <TextField
          control={form.control}
          name="weight"
          label="Weight"
          kind="decimal"
          unit="g"
          autoFocus={!cart.exchange}
        />
        <TextField
          control={form.control}
          name="deductionPct"
          label="Deduction"
          kind="decimal"
          unit="%"
          placeholder="0"
          hint={`From 0 to ${MAX_DEDUCTION_PCT}%`}
          onSubmit={form.submit}
        />
      </FieldRow>
      {cart.exchange && (
        <Button
          label="Remove old gold"
          variant="link"
          icon={Trash2}
          onPress={() => {
            updateCart({ exchange: null });
            onClose();
          }}
        />
      )}
    </FormSheet>
  );
}
