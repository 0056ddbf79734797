import { TestBusiness } from './support/api';
import { expect, pressButton, test } from './support/phone';

test('saving scrolls to a select field that holds the only error', async ({ openPhone }) => {
  const business = await TestBusiness.create();
  const page = await openPhone({ credentials: business.owner, path: '/items/new' });
  await page.getByLabel('Name', { exact: true }).fill('Lotus ring');
  await page.getByLabel('Gross weight').fill('10.000');
  await page.getByLabel('SKU', { exact: true }).fill('RG-1');
  await page.getByLabel('Cost', { exact: true }).fill('100');
  const categoryField = page.getByLabel('Category', { exact: true });
  await expect(categoryField).not.toBeInViewport();

  await pressButton(page, 'Save piece');

  await expect(categoryField).toBeInViewport({ ratio: 1 });
});
