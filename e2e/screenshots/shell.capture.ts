import type { Page } from '@playwright/test';

import { TestBusiness } from '../support/api';
import { findText, setSwitches, test } from '../support/phone';
import { captureScreen, signInToDemo } from '../support/screenshots';

test('the first download', async ({ openPhone }) => {
  const page = await openPhone({
    credentials: await signInToDemo(),
    switches: { isOffline: true },
  });
  await findText(page, "Can't reach Finegram").waitFor();
  await captureScreen(page, 'shell/first-download-offline');

  // The request is never answered, so the download stays in progress.
  await page.route('**/sync*', () => undefined);
  await setSwitches(page, { isOffline: false });
  await page.reload();
  await findText(page, 'Downloading your stock').waitFor();
  await captureScreen(page, 'shell/first-download');
});

test('a cold start offline', async ({ openPhone }) => {
  const page = await openPhone({ credentials: await signInToDemo('sales') });
  await findText(page, 'Synced').waitFor();
  // Nothing on the screen shows when the downloaded rows have been stored.
  await page.waitForTimeout(1000);
  await setSwitches(page, { isOffline: true });
  await page.reload();
  await findText(page, 'You can keep selling').waitFor();
  await captureScreen(page, 'shell/cold-start-offline');
});

test('a guarded link', async ({ openPhone }) => {
  const page = await openPhone({ credentials: await signInToDemo('sales'), path: '/rates' });
  await captureScreen(page, 'shell/no-access');
});

/** A rate that is not a number makes Home throw while it renders. */
async function corruptRatesInResponses(page: Page) {
  await page.route('**/sync*', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(/"ratePerGram": ?"/g, '$&invalid');
    await route.fulfill({ response, body });
  });
}

test('the crash screen', async ({ openPhone }) => {
  const business = await TestBusiness.create();
  const page = await openPhone({ credentials: business.owner });
  await corruptRatesInResponses(page);
  await business.setRates();
  await findText(page, 'Something went wrong').waitFor();
  await captureScreen(page, 'shell/crash');
});
