import Big from 'big.js';
import { useRef } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { sumDecimals } from '@/domain/decimals';
import { captureRuleError, type RuleError } from '@/domain/errors';
import { createZeroableDecimal, getMoneyLimits } from '@/domain/fieldSchemas';
import { type AppForm, useAppForm } from '@/hooks/useAppForm';
import { useFormatter } from '@/hooks/useFormatter';
import { PAYMENT_METHOD_SCHEMA } from '@/screens/shared/Payments';

import { allocateTenders, type Allocation, type Tender } from './tenders';

interface TenderValues {
  tenders: Tender[];
}

interface TenderForm {
  form: AppForm<TenderValues, TenderValues>;
  fields: { id: string }[];
  /** Their amounts are text in the device's locale. */
  typedTenders: Tender[];
  /** Undefined while an amount cannot be parsed. */
  allocation: Allocation | RuleError | undefined;
  addTender: () => void;
  /** Without `index`, removes every tender. */
  removeTender: (index?: number) => void;
  handleAmountChange: (index: number) => void;
}

/** An added tender takes whatever the others leave of `total`, until its own amount is typed. */
export function useTenderForm(
  total: string,
  onSubmit: (allocation: Allocation) => Promise<void>,
): TenderForm {
  const formatter = useFormatter();
  const { locale, currencyScale } = formatter;
  const amountSchema = createZeroableDecimal(locale, getMoneyLimits(currencyScale));
  const schema = z.object({
    tenders: z.array(z.object({ method: PAYMENT_METHOD_SCHEMA, amount: amountSchema })),
  });

  function formatRemainder(otherTenders: Tender[]): string {
    const amounts = otherTenders.map(({ amount }) => amountSchema.safeParse(amount).data ?? 0);
    const remainder = Big(total).minus(sumDecimals(amounts));
    return remainder.gt(0) ? formatter.formatInput(remainder.toFixed(currencyScale)) : '';
  }

  const form = useAppForm<TenderValues, TenderValues>({
    schema,
    defaultValues: {
      tenders: Big(total).gt(0) ? [{ method: 'cash', amount: formatRemainder([]) }] : [],
    },
    onSubmit: ({ tenders }) => onSubmit(allocateTenders(total, tenders)),
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'tenders' });
  const typedTenders = useWatch({ control: form.control, name: 'tenders' });
  const tenders = schema.safeParse({ tenders: typedTenders }).data?.tenders;
  const remainderIndex = useRef<number | null>(null);

  function addTender(): void {
    const method = typedTenders.at(-1)?.method === 'cash' ? 'card' : 'cash';
    const amount = formatRemainder(typedTenders);
    remainderIndex.current = fields.length;
    form.clearErrors('root');
    // With nothing left for the new tender, the next step is to lower the previous one.
    append(
      { method, amount },
      { shouldFocus: amount === '', focusName: `tenders.${fields.length - 1}.amount` },
    );
  }

  function removeTender(index?: number): void {
    remainderIndex.current = null;
    form.clearErrors('root');
    remove(index);
  }

  function handleAmountChange(index: number): void {
    form.clearErrors('root');
    if (index === remainderIndex.current) remainderIndex.current = null;
    if (remainderIndex.current === null) return;
    const otherTenders = form.getValues('tenders').slice(0, remainderIndex.current);
    form.setValue(`tenders.${remainderIndex.current}.amount`, formatRemainder(otherTenders));
  }

  return {
    form,
    fields,
    typedTenders,
    allocation: tenders && captureRuleError(() => allocateTenders(total, tenders)),
    addTender,
    removeTender,
    handleAmountChange,
  };
}
