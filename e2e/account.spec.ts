import type { Page } from '@playwright/test';

import { createEmail, readSignInCode, signIn, TestBusiness } from './support/api';
import { expect, findText, pressButton, test } from './support/phone';
import { enterEmail } from './support/signIn';

function findTile(page: Page, name: string) {
  return page.getByRole('navigation').getByRole('button', { name, exact: true });
}

test('acceptance 1: a new business is set up, and Home asks for rates', async ({ openPhone }) => {
  const email = createEmail();
  const page = await openPhone();

  await enterEmail(page, email);
  await page.getByLabel('6-digit code').fill(await readSignInCode(email));
  await page.getByLabel('Business name').fill('Test business');
  await page.getByLabel('Tax rate').fill('3');
  await pressButton(page, 'Open my shop');

  await expect(page.getByRole('button', { name: "Set today's rates" })).toBeVisible();
  expect(await new TestBusiness(await signIn(email)).pullRows()).toMatchObject({
    businesses: [{ name: 'Test business', currency: 'INR', taxRatePct: '3' }],
    branches: [{ name: 'Main branch', code: 'BR1' }],
    members: [{ email, role: 'owner', status: 'active' }],
    metalRates: [],
  });
});

test('acceptance 7: sales staff lack the Insights and Metal rates tiles that the owner has', async ({
  openPhone,
}) => {
  const business = await TestBusiness.create();
  const credentials = await business.addMember('sales');

  const staffPage = await openPhone({ credentials });
  const ownerPage = await openPhone({ credentials: business.owner });

  await expect(findTile(staffPage, 'Inventory')).toBeVisible();
  await expect(findTile(staffPage, 'Insights')).toHaveCount(0);
  await expect(findTile(staffPage, 'Metal rates')).toHaveCount(0);
  await expect(findTile(ownerPage, 'Insights')).toBeVisible();
  await expect(findTile(ownerPage, 'Metal rates')).toBeVisible();
  expect((await business.pullRows()).members).toContainEqual(
    expect.objectContaining({ id: credentials.memberId, role: 'sales' }),
  );
});

test('a wrong code shows its error, and the right one then signs in', async ({ openPhone }) => {
  const { email } = (await TestBusiness.create()).owner;
  const page = await openPhone();
  await enterEmail(page, email);
  const code = await readSignInCode(email);

  await page.getByLabel('6-digit code').fill(code === '000000' ? '000001' : '000000');
  await expect(findText(page, "That code isn't right")).toBeVisible();
  await page.getByLabel('6-digit code').fill(code);

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test("the owner's rates reach a staff phone live", async ({ openPhone }) => {
  const business = await TestBusiness.create();
  const staffPage = await openPhone({ credentials: await business.addMember('sales') });
  const ownerPage = await openPhone({ credentials: business.owner });

  await pressButton(ownerPage, "Set today's rates");
  await ownerPage.getByLabel('22K gold').fill('6000');
  await pressButton(ownerPage, "Save today's rates");

  await expect(findText(staffPage, '₹6,000')).toBeVisible();
  const { metalRates } = await business.pullRows();
  expect(metalRates.map((rate) => [rate.purity, rate.ratePerGram]).sort()).toEqual([
    [916, '6000'],
    [999, '6544'],
  ]);
});

test('an invited member joins the business with their role', async ({ openPhone }) => {
  const business = await TestBusiness.create();
  const email = createEmail();
  const ownerPage = await openPhone({ credentials: business.owner, path: '/settings/staff' });

  await pressButton(ownerPage, 'Invite staff');
  await ownerPage.getByLabel('E-mail').fill(email);
  await ownerPage.getByLabel('Role').selectOption('stock');
  await pressButton(ownerPage, 'Send invitation');
  await expect(findText(ownerPage, `Invited ${email}`)).toBeVisible();
  const staffPage = await openPhone({ credentials: await signIn(email) });

  await expect(staffPage.getByRole('tab', { name: 'Purchases' })).toBeVisible();
});

test('a removed member is signed out live, with the explanation', async ({ openPhone }) => {
  const business = await TestBusiness.create();
  const credentials = await business.addMember('sales');
  const staffPage = await openPhone({ credentials });
  const ownerPage = await openPhone({ credentials: business.owner, path: '/settings/staff' });

  await pressButton(ownerPage, new RegExp(credentials.email));
  await pressButton(ownerPage, 'Remove from staff');
  await pressButton(ownerPage, 'Remove');

  await expect(findText(staffPage, "You're no longer on this shop's staff.")).toBeVisible();
  await expect(staffPage.getByLabel('E-mail')).toBeVisible();
  expect((await business.pullRows()).members).toContainEqual(
    expect.objectContaining({ id: credentials.memberId, status: 'removed' }),
  );
});

test('a member who leaves is signed out', async ({ openPhone }) => {
  const business = await TestBusiness.create();
  const credentials = await business.addMember('stock');
  const page = await openPhone({ credentials, path: '/settings' });

  await pressButton(page, 'Leave the business');
  await pressButton(page, 'Leave');

  await expect(findText(page, "You're no longer on this shop's staff.")).toBeVisible();
  expect((await business.pullRows()).members).toContainEqual(
    expect.objectContaining({ id: credentials.memberId, status: 'removed' }),
  );
});

test('a currency change before the first sale takes its decimals from the server', async ({
  openPhone,
}) => {
  const business = await TestBusiness.create();
  await business.pushMutation('update_business', { roundingStep: '0.05' });
  const page = await openPhone({ credentials: business.owner, path: '/settings' });

  await pressButton(page, /^Currency/);
  await page.getByLabel('Price and bill in').selectOption('JPY');
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Currency' })).toBeHidden();
  expect((await business.pullRows()).businesses).toMatchObject([
    { currency: 'JPY', currencyScale: 0, roundingStep: null },
  ]);
});
