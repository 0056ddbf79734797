import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  createTestBusiness,
  createTestItem,
  SECOND_BRANCH_ID,
  TWO_BRANCHES,
} from '@/testing/builders';
import {
  fillField,
  flushUpdates,
  pressControl,
  renderApp,
  type RenderOptions,
} from '@/testing/renderApp';

const SEARCH_LABEL = 'Name, SKU or barcode';
const RING = createTestItem({ name: 'Test ring', barcode: '050000463916' });
const ITEMS = [
  RING,
  createTestItem({ name: 'Test coin', sku: 'CN-1', category: 'Coins', status: 'sold' }),
  createTestItem({ name: 'Test bangle', sku: 'BG-1', category: 'Bangles', status: 'damaged' }),
  createTestItem({ name: 'Test band', sku: 'RG-2', purity: 750, grossWt: '3.870' }),
  createTestItem({ name: 'Test toe ring', sku: 'RG-3', metal: 'silver', purity: 925 }),
  createTestItem({
    name: 'Test chain',
    sku: 'CH-1',
    category: 'Chains',
    branchId: SECOND_BRANCH_ID,
  }),
];

function renderInventory(options: RenderOptions = {}) {
  return renderApp({
    path: '/inventory',
    rows: { branches: TWO_BRANCHES, items: ITEMS },
    ...options,
  });
}

function listItemNames() {
  return screen
    .queryAllByText(/^Test /)
    .map((element) => element.props.children)
    .sort();
}

test("lists the current branch's unsold items", async () => {
  await renderInventory();

  expect(listItemNames()).toEqual(['Test band', 'Test bangle', 'Test ring', 'Test toe ring']);
});

test('the totals account for the listed items that are not in stock', async () => {
  await renderInventory();

  expect(screen.getByText('3 in stock · 23.870 g')).toBeOnTheScreen();
  expect(screen.getByText('4 unsold pieces')).toBeOnTheScreen();
  expect(screen.getByText('33.870 g gross')).toBeOnTheScreen();
  expect(screen.getByText('Includes 1 damaged')).toBeOnTheScreen();
});

test.each([
  ['Main branch', 'Second branch', 'Test chain'],
  ['Status', 'Damaged', 'Test bangle'],
  ['Status', 'Sold', 'Test coin'],
  ['Category', 'Bangles', 'Test bangle'],
  ['Metal', 'Silver', 'Test toe ring'],
  ['Purity', '18K gold', 'Test band'],
])('the %s chip set to %s leaves %s', async (chipLabel, optionLabel, expectedName) => {
  await renderInventory();

  await pressControl(chipLabel);
  await pressControl(optionLabel, 'radio');

  expect(listItemNames()).toEqual([expectedName]);
  expect(screen.getByText(/^1 (unsold )?piece$/)).toBeOnTheScreen();
});

test('a business with one branch has no branch filter', async () => {
  await renderInventory({ rows: { items: [RING] } });

  expect(screen.getByRole('button', { name: 'Status' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Branch' })).toBeNull();
});

test('search finds a SKU in any case', async () => {
  await renderInventory();

  await fillField(SEARCH_LABEL, 'bg-1');

  expect(listItemNames()).toEqual(['Test bangle']);
});

test('search finds a sold item', async () => {
  await renderInventory();

  await fillField(SEARCH_LABEL, 'coin');

  expect(listItemNames()).toEqual(['Test coin']);
});

test('a sold-out category offers its sold items', async () => {
  await renderInventory({ path: '/inventory?category=Coins' });

  await pressControl('Show sold pieces');

  expect(listItemNames()).toEqual(['Test coin']);
});

test('with no match, the search and filters can be cleared', async () => {
  await renderInventory();
  await fillField(SEARCH_LABEL, 'tiara');

  await pressControl('Clear search and filters');

  expect(screen.getByText('5 unsold pieces')).toBeOnTheScreen();
});

test('a 12-digit barcode scanned in its 13-digit form opens its item', async () => {
  const app = await renderInventory();
  await pressControl('Scan');

  await app.scanCode('0050000463916');

  expect(app.getPathname()).toBe(`/items/${RING.id}`);
});

test('a typed code opens its item on Enter', async () => {
  const app = await renderInventory({ camera: 'denied' });
  await fillField(SEARCH_LABEL, 'RG-00412');

  fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing');
  await flushUpdates();

  expect(app.getPathname()).toBe(`/items/${RING.id}`);
});

test('an unknown scanned code becomes the search', async () => {
  const app = await renderInventory();
  await pressControl('Scan');

  await app.scanCode('999');

  expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('999');
  expect(screen.getByText('No piece on this phone has that code.')).toBeOnTheScreen();
});

test('a link from another screen sets the filters each time that it is followed', async () => {
  async function followLink() {
    act(() => router.push('/low-stock'));
    await flushUpdates();
    act(() => router.dismissTo(`/inventory?category=Chains&branchId=${SECOND_BRANCH_ID}`));
    await flushUpdates();
  }
  await renderInventory();
  await followLink();
  await pressControl('Second branch');
  await pressControl('Main branch', 'radio');

  await followLink();

  expect(listItemNames()).toEqual(['Test chain']);
});

test('the filters that a link set can be changed', async () => {
  await renderInventory({ path: `/inventory?category=Chains&branchId=${SECOND_BRANCH_ID}` });
  expect(listItemNames()).toEqual(['Test chain']);

  await pressControl('Second branch');
  await pressControl('Main branch', 'radio');

  expect(screen.getByText('Nothing matches')).toBeOnTheScreen();
});

test('older sold items are loaded on request and join the totals', async () => {
  const oldItem = createTestItem({ name: 'Test pendant', sku: 'PD-1', status: 'sold' });
  await renderInventory({
    rows: { items: ITEMS, businesses: [createTestBusiness({ createdAt: '2025-01-01T00:00:00Z' })] },
    routes: { 'GET /history/items': () => ({ rows: [oldItem], nextAfter: null }) },
  });
  await pressControl('Status');
  await pressControl('Sold', 'radio');

  await pressControl('Show older sold pieces');

  expect(screen.getByText('Test pendant')).toBeOnTheScreen();
  expect(screen.getByText('20.000 g gross')).toBeOnTheScreen();
});

test('sales staff get no Add, Transfers or Stock count', async () => {
  await renderInventory({ role: 'sales' });
  expect(screen.queryByRole('button', { name: 'Add piece' })).toBeNull();

  await pressControl('More actions');

  expect(screen.getByText('Raw stock')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Transfers|Stock count)$/)).toBeNull();
});

test('first use leads to Add piece', async () => {
  const app = await renderInventory({ rows: {} });

  await pressControl('Add your first piece');

  expect(app.getPathname()).toBe('/items/new');
});

test('of 50,000 items, all are totalled and only the visible rows are mounted', async () => {
  const items = Array.from({ length: 50_000 }, (_, index) =>
    createTestItem({ name: `Test ${index}`, sku: `RG-${index}`, grossWt: '1.001' }),
  );

  await renderInventory({ rows: { items } });

  expect(await screen.findByText('50,000 in stock · 50.050 kg')).toBeOnTheScreen();
  expect(listItemNames().length).toBeLessThan(200);
});
