import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { TestBusiness } from '../support/api';
import { holdHistoryRequests } from '../support/history';
import { findText, pressButton, setSwitches, test } from '../support/phone';
import { addPhotos, drawPhoto } from '../support/photos';
import { captureScreen, signInToDemo } from '../support/screenshots';

const LONG_NAME = 'Antique temple necklace with uncut diamonds and Basra pearls';

async function scrollToText(page: Page, text: string | RegExp) {
  await findText(page, text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

/** Older rows are offered only to a business that is older than the working set. */
async function backdateBusiness(page: Page, business: TestBusiness) {
  const { createdAt } = (await business.pullRows()).businesses[0]!;
  await page.route(/\/sync\?/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(createdAt, '2020-01-01T00:00:00.000Z');
    await route.fulfill({ response, body });
  });
  await business.pushMutation('update_business', { name: 'Test older business' });
}

test('inventory', async ({ openPhone }) => {
  const page = await openPhone({ credentials: await signInToDemo(), path: '/inventory' });
  await captureScreen(page, 'items/list');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'items/list-menu');
  await pressButton(page, 'Close');
  await pressButton(page, 'Scan');
  await captureScreen(page, 'items/list-scanner');
  await pressButton(page, 'Stop scanning');
  await page.getByRole('searchbox').fill('tiara');
  await captureScreen(page, 'items/list-no-match');
  await pressButton(page, 'Clear search');
  await pressButton(page, 'Status');
  await captureScreen(page, 'items/list-filter');
  await page.getByRole('radio', { name: 'Sold', exact: true }).click();
  await page.getByRole('button', { name: /Sold$/ }).nth(1).click();
  await captureScreen(page, 'items/detail-sold');
});

test('an item that is older than the replica', async ({ openPhone }) => {
  const page = await openPhone({ credentials: (await TestBusiness.create()).owner });
  const failRequests = await holdHistoryRequests(page);
  await page.goto(`/items/${randomUUID()}`);
  await page.getByRole('heading', { name: 'Piece' }).waitFor();
  await captureScreen(page, 'items/detail-loading');
  failRequests();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'items/detail-failed');
});

test('a sold-out inventory, and its older sold items', async ({ openPhone }) => {
  const business = await TestBusiness.create();
  await business.setRates();
  await business.postInvoice(await business.createItem());
  const page = await openPhone({ credentials: business.owner, path: '/inventory' });
  await captureScreen(page, 'items/list-sold-out');
  await backdateBusiness(page, business);
  const failRequests = await holdHistoryRequests(page);
  await pressButton(page, 'Show sold pieces');
  await pressButton(page, 'Show older sold pieces');
  await captureScreen(page, 'items/list-history-loading');
  failRequests();
  await findText(page, /Try again/).waitFor();
  await captureScreen(page, 'items/list-history-failed');
});

test('item form', async ({ openPhone }) => {
  const business = await TestBusiness.create();
  await business.setRates();
  const page = await openPhone({ credentials: business.owner, path: '/inventory' });
  await captureScreen(page, 'items/list-first-use');
  await pressButton(page, 'Add piece');
  await captureScreen(page, 'items/form-empty');
  await page.getByLabel('Gross weight').fill('10.000');
  await page.getByLabel('Stone weight').fill('12');
  await pressButton(page, 'Save piece');
  await captureScreen(page, 'items/form-errors');
  await page.getByLabel('Name', { exact: true }).fill('Lotus ring');
  await page.getByLabel('Category', { exact: true }).selectOption('Rings');
  await page.getByLabel('Stone weight').fill('0.400');
  await page.getByLabel('Making charge').fill('500');
  await addPhotos(page, await Promise.all([340, 220, 160].map((hue) => drawPhoto(page, hue))));
  await captureScreen(page, 'items/form-photos');
  await pressButton(page, 'Add stone');
  await page.getByLabel('Stone 1', { exact: true }).fill('Diamond');
  await page.getByLabel('Total carats').fill('2.5');
  await page.getByLabel('Total value').fill('84000');
  await scrollToText(page, 'Weight and stones');
  await captureScreen(page, 'items/form-stones');
  await scrollToText(page, /^Tag$/);
  await captureScreen(page, 'items/form-tag');
  await setSwitches(page, { isOffline: true });
  await pressButton(page, 'Save piece');
  await captureScreen(page, 'items/list-pending');
  await pressButton(page, /^Lotus ring RG-/);
  await captureScreen(page, 'items/detail-photos');
  await pressButton(page, 'Photo 2 of 3');
  await captureScreen(page, 'items/photo-viewer');
});

test('item form without a camera or a rate', async ({ openPhone }) => {
  const business = await TestBusiness.create();
  const { id } = await business.createItem();
  const page = await openPhone({
    credentials: business.owner,
    path: `/items/${id}`,
    switches: { camera: 'denied' },
  });
  await captureScreen(page, 'items/detail-no-rate');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'items/form-camera-denied');
  await setSwitches(page, { camera: 'granted' });
  await page.reload();
  await addPhotos(page, [
    { name: 'text.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') },
  ]);
  await pressButton(page, 'Save piece');
  await findText(page, /Photo not uploaded/).waitFor();
  await captureScreen(page, 'items/list-photo-refused');
});

test('item detail', async ({ openPhone }) => {
  const business = await TestBusiness.create();
  await business.setRates();
  const toBranchId = randomUUID();
  await business.pushMutation('create_branch', { id: toBranchId, name: 'Fort Street' });
  const ring = await business.createItem({ barcode: '8901234567890', cost: '54000' });
  const necklace = await business.createItem({
    sku: 'NK-7K3M9QXA',
    name: LONG_NAME,
    category: 'Necklaces',
    grossWt: '1242.615',
    stones: [{ type: 'Uncut diamond', carat: '182.5', count: 214, value: '480000000' }],
  });
  await business.pushMutation('dispatch_items', {
    itemIds: [necklace.id],
    fromBranchId: business.branchId,
    toBranchId,
    note: 'With the morning courier',
  });
  const page = await openPhone({ credentials: business.owner, path: `/items/${ring.id}` });
  await captureScreen(page, 'items/detail');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'items/detail-menu');
  await pressButton(page, /^Mark damaged/);
  await page.getByLabel('Note (optional)').fill('Prong bent');
  await captureScreen(page, 'items/detail-damage-sheet');
  await pressButton(page, 'Mark damaged');
  await scrollToText(page, 'Movements');
  await captureScreen(page, 'items/detail-movements');
  await page.goto(`/items/${necklace.id}`);
  await findText(page, /On its way/).waitFor();
  await captureScreen(page, 'items/detail-long');
  await page.goto('/inventory');
  await findText(page, LONG_NAME).waitFor();
  await captureScreen(page, 'items/list-long');
});
