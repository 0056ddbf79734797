import { TestBusiness } from '../support/api';
import { findText, pressButton, setSwitches, test } from '../support/phone';
import { createCashPayment, openReviewCases } from '../support/reviewCases';
import { captureScreen } from '../support/screenshots';

test('the review queue', async ({ openPhone }) => {
  const business = await TestBusiness.create();
  const page = await openPhone({ credentials: business.owner, path: '/review' });
  await captureScreen(page, 'review/empty');
  await openReviewCases(business, 'Test customer with a very long family and business name Ltd.');
  await page.getByRole('radio', { name: 'Open · 5' }).waitFor();
  await captureScreen(page, 'review/open');
  await pressButton(page, 'Name the piece');
  await captureScreen(page, 'review/assign-item');
  await pressButton(page, /Spare ring/);
  await captureScreen(page, 'review/assign-item-confirmation');
  await pressButton(page, 'Mark it sold');
  await findText(page, 'RG-00413 is marked sold').waitFor();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 2000);
  await pressButton(page, 'Record the rest');
  await captureScreen(page, 'review/refund');
  await pressButton(page, 'Close');
  await pressButton(page, /See details/);
  await captureScreen(page, 'review/rejected-content');
  await pressButton(page, 'Close');
  await setSwitches(page, { isOffline: true });
  await captureScreen(page, 'review/offline');
  await page.getByRole('radio', { name: /Settled/ }).click();
  await captureScreen(page, 'review/settled');
});

test('the sync list', async ({ openPhone }) => {
  const business = await TestBusiness.create();
  await business.setRates();
  const saleId = await business.postInvoice(await business.createItem({ grossWt: '18250.000' }));
  const item = await business.createItem({ sku: 'BG-00154', name: 'Rope bangle' });
  const page = await openPhone({ credentials: business.owner, path: '/outbox' });
  await captureScreen(page, 'outbox/empty');

  await page.goto(`/sales/${saleId}`);
  await page.getByRole('button', { name: 'Record payment' }).waitFor();
  await setSwitches(page, { isOffline: true });
  await pressButton(page, 'Record payment');
  await pressButton(page, 'Save payment');
  await business.pushMutation('record_payment', { saleId, ...createCashPayment('1000') });
  await setSwitches(page, { isOffline: false });
  await findText(page, /Not saved/).waitFor();

  await setSwitches(page, { isOffline: true });
  await page.goto(`/sales/new?itemId=${item.id}`);
  await pressButton(page, 'Post invoice');
  await pressButton(page, 'Confirm and post');
  await pressButton(page, /1 waiting/);
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(page, 'outbox/list');
  await pressButton(page, /^Sale/);
  await captureScreen(page, 'outbox/waiting');
  await pressButton(page, 'Close');
  await pressButton(page, /^Payment/);
  await captureScreen(page, 'outbox/not-saved');
});
