import { randomUUID } from 'node:crypto';

import { TestBusiness } from '../support/api';
import { findText, pressButton, setSwitches, test } from '../support/phone';
import { captureScreen, signInToDemo } from '../support/screenshots';

const LONG_NAME = 'Test jewellers and goldsmiths, north market wholesale branch';

for (const role of ['owner', 'sales', 'stock'] as const) {
  test(`Home and More for ${role}`, async ({ openPhone }) => {
    const page = await openPhone({ credentials: await signInToDemo(role) });
    await captureScreen(page, `home/${role}`);
    await page.getByRole('tab', { name: 'More' }).click();
    await captureScreen(page, `home/more-${role}`);
  });
}

test('the branch switcher', async ({ openPhone }) => {
  const page = await openPhone({ credentials: await signInToDemo(), path: '/more' });
  await pressButton(page, /Current branch/);
  await captureScreen(page, 'home/switch-branch');
});

test('a new shop', async ({ openPhone }) => {
  const business = await TestBusiness.create();
  await captureScreen(await openPhone({ credentials: business.owner }), 'home/first-use');
  const credentials = await business.addMember('sales');
  await captureScreen(await openPhone({ credentials }), 'home/first-use-staff');
});

test('a long name, a large amount and a missing rate', async ({ openPhone }) => {
  const business = await TestBusiness.create({ name: LONG_NAME, branchName: LONG_NAME });
  await business.setRates();
  await business.postInvoice(await business.createItem({ grossWt: '98765.000' }));
  await business.createItem({ sku: 'RG-00413', purity: 750 });
  await business.pushMutation('create_metal_rates', {
    rates: [{ id: randomUUID(), metal: 'platinum', purity: 950, ratePerGram: '123456789' }],
  });
  const page = await openPhone({ credentials: business.owner });
  await captureScreen(page, 'home/extremes');
  await setSwitches(page, { isOffline: true });
  await findText(page, 'Offline.').waitFor();
  await captureScreen(page, 'home/offline');
});
