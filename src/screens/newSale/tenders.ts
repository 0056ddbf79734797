/** Turns what the customer hands over into the payments to record. Only cash gives change. */
import Big from 'big.js';

import { sumDecimals } from '@/domain/decimals';
import { RuleError } from '@/domain/errors';
import type { PaymentMethod } from '@/domain/types';

const CASH_ROUNDING_STEPS = [10, 100, 500, 1000, 5000];
const MAX_CASH_SUGGESTIONS = 3;

export interface Tender {
  method: PaymentMethod;
  amount: string;
}

export interface Allocation {
  /** The amounts applied to the invoice, all above 0. */
  payments: Tender[];
  change: Big;
  balance: Big;
}

function sumTenders(tenders: readonly Tender[]): Big {
  return sumDecimals(tenders.map((tender) => tender.amount));
}

/** Throws `overpayment` if the tenders other than cash exceed `total`. */
export function allocateTenders(total: string, tenders: readonly Tender[]): Allocation {
  let balance = Big(total).minus(sumTenders(tenders.filter(({ method }) => method !== 'cash')));
  if (balance.lt(0)) {
    throw new RuleError('overpayment', 'That is more than the total. Only cash can give change.');
  }
  const payments: Tender[] = [];
  for (const { method, amount } of tenders) {
    const applied = method === 'cash' && balance.lt(amount) ? balance : Big(amount);
    if (method === 'cash') balance = balance.minus(applied);
    if (applied.gt(0)) payments.push({ method, amount: applied.toFixed() });
  }
  return { payments, change: sumTenders(tenders).minus(sumTenders(payments)), balance };
}

/** The nearest round amounts above `total`, in ascending order. */
export function listCashSuggestions(total: string): string[] {
  const amounts = CASH_ROUNDING_STEPS.map((step) =>
    Big(total).div(step).round(0, Big.roundUp).times(step).toFixed(),
  );
  return [...new Set(amounts)]
    .filter((amount) => Big(amount).gt(total))
    .slice(0, MAX_CASH_SUGGESTIONS);
}
