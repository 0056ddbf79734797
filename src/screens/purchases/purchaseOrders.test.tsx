import { screen } from '@testing-library/react-native';

import { deriveLotId } from '@/domain/lots';
import type { PurchaseOrder } from '@/domain/types';
import {
  BRANCH_ID,
  createTestBusiness,
  createTestLot,
  createTestPurchaseLine,
  createTestPurchaseOrder,
  createTestVendor,
  SECOND_BRANCH_ID,
} from '@/testing/builders';
import {
  fillField,
  pressControl,
  renderApp,
  type RenderOptions,
  selectOption,
} from '@/testing/renderApp';

const vendor = createTestVendor({ purchaseOrderCount: 1 });

const PART_RECEIVED: Partial<PurchaseOrder> = {
  status: 'part_received',
  lines: [createTestPurchaseLine({ qtyReceived: '20.000' })],
  receivedValue: '128000.00',
};

function createOrder(overrides: Partial<PurchaseOrder> = {}) {
  return createTestPurchaseOrder({ vendorId: vendor.id, ...overrides });
}

async function renderOrder(overrides: Partial<PurchaseOrder>, options: RenderOptions = {}) {
  const order = createOrder(overrides);
  const rows = { vendors: [vendor], purchaseOrders: [order] };
  return { order, ...(await renderApp({ path: `/purchases/${order.id}`, rows, ...options })) };
}

function renderNewOrder(rows: RenderOptions['rows'] = {}) {
  return renderApp({
    path: `/purchases/new?vendorId=${vendor.id}`,
    rows: { vendors: [vendor], ...rows },
  });
}

describe('list', () => {
  const rows = {
    vendors: [vendor],
    purchaseOrders: [
      createOrder(),
      createOrder({
        number: 'PO-000002',
        status: 'cancelled',
        lines: [createTestPurchaseLine({ description: 'Ruby' })],
      }),
    ],
  };

  test('the open filter in the link hides closed orders', async () => {
    await renderApp({ path: '/purchases?filter=open', rows });

    expect(screen.getByText(/PO-000001/)).toBeOnTheScreen();
    expect(screen.queryByText(/PO-000002/)).toBeNull();
  });

  test('the owner, who has no tab for it, can go back', async () => {
    const app = await renderApp({ path: '/more', rows });
    await pressControl(/^Purchases/);

    await pressControl('Back');

    expect(app.getPathname()).toBe('/more');
  });

  test('stock staff, who have a tab for it, get no back button', async () => {
    await renderApp({ path: '/purchases', role: 'stock', rows });

    expect(screen.getByRole('heading', { name: 'Purchases' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });

  test('totals the amount owed over all orders', async () => {
    const purchaseOrders = [
      createOrder(PART_RECEIVED),
      createOrder({ ...PART_RECEIVED, paid: '28000' }),
    ];

    await renderApp({ path: '/purchases', rows: { ...rows, purchaseOrders } });

    expect(screen.getByText('₹2,28,000')).toBeOnTheScreen();
  });

  test('search matches the vendor and the goods together', async () => {
    await renderApp({ path: '/purchases', rows });

    await fillField('Vendor, number or goods', 'ruby test');

    expect(screen.getByText(/PO-000002/)).toBeOnTheScreen();
    expect(screen.queryByText(/PO-000001/)).toBeNull();
  });

  test('older orders load on request', async () => {
    const olderOrder = createOrder({ number: 'PO-000099', status: 'received' });
    const routes = {
      'GET /history/purchase-orders': () => ({ rows: [olderOrder], nextAfter: null }),
    };
    const businesses = [createTestBusiness({ createdAt: '2026-01-01T00:00:00.000Z' })];
    await renderApp({ path: '/purchases', rows: { ...rows, businesses }, routes });

    await pressControl('Show older orders');

    expect(await screen.findByText(/PO-000099/)).toBeOnTheScreen();
  });
});

describe('draft', () => {
  test('needs a vendor and a line', async () => {
    await renderApp({ path: '/purchases/new' });

    await pressControl('Save draft');

    expect(screen.getByText('Choose a vendor')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one line')).toBeOnTheScreen();
  });

  test("a metal line takes its name and purity from one of the branch's lots", async () => {
    const lot = createTestLot();
    const otherBranchLot = createTestLot({ branchId: SECOND_BRANCH_ID, description: 'Grain' });
    const app = await renderNewOrder({
      rawLots: [{ ...lot, id: deriveLotId(lot) }, otherBranchLot],
    });

    await pressControl(/Add line/);
    await pressControl('Bullion · 24K', 'radio');

    expect(screen.queryByText(/Grain/)).toBeNull();
    expect(screen.getByText(/Adds to this lot, which holds 100\.000\sg/)).toBeOnTheScreen();

    await fillField('Quantity', '50');
    await fillField('Cost per gram', '6400');
    await pressControl('Add to order');
    await pressControl('Save draft');

    expect(await app.readOutbox()).toMatchObject([
      {
        type: 'create_purchase_order',
        payload: {
          vendorId: vendor.id,
          branchId: BRANCH_ID,
          expectedDate: '2027-01-18',
          lines: [{ kind: 'metal', description: 'Bullion', purity: 999, qtyOrdered: '50' }],
        },
      },
    ]);
  });

  test('a stone line carries no metal, purity or category', async () => {
    const app = await renderNewOrder();

    await pressControl(/Add line/);
    await pressControl('Pieces', 'radio');
    await selectOption('Category', 'Rings');
    await pressControl('Stones', 'radio');
    await fillField('Description', 'Ruby');
    await fillField('Quantity', '2.5');
    await fillField('Cost per carat', '400');
    await pressControl('Add to order');
    await pressControl('Save draft');

    expect(await app.readOutbox()).toMatchObject([
      { payload: { lines: [{ kind: 'stone', metal: null, purity: null, category: null }] } },
    ]);
  });

  test('a line of pieces needs a category and a whole quantity', async () => {
    await renderNewOrder();

    await pressControl(/Add line/);
    await pressControl('Pieces', 'radio');
    await fillField('Quantity', '1.5');
    await pressControl('Add to order');

    expect(screen.getByText('Choose a category')).toBeOnTheScreen();
    expect(screen.getByText(/whole number/)).toBeOnTheScreen();
  });

  test('an edit sends only the changed fields', async () => {
    const app = await renderOrder({ status: 'draft' });

    await pressControl('Edit');
    await fillField('Note', 'Test note');
    await pressControl('Save draft');

    expect(await app.readOutbox()).toEqual([
      { type: 'update_purchase_order', payload: { id: app.order.id, note: 'Test note' } },
    ]);
  });

  test('stock staff can delete it, but not approve or cancel it', async () => {
    const app = await renderOrder({ status: 'draft' }, { role: 'stock' });

    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
    await pressControl('More actions');
    expect(screen.queryByText('Cancel order')).toBeNull();
    await pressControl(/Delete draft/);
    await pressControl('Delete draft');

    expect(await app.readOutbox()).toMatchObject([{ type: 'delete_purchase_order' }]);
  });

  test('approval makes it receivable', async () => {
    await renderOrder({ status: 'draft' });

    await pressControl('Approve');

    expect(screen.getByRole('button', { name: 'Receive goods' })).toBeOnTheScreen();
  });
});

describe('approved order', () => {
  test.each([
    ['2027-01-11', 0],
    ['2027-01-08', 1],
  ])('expected on %s has %d overdue notices', async (expectedDate, expectedCount) => {
    await renderOrder({ expectedDate });

    expect(screen.queryAllByText(/^Overdue by \d+ days?\.$/)).toHaveLength(expectedCount);
  });

  test('the owner cancels it after confirming', async () => {
    await renderOrder({});

    await pressControl('More actions');
    await pressControl(/Cancel order/);
    await pressControl('Cancel order');

    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  });

  test('closing it short shows what never arrived', async () => {
    await renderOrder(PART_RECEIVED);

    await pressControl('More actions');
    await pressControl(/Close short/);
    await pressControl('Close short');

    expect(screen.getByText(/30\.000\sg short/)).toBeOnTheScreen();
  });

  test('a payment reduces the amount owed', async () => {
    await renderOrder(PART_RECEIVED);

    await pressControl('Pay');
    await fillField('Amount', '28000');
    await pressControl('Save payment');

    expect(screen.getByText('₹1,00,000.00')).toBeOnTheScreen();
  });

  test('a payment above the amount owed is refused', async () => {
    const app = await renderOrder(PART_RECEIVED);

    await pressControl('Pay');
    await fillField('Amount', '128000.01');
    await pressControl('Save payment');

    expect(screen.getByText('That is more than the amount owed.')).toBeOnTheScreen();
    expect(await app.readOutbox()).toEqual([]);
  });

  test('stock staff cannot pay or close it', async () => {
    await renderOrder(PART_RECEIVED, { role: 'stock' });

    expect(screen.getByRole('button', { name: 'Receive goods' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Pay|More actions)$/ })).toBeNull();
  });
});
