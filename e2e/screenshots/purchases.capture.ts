import { randomUUID } from 'node:crypto';

import { TestBusiness } from '../support/api';
import { expect, pressButton, setSwitches, test } from '../support/phone';
import { buildPurchaseLine, createApprovedOrder } from '../support/purchasing';
import { captureScreen, signInToDemo } from '../support/screenshots';

const LONG_NAME = 'Test vendor of bullion, gemstones and findings, north branch';

test('purchase list and draft', async ({ openPhone }) => {
  const page = await openPhone({ credentials: await signInToDemo(), path: '/purchases' });
  await captureScreen(page, 'purchases/list');
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen(page, 'purchases/no-match');
  await pressButton(page, 'Clear search and filters');
  await setSwitches(page, { isOffline: true });
  await pressButton(page, 'New order');
  await pressButton(page, 'Save draft');
  await captureScreen(page, 'purchases/new-errors');
  await pressButton(page, /Choose vendor/);
  await page.getByRole('dialog').getByRole('button').last().click();
  await pressButton(page, /Add line/);
  await page.getByRole('radio', { name: / · / }).first().click();
  await page.getByLabel('Quantity').fill('50');
  await page.getByLabel('Cost per gram').fill('6400');
  await captureScreen(page, 'purchases/line-sheet');
  await pressButton(page, 'Add to order');
  await captureScreen(page, 'purchases/new');
  await pressButton(page, 'Save draft');
  await page.getByRole('button', { name: 'Approve' }).waitFor();
  await captureScreen(page, 'purchases/draft');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'purchases/draft-menu');
});

test('first use and receiving', async ({ openPhone }) => {
  const business = await TestBusiness.create();
  await business.setRates();
  const page = await openPhone({ credentials: business.owner, path: '/purchases' });
  await captureScreen(page, 'purchases/empty');
  const metalLine = buildPurchaseLine({ qtyOrdered: '50000' });
  const lines = [
    metalLine,
    buildPurchaseLine({
      kind: 'item',
      description: 'Lotus ring',
      category: 'Rings',
      purity: 916,
      qtyOrdered: '3',
      unitCost: '52000',
    }),
  ];
  const purchaseOrderId = await createApprovedOrder(business, lines, {
    vendorName: LONG_NAME,
    expectedDate: '2026-01-05',
    note: 'Assay certificates travel with the bars.',
  });
  await business.pushMutation('receive_goods', {
    id: randomUUID(),
    purchaseOrderId,
    lines: [{ lineId: metalLine.id, qty: '20000', items: [] }],
  });
  await page.getByText('Overdue').last().waitFor();
  await captureScreen(page, 'purchases/list-long');
  await pressButton(page, /PO-000001/);
  await pressButton(page, 'Pay');
  await page.getByRole('textbox', { name: 'Amount' }).fill('20000000');
  await captureScreen(page, 'purchases/payment');
  await pressButton(page, 'Save payment');
  await page.getByText('Payment recorded').waitFor({ state: 'detached' });
  await captureScreen(page, 'purchases/detail');
  await page.getByText('Assay certificates').scrollIntoViewIfNeeded();
  await captureScreen(page, 'purchases/detail-end');
  await pressButton(page, 'Receive goods');
  await pressButton(page, 'Add piece');
  await page.getByLabel('Gross weight').fill('10.25');
  await pressButton(page, 'Save and add next');
  await captureScreen(page, 'purchases/receive-piece');
  await pressButton(page, 'Done');
  await page.getByRole('textbox', { name: 'Bullion received' }).fill('40000');
  await pressButton(page, 'Add to stock');
  await captureScreen(page, 'purchases/receive');
  await business.pushMutation('close_purchase_order', { id: purchaseOrderId });
  await expect(async () => {
    await page.reload();
    await page.getByText("Can't receive goods").waitFor();
  }).toPass();
  await captureScreen(page, 'purchases/receive-refused');
});
