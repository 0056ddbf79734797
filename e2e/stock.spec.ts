import { randomUUID } from 'node:crypto';

import { TestBusiness } from './support/api';
import { expect, findText, pressButton, scanCode, test } from './support/phone';

test('a transfer dispatched on one phone is confirmed live on another', async ({ openPhone }) => {
  const business = await TestBusiness.create();
  const secondBranchId = randomUUID();
  await business.pushMutation('create_branch', { id: secondBranchId, name: 'Second branch' });
  const item = await business.createItem({ branchId: secondBranchId });
  const receiver = await openPhone({
    credentials: await business.addMember('stock'),
    path: '/transfers',
  });
  await expect(findText(receiver, 'Nothing on its way here')).toBeVisible();
  const sender = await openPhone({
    credentials: business.owner,
    path: `/transfers/new?itemId=${item.id}`,
  });

  await sender.getByLabel('Note (optional)').fill('For the window');
  await pressButton(sender, 'Send');
  await expect(findText(receiver, 'From Second branch')).toBeVisible();
  await sender.goto(`/items/${item.id}`);
  await expect(findText(sender, /In transit/)).toBeVisible();
  await pressButton(receiver, 'Scan');
  await scanCode(receiver, 'RG-00412');

  await expect(findText(receiver, 'Arrived.')).toBeVisible();
  await expect(findText(sender, /In stock/)).toBeVisible();
  expect((await business.pullRows()).items).toMatchObject([
    {
      status: 'in_stock',
      branchId: business.branchId,
      movements: [
        { reason: 'opening' },
        { reason: 'dispatch', note: 'For the window' },
        { reason: 'arrival' },
      ],
    },
  ]);
});

test('a count survives a reload, and the owner marks its missing piece', async ({ openPhone }) => {
  const business = await TestBusiness.create();
  await business.createItem({ sku: 'A' });
  await business.createItem({ sku: 'B' });
  const missingItem = await business.createItem({ sku: 'C', grossWt: '4.250' });
  const page = await openPhone({ credentials: business.owner, path: '/counts' });
  await pressButton(page, 'Start a count');
  await pressButton(page, 'Start scanning');
  await scanCode(page, 'A');
  await scanCode(page, '999000');
  await expect(findText(page, 'Unexpected · 1')).toBeVisible();

  await page.reload();
  await expect(findText(page, '1 of 3 pieces')).toBeVisible();
  await page.getByRole('searchbox').fill('b');
  await page.getByRole('searchbox').press('Enter');
  await pressButton(page, 'Finish');
  await pressButton(page, 'Finish count');
  await pressButton(page, 'Mark 1 piece missing');
  await pressButton(page, 'Mark missing');

  await expect
    .poll(async () => (await business.pullRows()).items.find(({ sku }) => sku === 'C')?.status)
    .toBe('missing');
  expect((await business.pullRows()).countSessions).toMatchObject([
    {
      expectedCount: 3,
      missingIds: [missingItem.id],
      missingWt: '4.250',
      extras: [{ code: '999000', reason: 'unknown_code' }],
      lat: expect.any(Number),
    },
  ]);
});

test('a lot is received, issued and corrected', async ({ openPhone }) => {
  const business = await TestBusiness.create();
  const page = await openPhone({ credentials: business.owner, path: '/lots' });

  await pressButton(page, 'Receive stock');
  await page.getByLabel('Description').fill('Bullion');
  await page.getByLabel('Quantity').fill('100');
  await page.getByLabel('Cost per g').fill('6400');
  await pressButton(page, 'Receive');
  await pressButton(page, 'Issue');
  await page.getByLabel('Quantity').fill('20.5');
  await page.getByLabel('Issued to').fill('Test workshop');
  await pressButton(page, 'Issue');
  await pressButton(page, 'More actions');
  await pressButton(page, /Correct quantity/);
  await page.getByLabel('Counted quantity').fill('79.25');
  await page.getByLabel('Reason').fill('Melting loss');
  await pressButton(page, 'Save correction');

  await expect
    .poll(async () => (await business.pullRows()).rawLots)
    .toMatchObject([{ weightOnHand: '79.250', movementCount: 3 }]);
  await expect(findText(page, '−0.250 g')).toBeVisible();
});
