import { randomUUID } from 'node:crypto';

import { TestBusiness } from '../support/api';
import { pressButton, setSwitches, test } from '../support/phone';
import { captureScreen, signInToDemo } from '../support/screenshots';

const LONG_NAME = 'Test customer with a very long family and business name Ltd.';

for (const noun of ['customer', 'vendor']) {
  test(`${noun}s of the demo shop`, async ({ openPhone }) => {
    const page = await openPhone({ credentials: await signInToDemo(), path: `/${noun}s` });
    await captureScreen(page, `contacts/${noun}-list`);
    await page.getByRole('radio').last().click();
    await page.getByRole('button', { name: /₹/ }).first().click();
    await captureScreen(page, `contacts/${noun}-detail`);
    await pressButton(page, 'More actions');
    await pressButton(page, `Delete ${noun}`);
    await captureScreen(page, `contacts/${noun}-delete-refused`);
  });
}

test('the customer picker', async ({ openPhone }) => {
  const page = await openPhone({ credentials: await signInToDemo(), path: '/sales/new' });
  await pressButton(page, /Walk-in/);
  await captureScreen(page, 'contacts/picker');
  await page.getByLabel('Name or phone').fill('Test customer');
  await pressButton(page, /New customer/);
  await captureScreen(page, 'contacts/picker-new');
});

test('first use, the form and long values', async ({ openPhone }) => {
  const business = await TestBusiness.create();
  const page = await openPhone({ credentials: business.owner, path: '/customers' });
  await captureScreen(page, 'contacts/first-use');

  const customerId = randomUUID();
  await business.pushMutation('create_customer', {
    id: customerId,
    name: LONG_NAME,
    phone: '+91 80 5550 1234',
    email: 'accounts.department@long-business-name.example.com',
    address: '12 Test Street, Second Floor\nTest City 560001',
    taxId: '29ABCDE1234F1Z5',
    note: 'Ring size 14. Prefers 22K.',
  });
  await business.setRates();
  await business.postInvoice(await business.createItem({ grossWt: '18250.000' }), { customerId });
  await page.getByRole('button', { name: /₹/ }).waitFor();
  await captureScreen(page, 'contacts/long-list');
  await pressButton(page, /₹/);
  await captureScreen(page, 'contacts/long-detail');
  await pressButton(page, 'Back');
  await page.getByLabel('Name or phone').fill('zzz');
  await captureScreen(page, 'contacts/no-match');

  await setSwitches(page, { isOffline: true });
  await pressButton(page, 'Add customer');
  await page.getByLabel('Phone', { exact: true }).fill('080 5550 1234');
  await pressButton(page, 'Save customer');
  await captureScreen(page, 'contacts/form');
  await page.getByLabel('Name', { exact: true }).fill('Test customer');
  await pressButton(page, 'Save customer');
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(page, 'contacts/pending-detail');
});
