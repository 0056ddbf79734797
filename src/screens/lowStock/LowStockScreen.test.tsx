import { screen } from '@testing-library/react-native';

import { createTestBranch, createTestItem, createTestLot } from '@/testing/builders';
import { pressControl, renderApp } from '@/testing/renderApp';

const LOW_LOT = createTestLot({ reorderLevel: '100.000' });
const ROWS = {
  branches: [createTestBranch({ reorderLevels: { Chains: 0 } })],
  items: [
    createTestItem(),
    createTestItem({ sku: 'CH-1', name: 'Rope chain', category: 'Chains' }),
  ],
  rawLots: [LOW_LOT, createTestLot({ description: 'Wire', reorderLevel: '99.999' })],
};

test('lists only the categories and lots at or below their reorder level', async () => {
  await renderApp({ path: '/low-stock', rows: ROWS });

  expect(screen.getByRole('button', { name: /Rings/ })).toHaveTextContent(/Reorder at 2/);
  expect(screen.getByText('Bullion · 24K')).toBeOnTheScreen();
  expect(screen.queryByText(/Chains|Wire/)).toBeNull();
});

test('a category opens the inventory filtered to it', async () => {
  await renderApp({ path: '/low-stock', rows: ROWS });

  await pressControl(/Rings/);

  expect(screen.getByText('Lotus ring')).toBeOnTheScreen();
  expect(screen.queryByText('Rope chain')).toBeNull();
});

test('a lot opens its detail', async () => {
  const app = await renderApp({ path: '/low-stock', rows: ROWS });

  await pressControl(/Bullion/);

  expect(app.getPathname()).toBe(`/lots/${LOW_LOT.id}`);
});

test.each([
  ['owner', 2],
  ['stock', 1],
  ['sales', 0],
] as const)('the %s role has %i of the two follow-up actions', async (role, expectedCount) => {
  await renderApp({ path: '/low-stock', rows: ROWS, role });

  const buttons = screen.queryAllByRole('button', { name: /purchase order|reorder levels/ });

  expect(buttons).toHaveLength(expectedCount);
});

test('says so when nothing is low', async () => {
  await renderApp({ path: '/low-stock' });

  expect(screen.getByText('Nothing is running low')).toBeOnTheScreen();
});
