import { act, screen } from '@testing-library/react-native';

import { createId } from '@/domain/ids';
import {
  BRANCH_ID,
  createTestBranch,
  createTestBusiness,
  createTestItem,
  createTestLot,
  createTestMember,
  createTestMutation,
  createTestPage,
  createTestPurchaseOrder,
  createTestRate,
  createTestReviewCase,
  createTestSale,
  SECOND_BRANCH_ID,
  TWO_BRANCHES,
} from '@/testing/builders';
import { pressControl, renderApp } from '@/testing/renderApp';

const TILE_LABELS = [
  'Inventory',
  'Sales',
  'Purchases',
  'Customers',
  'Vendors',
  'Insights',
  'Metal rates',
  'Settings',
];

function getStat(label: string) {
  return screen.getByRole('button', { name: label });
}

function listVisibleTiles() {
  return TILE_LABELS.filter((name) =>
    screen.queryByRole('button', { name: new RegExp(`^${name}$`) }),
  );
}

describe('the header', () => {
  test("greets by the business's time, with the branch, the date and the Synced badge", async () => {
    await renderApp({ routes: {} });

    expect(screen.getByRole('heading', { name: 'Good afternoon' })).toBeOnTheScreen();
    expect(screen.getByText('Main branch · Mon 11 Jan')).toBeOnTheScreen();
    expect(screen.getByText('Synced')).toBeOnTheScreen();
  });

  test('puts the date before a long branch name', async () => {
    const branches = [createTestBranch({ name: 'North market wholesale branch' })];

    await renderApp({ rows: { branches } });

    expect(screen.getByText('Mon 11 Jan · North market wholesale branch')).toBeOnTheScreen();
  });

  test('says Syncing while a write is unanswered', async () => {
    const mutation = createTestMutation('update_business', { phone: '123' });

    await renderApp({ routes: {}, pendingMutations: [mutation] });

    expect(screen.getByText('Syncing')).toBeOnTheScreen();
    expect(screen.queryByText('Synced')).toBeNull();
  });
});

describe('the summary', () => {
  test('sales today leaves out tax, void invoices, other days and other branches', async () => {
    const sales = [
      createTestSale(),
      createTestSale(),
      createTestSale({ status: 'void' }),
      createTestSale({ businessDate: '2027-01-10' }),
      createTestSale({ branchId: SECOND_BRANCH_ID }),
    ];

    await renderApp({ rows: { sales, branches: TWO_BRANCHES } });

    expect(screen.getByText('₹1,23,500')).toBeOnTheScreen();
    expect(screen.getByText('2 invoices · 19.000 g sold')).toBeOnTheScreen();
  });

  test('stock staff see the pieces and net grams in stock instead of sales', async () => {
    const items = [createTestItem(), createTestItem(), createTestItem({ status: 'sold' })];

    await renderApp({ role: 'stock', rows: { items } });

    expect(screen.getByText('2 pieces')).toBeOnTheScreen();
    expect(screen.getByText('19.000 g net weight')).toBeOnTheScreen();
    expect(screen.queryByText('Sales today')).toBeNull();
  });

  test('the low-stock count covers categories and lots, and opens its list', async () => {
    const app = await renderApp({
      rows: { items: [createTestItem()], rawLots: [createTestLot({ reorderLevel: '100.000' })] },
    });

    expect(getStat('Low on stock')).toHaveTextContent('2Low on stock');
    await pressControl('Low on stock');

    expect(app.getPathname()).toBe('/low-stock');
  });

  test('the purchase order count leaves out received orders', async () => {
    const purchaseOrders = [
      createTestPurchaseOrder(),
      createTestPurchaseOrder({ status: 'received' }),
    ];

    await renderApp({ rows: { purchaseOrders } });

    expect(getStat('Open purchase orders')).toHaveTextContent('1Open purchase orders');
  });

  test("sales staff see open orders and today's invoices, and no purchase orders", async () => {
    const order = createTestSale({ kind: 'order', status: 'order', number: 'BR1-O-000001' });

    await renderApp({ role: 'sales', rows: { sales: [order, createTestSale()] } });

    expect(getStat('Open orders')).toHaveTextContent('1Open orders');
    expect(screen.getByText(/BR1-000001/)).toBeOnTheScreen();
    expect(screen.queryByText('Open purchase orders')).toBeNull();
  });
});

describe('rates', () => {
  test('the latest rate of the day is shown with its time', async () => {
    const laterRate = createTestRate({
      ratePerGram: '6100',
      effectiveAt: '2027-01-11T08:00:00.000Z',
    });

    await renderApp({ rows: { metalRates: [createTestRate(), laterRate] } });

    expect(screen.getByText('₹6,100')).toBeOnTheScreen();
    expect(screen.getByText('Set 13:30')).toBeOnTheScreen();
    expect(screen.queryByText('₹6,000')).toBeNull();
  });

  test("with only yesterday's rates, the banner opens Metal rates", async () => {
    const app = await renderApp({ rows: { metalRates: [createTestRate({ date: '2027-01-10' })] } });

    await pressControl("Set today's rates");

    expect(app.getPathname()).toBe('/rates');
  });

  test('staff are told to ask the owner', async () => {
    await renderApp({ role: 'sales', rows: { metalRates: [] } });

    expect(screen.getByText(/Ask the owner to set today's rates/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /today's rates/ })).toBeNull();
  });

  test('a purity in stock that has no rate is named', async () => {
    await renderApp({ rows: { items: [createTestItem(), createTestItem({ purity: 750 })] } });

    expect(screen.getByText('No rate today for 18K gold.')).toBeOnTheScreen();
  });

  test('the rates lapse at midnight without a restart', async () => {
    await renderApp();

    jest.setSystemTime(new Date('2027-01-11T18:29:30.000Z'));
    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(screen.getByText("Set today's rates")).toBeOnTheScreen();
    expect(screen.getByText('Main branch · Tue 12 Jan')).toBeOnTheScreen();
  });
});

describe('banners', () => {
  test('open review cases lead to Review', async () => {
    const reviewCases = [createTestReviewCase(), createTestReviewCase({ resolution: 'accepted' })];
    const app = await renderApp({ rows: { reviewCases } });

    await pressControl('1 case needs your review');

    expect(app.getPathname()).toBe('/review');
  });

  test('a rejected write leads to the Not saved list', async () => {
    const mutation = createTestMutation('update_business', { phone: '123' });
    const result = {
      id: mutation.id,
      status: 'rejected',
      code: 'invalid',
      message: 'Refused.',
    } as const;
    const app = await renderApp({
      pendingMutations: [mutation],
      routes: { 'POST /sync': () => createTestPage({}, { results: [result] }) },
    });

    await pressControl('Not saved: 1 change');

    expect(app.getPathname()).toBe('/outbox');
  });

  test('only transfers to this branch count as incoming', async () => {
    const items = [
      createTestItem({ status: 'in_transit', branchId: SECOND_BRANCH_ID, toBranchId: BRANCH_ID }),
      createTestItem({ status: 'in_transit', toBranchId: SECOND_BRANCH_ID }),
    ];
    const app = await renderApp({ role: 'stock', rows: { items, branches: TWO_BRANCHES } });

    await pressControl('1 piece on the way here');

    expect(app.getPathname()).toBe('/transfers');
  });
});

describe('first use', () => {
  test("the owner's steps count what is done", async () => {
    const invitedMember = createTestMember({ id: createId(), role: 'sales', status: 'invited' });

    await renderApp({
      rows: {
        businesses: [createTestBusiness({ phone: '123' })],
        members: [createTestMember(), invitedMember],
      },
    });

    expect(screen.getByText('2 of 3 done')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Add your first piece/ })).toBeOnTheScreen();
  });

  test('the steps go away with the first sale', async () => {
    await renderApp({ rows: { sales: [createTestSale()] } });

    expect(screen.queryByText('Get started')).toBeNull();
  });
});

test.each([
  ['owner', TILE_LABELS],
  ['sales', ['Inventory', 'Sales', 'Customers', 'Settings']],
  ['stock', ['Inventory', 'Purchases', 'Vendors', 'Settings']],
] as const)('the %s role has only its own tiles', async (role, expectedTiles) => {
  await renderApp({ role });

  expect(listVisibleTiles()).toEqual(expectedTiles);
});
