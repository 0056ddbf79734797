import { TestBusiness } from '../support/api';
import { pressButton, test } from '../support/phone';
import { captureScreen, signInToDemo } from '../support/screenshots';

const DETAIL_BUTTONS = {
  sales: /on the week before/,
  'stock-value': /^Stock value,/,
  ageing: /^Ageing stock,/,
  dues: /^Vendor dues,/,
  takings: /^Total/,
};

test('insights of the demo shop', async ({ openPhone }) => {
  const page = await openPhone({ credentials: await signInToDemo(), path: '/insights' });
  await captureScreen(page, 'insights/week');
  await page.getByRole('radio', { name: '30 days' }).click();
  await page.getByRole('slider').click();
  await captureScreen(page, 'insights/month');
  await page.getByRole('radio', { name: '7 days' }).click();
  await page.getByText('Payments less refunds').scrollIntoViewIfNeeded();
  await captureScreen(page, 'insights/end');
  for (const [name, button] of Object.entries(DETAIL_BUTTONS)) {
    await pressButton(page, button);
    await captureScreen(page, `insights/${name}`);
    await pressButton(page, 'Back');
  }
  await pressButton(page, /^Gold on hand,/);
  await captureScreen(page, 'insights/gold');
  await pressButton(page, /22K gold/);
  await captureScreen(page, 'insights/holding');
});

test('insights on first use, with a missing rate and with large amounts', async ({ openPhone }) => {
  const business = await TestBusiness.create({
    branchName: 'Test branch at the corner of the old market and station road',
  });
  const page = await openPhone({ credentials: business.owner, path: '/insights' });
  await captureScreen(page, 'insights/empty');
  await business.setRates();
  await business.createItem({ sku: 'A', grossWt: '120000' });
  await business.createItem({ sku: 'B', metal: 'silver', purity: 925 });
  await business.postInvoice(await business.createItem({ sku: 'C', grossWt: '90000' }));
  await page.goto(`/insights?branchId=${business.branchId}`);
  await page.getByRole('button', { name: /^Rings,/ }).waitFor();
  await captureScreen(page, 'insights/large');
  await pressButton(page, /^Stock value,/);
  await captureScreen(page, 'insights/not-valued');
});
