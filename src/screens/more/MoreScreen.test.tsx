import { screen } from '@testing-library/react-native';

import { TWO_BRANCHES } from '@/testing/builders';
import { pressControl, renderApp } from '@/testing/renderApp';

test('the chosen branch is current on Home, also after a restart', async () => {
  const app = await renderApp({ path: '/more', rows: { branches: TWO_BRANCHES } });

  await pressControl(/Current branch/);
  await pressControl('Second branch', 'radio');
  await app.restartApp();

  expect(screen.getByText('Second branch · Mon 11 Jan')).toBeOnTheScreen();
});

test('a single branch is shown without a switcher', async () => {
  await renderApp({ path: '/more' });

  expect(screen.getByText('Main branch')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Current branch/ })).toBeNull();
});

test('stock staff have no counter tiles and no owner tiles', async () => {
  await renderApp({ path: '/more', role: 'stock' });

  expect(screen.getByRole('button', { name: 'Transfers' })).toBeOnTheScreen();
  expect(screen.queryByText(/^(Counter|New sale|Metal rates|Insights|Review)$/)).toBeNull();
});

test.each([
  ['New sale', '/sales/new'],
  ['Sales', '/sales'],
  ['Customers', '/customers'],
  ['Metal rates', '/rates'],
  ['Inventory', '/inventory'],
  ['Add piece', '/items/new'],
  ['Raw stock', '/lots'],
  ['Low stock', '/low-stock'],
  ['Transfers', '/transfers'],
  ['Stock count', '/counts'],
  ['Purchases', '/purchases'],
  ['Vendors', '/vendors'],
  ['Insights', '/insights'],
  ['Review', '/review'],
  ['Sync', '/outbox'],
  ['Settings', '/settings'],
])('the %s tile opens %s', async (label, expectedPath) => {
  const app = await renderApp({ path: '/more' });

  await pressControl(label);

  expect(app.getPathname()).toBe(expectedPath);
});
