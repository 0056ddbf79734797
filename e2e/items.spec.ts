import type { Page } from '@playwright/test';

import { API_URL } from './support/addresses';
import { TestBusiness } from './support/api';
import { expect, findText, pressButton, setSwitches, test } from './support/phone';
import { addPhotos, drawPhoto } from './support/photos';

const path = '/items/new';

async function fillRing(page: Page, stoneWt = '0.500') {
  await page.getByLabel('Name', { exact: true }).fill('Lotus ring');
  await page.getByLabel('Category', { exact: true }).selectOption('Rings');
  await page.getByLabel('Gross weight').fill('10.000');
  await page.getByLabel('Stone weight').fill(stoneWt);
  await page.getByLabel('Making charge').fill('500');
}

function pollItems(business: TestBusiness) {
  return expect.poll(async () => (await business.pullRows()).items);
}

/** The decoded widths of the visible photos. A photo that failed to load has none. */
function pollPhotoWidths(page: Page) {
  const images = page.locator('img').filter({ visible: true });
  return expect.poll(
    () => images.evaluateAll((all: HTMLImageElement[]) => all.map((image) => image.naturalWidth)),
    { timeout: 30_000 },
  );
}

test('acceptance 2: a 22K piece of 9.5 g net is priced at 61,750.00', async ({ openPhone }) => {
  const business = await TestBusiness.create();
  await business.setRates();
  const page = await openPhone({ credentials: business.owner, path: '/inventory' });
  await pressButton(page, 'Add piece');

  await fillRing(page);
  await expect(findText(page, '₹61,750.00')).toBeVisible();
  await pressButton(page, 'Save piece');
  await expect(page).toHaveURL(/\/inventory$/);
  await pressButton(page, /^Lotus ring RG-/);

  await expect(findText(page, 'Gold · 9.500 g × ₹6,000')).toBeVisible();
  await expect(findText(page, '₹61,750.00')).toBeVisible();
  await pollItems(business).toMatchObject([
    { grossWt: '10.000', stoneWt: '0.500', status: 'in_stock', movements: [{ reason: 'opening' }] },
  ]);
});

test('acceptance 3: a stone weight above the gross weight is refused', async ({ openPhone }) => {
  const business = await TestBusiness.create();
  const page = await openPhone({ credentials: business.owner, path });
  await fillRing(page, '10.001');

  await pressButton(page, 'Save piece');

  await expect(findText(page, "Stone weight can't be more than gross weight")).toBeInViewport();
  await expect(page.getByLabel('Stone weight')).toBeFocused();
  expect((await business.pullRows()).items).toEqual([]);
});

test('acceptance 10: with the camera denied, a typed barcode saves', async ({ openPhone }) => {
  const business = await TestBusiness.create();
  const page = await openPhone({
    credentials: business.owner,
    path,
    switches: { camera: 'denied' },
  });
  await expect(page.getByRole('button', { name: /Camera is off. Open Settings/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Take photo|From library/ })).toHaveCount(0);

  await fillRing(page);
  await page.getByLabel('Barcode', { exact: true }).fill('000123');
  await pressButton(page, 'Save piece');

  await pollItems(business).toMatchObject([{ barcode: '000123', photoIds: [] }]);
});

test('a photo added offline survives a restart and reaches a second phone', async ({
  openPhone,
}) => {
  const business = await TestBusiness.create();
  const credentials = await business.addMember('sales');
  const secondPage = await openPhone({ credentials, path: '/inventory' });
  const page = await openPhone({ credentials: business.owner, path });
  await setSwitches(page, { isOffline: true });
  await addPhotos(page, [await drawPhoto(page, 340)]);
  await fillRing(page);
  await pressButton(page, 'Save piece');
  await expect(findText(page, "1 photo will upload once you're online.")).toBeVisible();
  await page.reload();
  await pollPhotoWidths(page).toEqual([1200]);

  await setSwitches(page, { isOffline: false });

  await pollPhotoWidths(secondPage).toEqual([240]);
  await pressButton(secondPage, /^Lotus ring RG-/);
  await pollPhotoWidths(secondPage).toContain(1200);
  await expect(page.getByText(/1 photo/)).toHaveCount(0);
  const [item] = (await business.pullRows()).items;
  const response = await fetch(`${API_URL}/photos/${item!.photoIds[0]}`, {
    headers: { Authorization: `Bearer ${credentials.token}` },
  });
  expect(response.headers.get('Content-Type')).toBe('image/jpeg');
});

test('a photo that arrives after its piece replaces the drawing', async ({ openPhone }) => {
  const business = await TestBusiness.create();
  const secondPage = await openPhone({
    credentials: await business.addMember('sales'),
    path: '/inventory',
  });
  const page = await openPhone({ credentials: business.owner, path });
  await page.route('**/photos', (route) => route.abort());
  await addPhotos(page, [await drawPhoto(page, 340)]);
  await fillRing(page);
  const notFound = secondPage.waitForResponse((response) => response.status() === 404);
  await pressButton(page, 'Save piece');
  await notFound;

  await page.unroute('**/photos');

  await pollPhotoWidths(secondPage).toEqual([240]);
});

test('a file that is not a photo is refused with the reason', async ({ openPhone }) => {
  const business = await TestBusiness.create();
  const page = await openPhone({ credentials: business.owner, path });
  await addPhotos(page, [
    { name: 'text.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') },
  ]);
  await fillRing(page);

  await pressButton(page, 'Save piece');

  await expect(findText(page, /isn't a complete JPEG, PNG or WebP photo/)).toBeVisible();
});
