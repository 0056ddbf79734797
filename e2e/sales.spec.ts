import type { Page } from '@playwright/test';

import { TestBusiness } from './support/api';
import { expect, findText, pressButton, scanCode, setSwitches, test } from './support/phone';

async function createStockedBusiness() {
  const business = await TestBusiness.create();
  await business.setRates();
  return { business, ring: await business.createItem() };
}

/** From New sale: one scan and three taps. */
async function sellForCash(page: Page, code: string) {
  await pressButton(page, 'Scan');
  await scanCode(page, code);
  await pressButton(page, 'Post invoice');
  await pressButton(page, 'Confirm and post');
}

async function recordPayment(page: Page, amount: string) {
  await pressButton(page, 'Record payment');
  await page.getByLabel('Amount').fill(amount);
  await pressButton(page, 'Save payment');
}

async function voidInvoice(page: Page, reason: string) {
  await pressButton(page, 'More actions');
  await pressButton(page, /^Void invoice/);
  await page.getByLabel('Reason').fill(reason);
  await pressButton(page, /^Void (invoice|and refund)/);
}

async function expectHeading(page: Page, name: string) {
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

async function expectServerRows(business: TestBusiness, expectedRows: Record<string, unknown>) {
  await expect.poll(() => business.pullRows()).toMatchObject(expectedRows);
}

test('acceptance 4: posting an invoice sells the piece, writes a sale movement and takes the next number', async ({
  openPhone,
}) => {
  const { business, ring } = await createStockedBusiness();
  await business.postInvoice(await business.createItem({ sku: 'RG-00001' }));
  const page = await openPhone({ credentials: business.owner, path: '/sales/new' });

  await sellForCash(page, ring.sku);

  await expectHeading(page, 'BR1-000002');
  const { items, sales } = await business.pullRows();
  const invoice = sales.find(({ number }) => number === 'BR1-000002')!;
  expect(invoice).toMatchObject({ status: 'paid', total: '63602.50', needsReview: false });
  expect(items.find(({ id }) => id === ring.id)).toMatchObject({
    status: 'sold',
    movements: [{ type: 'receive' }, { type: 'sale', refId: invoice.id }],
  });
});

test('acceptance 5: 400 of 1,000 is part paid, and a further 700 is refused', async ({
  openPhone,
}) => {
  const business = await TestBusiness.create({ taxRatePct: '0' });
  await business.setRates();
  const item = await business.createItem({
    grossWt: '0.100',
    stoneWt: '0',
    makingMode: 'flat',
    makingValue: '400',
  });
  const invoiceId = await business.postInvoice(item, { taxRatePct: '0' });
  const page = await openPhone({ credentials: business.owner, path: `/sales/${invoiceId}` });

  await recordPayment(page, '400');
  await expect(findText(page, '₹400.00 paid of ₹1,000.00')).toBeVisible();
  await expect(findText(page, 'Part paid')).toBeVisible();
  await recordPayment(page, '700');

  await expect(findText(page, 'That is more than the balance due.')).toBeVisible();
  await expectServerRows(business, {
    sales: [{ status: 'part_paid', paid: '400.00', payments: [{ amount: '400.00' }] }],
  });
});

test('acceptance 6: voiding returns the piece to stock and marks the invoice VOID', async ({
  openPhone,
}) => {
  const { business, ring } = await createStockedBusiness();
  const invoiceId = await business.postInvoice(ring);
  const page = await openPhone({ credentials: business.owner, path: `/sales/${invoiceId}` });

  await voidInvoice(page, 'Billed by mistake');

  await expect(findText(page, /^VOID$/)).toBeVisible();
  await expectServerRows(business, {
    sales: [{ status: 'void', number: 'BR1-000001', voidReason: 'Billed by mistake' }],
    items: [{ status: 'in_stock' }],
  });
});

test('acceptance 9: an invoice posted offline reaches a second phone after reconnecting', async ({
  openPhone,
}) => {
  const { business, ring } = await createStockedBusiness();
  const seller = await openPhone({
    credentials: await business.addMember('sales'),
    path: '/sales/new',
  });
  const owner = await openPhone({ credentials: business.owner, path: '/sales' });
  await setSwitches(seller, { isOffline: true });

  await sellForCash(seller, ring.sku);
  await expectHeading(seller, 'Number pending');
  await seller.reload();
  await expectHeading(seller, 'Number pending');
  expect((await business.pullRows()).sales).toEqual([]);
  await setSwitches(seller, { isOffline: false });

  await expectHeading(seller, 'BR1-000001');
  await expect(owner.getByRole('button', { name: /BR1-000001.*₹63,602.50/ })).toBeVisible();
  await expectServerRows(business, { sales: [{ status: 'paid' }], items: [{ status: 'sold' }] });
});

test('an offline invoice syncs unprompted at its own price after the rate has moved', async ({
  openPhone,
}) => {
  const { business, ring } = await createStockedBusiness();
  const page = await openPhone({ credentials: business.owner, path: '/sales/new' });
  await setSwitches(page, { isOffline: true });
  await sellForCash(page, ring.sku);
  await expectHeading(page, 'Number pending');

  await business.setRates('6100');
  await setSwitches(page, { isOffline: false });

  await expectHeading(page, 'BR1-000001');
  await expect(findText(page, '₹63,602.50')).toBeVisible();
  await expectServerRows(business, { sales: [{ total: '63602.50', needsReview: false }] });
});

test('of two offline sales of one piece the second is flagged, and voiding it leaves the piece sold', async ({
  openPhone,
}) => {
  const { business, ring } = await createStockedBusiness();
  const first = await openPhone({
    credentials: await business.addMember('sales'),
    path: '/sales/new',
  });
  const second = await openPhone({ credentials: business.owner, path: '/sales/new' });
  for (const page of [first, second]) {
    await setSwitches(page, { isOffline: true });
    await sellForCash(page, ring.sku);
    await expectHeading(page, 'Number pending');
  }

  await setSwitches(first, { isOffline: false });
  await expectHeading(first, 'BR1-000001');
  await setSwitches(second, { isOffline: false });
  await expectHeading(second, 'BR1-000002');
  await expect(findText(second, /Needs review.*was sold on invoice BR1-000001/)).toBeVisible();
  await voidInvoice(second, 'Sold twice');

  await expectServerRows(business, {
    sales: expect.arrayContaining([
      expect.objectContaining({ number: 'BR1-000001', status: 'paid', needsReview: false }),
      expect.objectContaining({ number: 'BR1-000002', status: 'void', paid: '0.00' }),
    ]),
    items: [{ status: 'sold', holderNumber: 'BR1-000001' }],
    reviewCases: [{ kind: 'item_unavailable', resolution: 'voided' }],
  });
});

test('an order reserves its piece, and is invoiced at the later rate with old gold', async ({
  openPhone,
}) => {
  const { business, ring } = await createStockedBusiness();
  const customerId = await business.createCustomer();
  const page = await openPhone({
    credentials: business.owner,
    path: `/sales/new?customerId=${customerId}&itemId=${ring.id}`,
  });
  await pressButton(page, 'Old gold');
  await page.getByLabel('Weight').fill('8');
  await page.getByLabel('Deduction').fill('2');
  await pressButton(page, 'Add old gold');
  await pressButton(page, 'Save order');
  await expectHeading(page, 'BR1-O-000001');
  await expectServerRows(business, { items: [{ status: 'reserved' }] });

  await business.setRates('6100');
  await pressButton(page, 'Make invoice');
  await pressButton(page, 'Accept new total');
  await pressButton(page, 'Post invoice');
  await pressButton(page, 'Confirm and post');
  await expectHeading(page, 'BR1-000001');
  await pressButton(page, 'Back');

  await expect(findText(page, 'Invoiced as BR1-000001')).toBeVisible();
  await expectServerRows(business, {
    sales: expect.arrayContaining([
      expect.objectContaining({ kind: 'invoice', total: '16131.42', needsReview: false }),
    ]),
    items: [{ status: 'sold' }],
    rawLots: [{ purity: 916, weightOnHand: '8.000' }],
  });
});
