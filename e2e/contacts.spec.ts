import type { Page } from '@playwright/test';

import { TestBusiness } from './support/api';
import { expect, findText, pressButton, scanCode, setSwitches, test } from './support/phone';

async function requestDeletion(page: Page, customerName: string) {
  await pressButton(page, new RegExp(customerName));
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete customer');
}

async function listCustomerNames(business: TestBusiness) {
  return (await business.pullRows()).customers.map((customer) => customer.name);
}

test('acceptance 11: a customer with no invoices is deleted, and one with an invoice is refused', async ({
  openPhone,
}) => {
  const business = await TestBusiness.create();
  await business.setRates();
  await business.createCustomer('Unbilled customer');
  const customerId = await business.createCustomer('Invoiced customer');
  await business.postInvoice(await business.createItem(), { customerId });
  const page = await openPhone({ credentials: business.owner, path: '/customers' });

  await requestDeletion(page, 'Unbilled customer');
  await pressButton(page, 'Delete');

  await expect(page.getByRole('radio', { name: 'All · 1' })).toBeVisible();
  await expect(findText(page, 'Unbilled customer')).toBeHidden();
  await expect.poll(() => listCustomerNames(business)).toEqual(['Invoiced customer']);

  await requestDeletion(page, 'Invoiced customer');

  await expect(findText(page, "This customer can't be deleted")).toBeVisible();
  await expect(findText(page, /Invoiced customer has 1 sale in your books/)).toBeVisible();
  expect(await listCustomerNames(business)).toEqual(['Invoiced customer']);
});

test('a customer deleted on one phone while another sold to them offline comes back', async ({
  openPhone,
}) => {
  const business = await TestBusiness.create();
  await business.setRates();
  await business.createItem();
  const customerId = await business.createCustomer();
  const ownerPhone = await openPhone({ credentials: business.owner, path: '/customers' });
  const salesPhone = await openPhone({
    credentials: await business.addMember('sales'),
    path: `/customers/${customerId}`,
  });
  await setSwitches(salesPhone, { isOffline: true });
  await pressButton(salesPhone, 'New sale');
  await pressButton(salesPhone, 'Scan');
  await scanCode(salesPhone, 'RG-00412');
  await pressButton(salesPhone, 'Post invoice');
  await pressButton(salesPhone, 'Pay later');
  await pressButton(salesPhone, 'Post unpaid');
  await expect(findText(salesPhone, '1 waiting')).toBeVisible();
  await requestDeletion(ownerPhone, 'Test customer');
  await pressButton(ownerPhone, 'Delete');
  await expect.poll(() => listCustomerNames(business)).toEqual([]);

  await setSwitches(salesPhone, { isOffline: false });

  await expect(ownerPhone.getByRole('button', { name: /Test customer/ })).toContainText(
    '₹63,602.50',
  );
  expect(await business.pullRows()).toMatchObject({
    customers: [{ id: customerId, saleCount: 1 }],
    sales: [{ customerId, needsReview: false }],
  });
});

test('stock staff create, edit and delete a vendor', async ({ openPhone }) => {
  const business = await TestBusiness.create();
  const page = await openPhone({
    credentials: await business.addMember('stock'),
    path: '/vendors',
  });
  const pullVendors = async () => (await business.pullRows()).vendors;

  await pressButton(page, 'Add vendor');
  await page.getByLabel('Name', { exact: true }).fill('Test vendor');
  await pressButton(page, 'Save vendor');
  await pressButton(page, 'Add a phone number');
  await page.getByLabel('Phone', { exact: true }).fill('080 5550 1234');
  await pressButton(page, 'Save vendor');

  await expect.poll(pullVendors).toMatchObject([{ name: 'Test vendor', phone: '080 5550 1234' }]);

  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete vendor');
  await pressButton(page, 'Delete');

  await expect(findText(page, 'No vendors yet')).toBeVisible();
  await expect.poll(pullVendors).toEqual([]);
});
