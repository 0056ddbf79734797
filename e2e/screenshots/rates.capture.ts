import { TestBusiness } from '../support/api';
import { holdHistoryRequests } from '../support/history';
import { findText, pressButton, setSwitches, test } from '../support/phone';
import { captureScreen, signInToDemo } from '../support/screenshots';

test('metal rates', async ({ openPhone }) => {
  const page = await openPhone({ credentials: await signInToDemo(), path: '/rates' });
  await captureScreen(page, 'rates/form');
  await pressButton(page, 'Past rates');
  await captureScreen(page, 'rates/past');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add a purity');
  await captureScreen(page, 'rates/add-purity');
  await pressButton(page, '14K');

  await setSwitches(page, { isOffline: true });
  await page.getByLabel('22K gold').fill('60000');
  await captureScreen(page, 'rates/suggested');
  await pressButton(page, "Save today's rates");
  await captureScreen(page, 'rates/large-change');
});

test('the first rates', async ({ openPhone }) => {
  const page = await openPhone({
    credentials: (await TestBusiness.create()).owner,
    path: '/rates',
  });
  await captureScreen(page, 'rates/first-use');
});

test('older rates', async ({ openPhone }) => {
  const business = await TestBusiness.create();
  await business.setRates();
  const page = await openPhone({ credentials: business.owner, path: '/rates/past' });
  const failRequests = await holdHistoryRequests(page);
  await pressButton(page, 'Show older rates');
  await captureScreen(page, 'rates/older-loading');
  failRequests();
  await findText(page, /Couldn't load older rates/).waitFor();
  await captureScreen(page, 'rates/older-failed');
});
