import { TestBusiness } from './support/api';
import { expect, findText, pressButton, scanCode, setSwitches, test } from './support/phone';
import { createCashPayment, openReviewCases } from './support/reviewCases';

test('a rejected write shows its message, lands in "Not saved" and reaches the owner\'s Review', async ({
  openPhone,
}) => {
  const business = await TestBusiness.create();
  await business.setRates();
  const saleId = await business.postInvoice(await business.createItem());
  const salesPhone = await openPhone({
    credentials: await business.addMember('sales'),
    path: `/sales/${saleId}`,
  });
  await setSwitches(salesPhone, { isOffline: true });
  await pressButton(salesPhone, 'Record payment');
  await pressButton(salesPhone, 'Save payment');
  await pressButton(salesPhone, /1 waiting/);
  await expect(findText(salesPhone, 'Waiting to sync · 1')).toBeVisible();
  await business.pushMutation('record_payment', { saleId, ...createCashPayment('60000') });

  await setSwitches(salesPhone, { isOffline: false });

  await expect(salesPhone.getByRole('status')).toContainText(
    'Not saved. That is more than the balance due',
  );
  await salesPhone.reload();
  await expect(findText(salesPhone, 'Not saved · 1')).toBeVisible();
  await expect(salesPhone.getByRole('button', { name: /^Payment/ })).toContainText('₹63,602.50');

  const ownerPhone = await openPhone({ credentials: business.owner, path: '/review' });
  await expect(findText(ownerPhone, /A payment was not saved. That is more/)).toBeVisible();
  await pressButton(ownerPhone, /See details/);
  await expect(ownerPhone.getByRole('dialog', { name: 'Payment' })).toContainText(
    /BR1-000001.*₹63,602.50.*Cash/,
  );
  expect(await business.pullRows()).toMatchObject({
    sales: [{ paid: '60000.00' }],
    reviewCases: [{ kind: 'write_rejected', resolution: null }],
  });
});

test("a removed member's unsynced sale reaches the owner's Review", async ({ openPhone }) => {
  const business = await TestBusiness.create();
  await business.setRates();
  const item = await business.createItem();
  const member = await business.addMember('sales');
  const ownerPhone = await openPhone({ credentials: business.owner, path: '/review' });
  const salesPhone = await openPhone({ credentials: member, path: '/sales/new' });
  await setSwitches(salesPhone, { isOffline: true });
  await pressButton(salesPhone, 'Scan');
  await scanCode(salesPhone, item.sku);
  await pressButton(salesPhone, 'Post invoice');
  await pressButton(salesPhone, 'Confirm and post');
  await expect(findText(salesPhone, '1 waiting')).toBeVisible();
  await business.pushMutation('remove_member', { id: member.memberId! });

  await setSwitches(salesPhone, { isOffline: false });

  await expect(findText(ownerPhone, /A sale was not saved.*had been removed/)).toBeVisible();
  await pressButton(ownerPhone, /See details/);
  await expect(ownerPhone.getByRole('dialog', { name: 'Sale' })).toContainText(
    /Walk-in.*Lotus ring.*10\.000\sg.*Total₹63,602\.50.*Paid · Cash₹63,602\.50/s,
  );
  await expect(salesPhone.getByLabel(/e-mail/i).first()).toBeVisible();
  expect(await business.pullRows()).toMatchObject({
    sales: [],
    reviewCases: [{ kind: 'write_rejected', memberId: member.memberId }],
  });
});

test('the owner settles a case of each kind', async ({ openPhone }) => {
  const business = await TestBusiness.create();
  await openReviewCases(business);
  const page = await openPhone({ credentials: business.owner, path: '/review' });
  const expectOpenCount = (count: number) =>
    expect(page.getByRole('radio', { name: `Open · ${count}` })).toBeVisible();

  await pressButton(page, 'Name the piece');
  await pressButton(page, /Spare ring/);
  await pressButton(page, 'Mark it sold');
  await expectOpenCount(4);
  await pressButton(page, 'Accept');
  await page.getByRole('dialog').getByRole('button', { name: 'Accept' }).last().click();
  await expectOpenCount(3);
  await pressButton(page, 'Name the customer');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Test customer/ })
    .last()
    .click();
  await expectOpenCount(2);
  await pressButton(page, 'Record the rest');
  await pressButton(page, 'Record refund');
  await expect(findText(page, 'Refund recorded')).toBeVisible();
  await pressButton(page, 'Mark handled');
  await page.getByRole('dialog').getByRole('button', { name: 'Mark handled' }).last().click();

  await expect(findText(page, 'Marked handled')).toBeVisible();
  await expect(findText(page, 'Nothing to review')).toBeVisible();
  const { reviewCases, items, sales } = await business.pullRows();
  expect(Object.fromEntries(reviewCases.map((row) => [row.kind, row.resolution]))).toEqual({
    item_unavailable: 'item_assigned',
    price_changed: 'accepted',
    customer_unknown: 'customer_assigned',
    refund_mismatch: 'refund_recorded',
    write_rejected: 'accepted',
  });
  expect(items.find((item) => item.sku === 'RG-00413')?.status).toBe('sold');
  expect(sales.find((sale) => sale.status === 'void')?.paid).toBe('0.00');
  expect(sales.filter((sale) => sale.needsReview)).toEqual([]);
});

test('voiding from Review settles the case and leaves the piece on its first invoice', async ({
  openPhone,
}) => {
  const business = await TestBusiness.create();
  await business.setRates();
  const item = await business.createItem();
  const firstSaleId = await business.postInvoice(item);
  await business.postInvoice(item, {}, 'conflict');
  const page = await openPhone({ credentials: business.owner, path: '/review' });

  await pressButton(page, 'Void');
  await page.getByLabel('Reason').fill('Billed twice');
  await pressButton(page, 'Void invoice');

  await expect(findText(page, 'Nothing to review')).toBeVisible();
  await expect
    .poll(() => business.pullRows())
    .toMatchObject({
      items: [{ status: 'sold', holderId: firstSaleId }],
      reviewCases: [{ resolution: 'voided' }],
    });
});
