import { randomUUID } from 'node:crypto';

import type { TestBusiness } from './api';

export function createCashPayment(amount: string) {
  return { id: randomUUID(), method: 'cash', amount } as const;
}

/** Opens one review case of each kind. The item "Spare ring" (RG-00413) stays in stock. */
export async function openReviewCases(business: TestBusiness, customerName = 'Test customer') {
  await business.setRates();
  const customerId = await business.createCustomer(customerName);
  const ring = await business.createItem();
  const bangle = await business.createItem({ sku: 'BG-00154', name: 'Rope bangle' });
  const chain = await business.createItem({ sku: 'CH-00020', name: 'Box chain' });
  const pendant = await business.createItem({ sku: 'PD-00061', name: 'Peacock pendant' });
  await business.createItem({ sku: 'RG-00413', name: 'Spare ring', grossWt: '9.800' });

  const exchange = { weight: '4.000', purity: 916, deductionPct: '2', fineGoldRatePerGram: '6550' };
  const overpaidTerms = { exchange, discount: '500', payments: [createCashPayment('90000')] };
  await business.postInvoice(ring, { customerId, ...overpaidTerms }, 'rejected');

  const payments = [createCashPayment('1000')];
  const saleId = await business.postInvoice(pendant, { customerId, payments });
  const voiding = { saleId, reason: 'Returned', refund: createCashPayment('400') };
  await business.pushMutation('void_invoice', voiding, 'conflict');

  await business.postInvoice(chain, { customerId: randomUUID() }, 'conflict');
  await business.postInvoice({ ...bangle, grossWt: '18250.000' }, { customerId }, 'conflict');
  await business.postInvoice(ring, { customerId });
  await business.postInvoice(ring, { customerId }, 'conflict');
}
