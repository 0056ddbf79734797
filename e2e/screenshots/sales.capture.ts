import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { TestBusiness } from '../support/api';
import { holdHistoryRequests } from '../support/history';
import { expect, findText, pressButton, scanCode, setSwitches, test } from '../support/phone';
import { captureScreen, signInToDemo } from '../support/screenshots';

const LONG_ITEM_NAME = 'Antique temple bridal necklace with rubies and emerald drops';
const LONG_CUSTOMER_NAME = 'Test customer with a very long family name and a firm’s name';

async function captureWithoutToast(page: Page, name: string) {
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, `sales/${name}`);
}

async function chooseMenuAction(page: Page, name: RegExp) {
  await pressButton(page, 'More actions');
  await pressButton(page, name);
}

test('sales list', async ({ openPhone }) => {
  const page = await openPhone({ credentials: await signInToDemo(), path: '/sales' });
  await captureScreen(page, 'sales/list');
  await page.getByRole('radio', { name: 'Balance due' }).click();
  await captureScreen(page, 'sales/list-due');
  await setSwitches(page, { isOffline: true });
  await page.getByRole('searchbox').fill('no such sale');
  await captureScreen(page, 'sales/list-no-match');
});

test('open orders, from Home', async ({ openPhone }) => {
  const page = await openPhone({ credentials: await signInToDemo('sales') });
  await pressButton(page, /Open orders/);
  await captureScreen(page, 'sales/list-orders');
});

test('an invoice that is read from the server', async ({ openPhone }) => {
  const page = await openPhone({ credentials: (await TestBusiness.create()).owner });
  const failRequests = await holdHistoryRequests(page);
  await page.goto(`/sales/${randomUUID()}`);
  await page.getByRole('heading').first().waitFor();
  await captureScreen(page, 'sales/invoice-loading');
  failRequests();
  await findText(page, "Couldn't load this").waitFor();
  await captureScreen(page, 'sales/invoice-failed');
});

test('a sale from scan to void', async ({ openPhone }) => {
  const business = await TestBusiness.create();
  await business.setRates();
  await business.createItem();
  await business.createItem({
    sku: 'ER-00233',
    name: 'Ruby jhumka',
    category: 'Earrings',
    grossWt: '6.640',
    stoneWt: '0.400',
    makingMode: 'percent',
    makingValue: '12',
    stones: [{ type: 'Ruby', carat: '2', count: 4, value: '2400' }],
  });
  await business.createCustomer();
  const page = await openPhone({ credentials: business.owner, path: '/sales' });
  await captureScreen(page, 'sales/list-first-use');
  await pressButton(page, 'New sale');
  await captureScreen(page, 'sales/cart-empty');
  await page.getByRole('searchbox', { name: 'Name, SKU or barcode' }).fill('r');
  await captureScreen(page, 'sales/cart-search');
  await pressButton(page, /Ruby jhumka/);
  await pressButton(page, 'Scan');
  await scanCode(page, 'RG-00412');
  await captureScreen(page, 'sales/cart-scanning');
  await pressButton(page, 'Stop scanning');
  await pressButton(page, /Walk-in/);
  await pressButton(page, /Test customer/);
  await pressButton(page, 'Old gold');
  await page.getByLabel('Weight').fill('8');
  await page.getByLabel('Deduction').fill('2');
  await captureScreen(page, 'sales/old-gold');
  await pressButton(page, 'Add old gold');
  await pressButton(page, 'Discount');
  await page.getByLabel('Discount amount').fill('500');
  await captureScreen(page, 'sales/discount');
  await pressButton(page, 'Apply discount');
  await captureScreen(page, 'sales/cart');
  await pressButton(page, /Ruby jhumka/);
  await captureScreen(page, 'sales/line');
  await pressButton(page, 'Close');
  await pressButton(page, 'Post invoice');
  await pressButton(page, '₹60,500');
  await captureScreen(page, 'sales/payment-change');
  await page.getByLabel('Cash received').fill('10000');
  await pressButton(page, 'Split payment');
  await page.getByLabel('Amount (payment 2)').fill('30000');
  await captureScreen(page, 'sales/payment-split');
  await pressButton(page, 'Confirm and post');
  await captureWithoutToast(page, 'invoice');
  await pressButton(page, 'Record payment');
  await captureScreen(page, 'sales/record-payment');
  await pressButton(page, 'Save payment');
  await findText(page, 'Payment recorded').waitFor();
  await captureWithoutToast(page, 'invoice-paid');
  await chooseMenuAction(page, /Void invoice/);
  await page.getByLabel('Reason').fill('Returned the same day');
  await captureScreen(page, 'sales/void');
  await pressButton(page, /Void and refund/);
  await captureWithoutToast(page, 'invoice-void');
});

test('long names, large amounts and problems', async ({ openPhone }) => {
  const business = await TestBusiness.create();
  await business.setRates();
  const necklace = await business.createItem({
    sku: 'NK-00001',
    name: LONG_ITEM_NAME,
    category: 'Necklaces',
    grossWt: '19000.000',
  });
  const ring = await business.createItem();
  await business.createItem({
    sku: 'CH-00001',
    name: 'Rope chain',
    category: 'Chains',
    purity: 750,
  });
  const customerId = await business.createCustomer(LONG_CUSTOMER_NAME);
  const page = await openPhone({
    credentials: business.owner,
    path: `/sales/new?customerId=${customerId}&itemId=${necklace.id}`,
  });
  await captureScreen(page, 'sales/cart-long');
  await business.setRates('6100');
  await expect(findText(page, 'New total')).toBeVisible();
  await captureScreen(page, 'sales/cart-price-change');
  await pressButton(page, 'Accept new total');
  await pressButton(page, 'Scan');
  await scanCode(page, 'CH-00001');
  await scanCode(page, ring.sku);
  await pressButton(page, 'Stop scanning');
  await business.setRates();
  await business.postInvoice(ring);
  await expect(findText(page, /was sold on invoice/)).toBeVisible();
  await captureScreen(page, 'sales/cart-blocked');
  await pressButton(page, 'Remove Rope chain');
  await pressButton(page, 'Remove Lotus ring');
  await pressButton(page, 'Accept new total');
  await pressButton(page, 'Save order');
  await findText(page, 'Estimate').waitFor();
  await captureWithoutToast(page, 'order');
  await setSwitches(page, { isOffline: true });
  await pressButton(page, 'Make invoice');
  await captureScreen(page, 'sales/cart-order');
  await pressButton(page, 'Post invoice');
  await pressButton(page, 'Pay later');
  await captureScreen(page, 'sales/payment-later');
  await pressButton(page, 'Post unpaid');
  await captureWithoutToast(page, 'invoice-pending');
});

test('drafts, review and a denied camera', async ({ openPhone }) => {
  const business = await TestBusiness.create();
  await business.setRates();
  const ring = await business.createItem();
  const chain = await business.createItem({
    sku: 'CH-00001',
    name: 'Rope chain',
    category: 'Chains',
  });
  const page = await openPhone({
    credentials: business.owner,
    path: `/sales/new?itemId=${chain.id}`,
    switches: { camera: 'denied' },
  });
  await pressButton(page, 'Save as draft');
  await setSwitches(page, { isOffline: true });
  await page.getByRole('searchbox').fill(ring.sku);
  await page.keyboard.press('Enter');
  await pressButton(page, 'Scan');
  await captureWithoutToast(page, 'cart-camera-denied');
  await business.postInvoice(ring);
  await pressButton(page, 'Post invoice');
  await pressButton(page, 'Confirm and post');
  await setSwitches(page, { isOffline: false });
  await expect(findText(page, /Needs review/)).toBeVisible();
  await captureWithoutToast(page, 'invoice-review');
  await page.goto('/sales');
  await expect(findText(page, /Draft · /)).toBeVisible();
  await captureScreen(page, 'sales/list-draft');
});
