import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { TestBusiness } from '../support/api';
import { pressButton, scanCode, setSwitches, test } from '../support/phone';
import { captureScreen, signInToDemo } from '../support/screenshots';

const LONG_NAME = 'Antique temple necklace with ruby drops and a peacock clasp.';
const LONG_LOT_NAME = 'Refined casting grain from the December melt, second crucible';

async function chooseRadio(page: Page, name: RegExp) {
  await page.getByRole('radio', { name }).last().click();
}

async function createStockedBusiness() {
  const business = await TestBusiness.create();
  const secondBranchId = randomUUID();
  await business.pushMutation('create_branch', { id: secondBranchId, name: 'Second branch' });
  await business.createItem({ barcode: '1001' });
  await business.createItem({
    sku: 'NK-00087',
    name: LONG_NAME,
    category: 'Necklaces',
    grossWt: '142.615',
  });
  await business.createItem({
    sku: 'ER-00233',
    name: 'Ruby jhumka',
    category: 'Earrings',
    grossWt: '6.900',
  });
  await business.createItem({
    sku: 'BG-00154',
    name: 'Rope bangle',
    category: 'Bangles',
    grossWt: '18.250',
  });
  await business.createItem({
    sku: 'PD-00061',
    name: 'Peacock pendant',
    category: 'Pendants',
    branchId: secondBranchId,
  });
  return business;
}

test('transfers', async ({ openPhone }) => {
  const page = await openPhone({ credentials: await signInToDemo(), path: '/transfers' });
  await captureScreen(page, 'stock/transfers-incoming');
  await pressButton(page, /From /);
  await captureScreen(page, 'stock/transfer-sheet');
  await pressButton(page, 'Close');
  await setSwitches(page, { isOffline: true });
  await chooseRadio(page, /Outgoing/);
  await captureScreen(page, 'stock/transfers-outgoing');
});

test('new transfer', async ({ openPhone }) => {
  const { owner } = await createStockedBusiness();
  const page = await openPhone({ credentials: owner, path: '/transfers' });
  await captureScreen(page, 'stock/transfers-empty');
  await pressButton(page, 'New transfer');
  await captureScreen(page, 'stock/transfer-new-empty');
  await pressButton(page, 'Scan');
  for (const code of ['1001', 'NK-00087', 'PD-00061']) await scanCode(page, code);
  await captureScreen(page, 'stock/transfer-new');
  await pressButton(page, 'Choose branch');
  await captureScreen(page, 'stock/transfer-send');
  await pressButton(page, 'Send');
  await captureScreen(page, 'stock/transfer-sent');
});

test('raw stock', async ({ openPhone }) => {
  const page = await openPhone({ credentials: await signInToDemo(), path: '/lots' });
  await captureScreen(page, 'stock/lots');
  await page.getByRole('searchbox').fill('opal');
  await captureScreen(page, 'stock/lots-no-match');
  await pressButton(page, 'Clear search');
  await page
    .getByRole('button', { name: /24K gold/ })
    .first()
    .click();
  await captureScreen(page, 'stock/lot');
  await pressButton(page, /^Issued/);
  await captureScreen(page, 'stock/lot-movement');
  await pressButton(page, 'Close');
  await pressButton(page, 'Issue');
  await pressButton(page, 'Issue');
  await captureScreen(page, 'stock/lot-issue');
  await pressButton(page, 'Close');
  for (const [label, name] of [
    [/Move to another/, 'move'],
    [/Reorder level/, 'reorder-level'],
    [/Correct quantity/, 'correct'],
  ] as const) {
    await pressButton(page, 'More actions');
    await pressButton(page, label);
    await captureScreen(page, `stock/lot-${name}`);
    await pressButton(page, 'Close');
  }
  await pressButton(page, 'Receive');
  await captureScreen(page, 'stock/lot-receive-existing');
  await page.goto('/lots/receive');
  await page.getByLabel('Description').waitFor();
  await captureScreen(page, 'stock/lot-receive');
  await page.goto('/low-stock');
  await page.getByRole('heading', { name: 'Low stock' }).waitFor();
  await captureScreen(page, 'stock/low-stock');
});

test('screens that sales staff cannot change', async ({ openPhone }) => {
  const page = await openPhone({ credentials: await signInToDemo('sales'), path: '/lots' });
  await pressButton(page, /24K gold/);
  await captureScreen(page, 'stock/lot-sales-role');
  await page.goto('/transfers');
  await page.getByText("Your role can't open this").waitFor();
  await captureScreen(page, 'stock/transfers-denied');
});

test('a new business', async ({ openPhone }) => {
  const business = await TestBusiness.create();
  const page = await openPhone({ credentials: business.owner });
  for (const path of ['transfers', 'counts', 'low-stock', 'lots']) {
    await page.goto(`/${path}`);
    await page.getByRole('button', { name: 'Back' }).waitFor();
    await captureScreen(page, `stock/first-use-${path}`);
  }
  await business.pushMutation('receive_lot', {
    branchId: business.branchId,
    kind: 'metal',
    metal: 'gold',
    purity: 999,
    description: LONG_LOT_NAME,
    qty: '123456.789',
    unitCost: '6550',
  });
  await page.getByText(LONG_LOT_NAME).waitFor();
  await captureScreen(page, 'stock/lots-long');
  await pressButton(page, /Refined casting/);
  await captureScreen(page, 'stock/lot-long');
});

test('stock count', async ({ openPhone }) => {
  const { owner } = await createStockedBusiness();
  const page = await openPhone({ credentials: owner, path: '/counts' });
  await pressButton(page, 'Start a count');
  await captureScreen(page, 'stock/count-start');
  await pressButton(page, 'Start scanning');
  await captureScreen(page, 'stock/count-empty');
  for (const code of ['ER-00233', '1001']) await scanCode(page, code);
  await captureScreen(page, 'stock/count-counted');
  for (const code of ['8901234567890', 'PD-00061']) await scanCode(page, code);
  await chooseRadio(page, /Unexpected/);
  await captureScreen(page, 'stock/count-unexpected');
  await pressButton(page, 'Back');
  await captureScreen(page, 'stock/counts-in-progress');
  await setSwitches(page, { camera: 'denied' });
  await pressButton(page, 'Resume count');
  await chooseRadio(page, /To find/);
  await captureScreen(page, 'stock/count-camera-denied');
  await pressButton(page, 'Finish');
  await pressButton(page, 'Finish count');
  await captureScreen(page, 'stock/count-result');
});

test('past counts', async ({ openPhone }) => {
  const page = await openPhone({
    credentials: await signInToDemo(),
    path: '/counts',
    switches: { location: 'denied' },
  });
  await captureScreen(page, 'stock/counts');
  await pressButton(page, 'Start a count');
  await captureScreen(page, 'stock/count-start-location-denied');
});
