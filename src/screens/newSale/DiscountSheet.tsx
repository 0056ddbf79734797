import Big from 'big.js';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { FormSheet } from '@/components/form/Form';
import { TextField } from '@/components/form/TextField';
import { RuleError } from '@/domain/errors';
import { createZeroableDecimal, getMoneyLimits } from '@/domain/fieldSchemas';
import { useAppForm } from '@/hooks/useAppForm';
import { useFormatter } from '@/hooks/useFormatter';

import { priceCart, type PricedCart } from './cartPricing';
import { TotalLine } from './TotalLine';
import type { CartSheetProps } from './useCart';

export function DiscountSheet({
  handle: { cart, context, updateCart },
  onClose,
}: CartSheetProps): ReactElement {
  const formatter = useFormatter();
  const hasDiscount = Big(cart.discount).gt(0);
  const schema = z.object({
    discount: createZeroableDecimal(formatter.locale, getMoneyLimits(formatter.currencyScale)),
  });

  function previewCheckout(discount: string): PricedCart['checkout'] {
    return priceCart({ ...cart, discount }, context).checkout;
  }

  const form = useAppForm({
    schema,
    defaultValues: { discount: hasDiscount ? formatter.formatInput(cart.discount) : '' },
    onSubmit: ({ discount }) => {
      const checkout = previewCheckout(discount);
      if (checkout instanceof RuleError && checkout.code === 'negative_subtotal') throw checkout;
      updateCart({ discount });
    },
    onSaved: onClose,
    fieldByErrorCode: { negative_subtotal: 'discount' },
  });
  const values = schema.safeParse(useWatch({ control: form.control })).data;
  const preview = values && previewCheckout(values.discount);

  return (
    <FormSheet
      title="Discount"
      subtitle="Taken off before tax"
      form={form}
      submitLabel="Apply discount"
      onClose={onClose}
      summary={
        preview &&
        !(preview instanceof RuleError) && <TotalLine label="Total" amount={preview.totals.total} />
      }
    >
      <TextField
        control={form.control}
        name="discount"
        label="Discount amount"
        kind="decimal"
        unit={formatter.currencySymbol}
        autoFocus
        onSubmit={form.submit}
      />
      {hasDiscount && (
        <Button
          label="Remove discount"
          variant="link"
          icon={Trash2}
          onPress={() => {
            updateCart({ discount: '0' });
            onClose();
          }}
        />
      )}
    </FormSheet>
  );
}
