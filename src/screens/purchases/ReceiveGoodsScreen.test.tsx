import { screen } from '@testing-library/react-native';

import type { PurchaseOrder, Schemas } from '@/domain/types';
import {
  createTestItem,
  createTestPage,
  createTestPurchaseLine,
  createTestPurchaseOrder,
} from '@/testing/builders';
import { fillField, pressControl, renderApp, type RenderOptions } from '@/testing/renderApp';
import { GERMAN_LOCALE } from '@/testing/testServices';

const ITEM_LINE = createTestPurchaseLine({
  kind: 'item',
  description: 'Test chain',
  category: 'Chains',
  purity: 750,
  qtyOrdered: '3.000',
  unitCost: '50000',
});

async function renderReceipt(overrides: Partial<PurchaseOrder> = {}, options: RenderOptions = {}) {
  const order = createTestPurchaseOrder(overrides);
  const path = `/purchases/${order.id}`;
  const rows = { purchaseOrders: [order], ...options.rows };
  const app = await renderApp({ role: 'stock', ...options, path, rows });
  await pressControl('Receive goods');
  return { ...app, receivePath: `${path}/receive` };
}

async function enterItem(grossWt: string, sku: string) {
  await fillField('Gross weight', grossWt);
  await fillField('SKU', sku);
  await pressControl(/^Save (and add next|piece)$/);
}

async function enterOneItem() {
  await pressControl('Add piece');
  await enterItem('10', 'CH-1');
  await pressControl('Done');
}

test('a partial receipt is queued offline and shows on the order', async () => {
  const app = await renderReceipt();

  await fillField('Bullion received', '20');
  await pressControl('Add to stock');

  expect(screen.getByText('Part received')).toBeOnTheScreen();
  expect(await app.readOutbox()).toMatchObject([
    { type: 'receive_goods', payload: { lines: [{ qty: '20', items: [] }] } },
  ]);
});

test('"All due" fills in the outstanding quantity in the device locale', async () => {
  const lines = [createTestPurchaseLine({ qtyReceived: '19.875' })];
  const app = await renderReceipt({ lines }, { locale: GERMAN_LOCALE });

  await pressControl('All due');
  expect(screen.getByLabelText('Bullion received')).toHaveDisplayValue('30,125');
  await pressControl('Add to stock');

  expect(await app.readOutbox()).toMatchObject([{ payload: { lines: [{ qty: '30.125' }] } }]);
});

test('more than was ordered is refused with the quantity still due', async () => {
  const app = await renderReceipt();

  await fillField('Bullion received', '50.001');
  await pressControl('Add to stock');

  expect(screen.getByText(/Only 50\.000\sg is still due/)).toBeOnTheScreen();
  expect(await app.readOutbox()).toEqual([]);
});

test('text that is not a number gets a field error', async () => {
  const app = await renderReceipt();

  await fillField('Bullion received', 'abc');
  await pressControl('Add to stock');

  expect(screen.getByText(/^Enter a number/)).toBeOnTheScreen();
  expect(await app.readOutbox()).toEqual([]);
});

test('an empty receipt is refused', async () => {
  await renderReceipt();

  await pressControl('Add to stock');

  expect(screen.getByText('Enter what arrived first.')).toBeOnTheScreen();
});

test('an unapproved order is refused with the reason', async () => {
  const order = createTestPurchaseOrder({ status: 'draft' });

  await renderApp({ path: `/purchases/${order.id}/receive`, rows: { purchaseOrders: [order] } });

  expect(screen.getByText(/hasn't been approved yet/)).toBeOnTheScreen();
});

describe('finished pieces', () => {
  test('the next piece keeps the shared fields and clears the weights', async () => {
    await renderReceipt({ lines: [ITEM_LINE] });

    await pressControl('Add piece');
    await fillField('Name', 'Rope chain');
    await fillField('Making charge', '450');
    await enterItem('10', 'CH-1');

    expect(screen.getByRole('heading', { name: 'Piece 2 of 3' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rope chain');
    expect(screen.getByLabelText('Making charge')).toHaveDisplayValue('450');
    expect(screen.getByLabelText('Gross weight')).toHaveDisplayValue('');
  });

  test('the next piece starts at its gross weight', async () => {
    await renderReceipt({ lines: [ITEM_LINE] });
    await pressControl('Add piece');

    await enterItem('10', 'CH-1');

    expect(screen.getByLabelText('Gross weight')).toHaveProp('autoFocus', true);
  });

  test('entry stops at the ordered quantity', async () => {
    await renderReceipt({ lines: [{ ...ITEM_LINE, qtyReceived: '2.000' }] });

    await pressControl('Add piece');
    await enterItem('10', 'CH-1');

    expect(screen.getByText('1 entered')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add piece' })).not.toBeOnTheScreen();
  });

  test('entered pieces survive a restart and are then received', async () => {
    const app = await renderReceipt({ lines: [ITEM_LINE] });
    await enterOneItem();

    await app.restartApp(app.receivePath);
    await pressControl('Add to stock');

    const expectedItem = { sku: 'CH-1', name: 'Test chain', category: 'Chains', purity: 750 };
    expect(await app.readOutbox()).toMatchObject([
      { payload: { lines: [{ qty: '1', items: [expectedItem] }] } },
    ]);
  });

  test('entered pieces survive a refused quantity on another line', async () => {
    await renderReceipt({ lines: [createTestPurchaseLine(), ITEM_LINE] });
    await enterOneItem();

    await fillField('Bullion received', '51');
    await pressControl('Add to stock');

    expect(screen.getByText('CH-1 · 18K')).toBeOnTheScreen();
  });

  test.each([
    ['an entered piece', 'ch-1', 'SKU ch-1 already belongs to Test chain.'],
    ['a piece in stock', 'RG-00412', 'SKU RG-00412 already belongs to Lotus ring.'],
  ])('the SKU of %s is refused on entry', async (_, sku, expectedMessage) => {
    await renderReceipt({ lines: [ITEM_LINE] }, { rows: { items: [createTestItem()] } });
    await pressControl('Add piece');
    await enterItem('10', 'CH-1');

    await enterItem('11', sku);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('an entered piece can be corrected', async () => {
    const app = await renderReceipt({ lines: [ITEM_LINE] });
    await enterOneItem();

    await pressControl(/CH-1 · 18K/);
    await enterItem('12.5', 'CH-1');
    await pressControl('Add to stock');

    expect(await app.readOutbox()).toMatchObject([
      { payload: { lines: [{ items: [{ grossWt: '12.5' }] }] } },
    ]);
  });

  test('the pieces of a receipt that the server rejected can be restored', async () => {
    const rejectPush = async (request: Request) => {
      const { mutations }: Schemas['PushRequest'] = await request.json();
      const results = mutations.map(({ id }) => ({
        id,
        status: 'rejected' as const,
        version: 1,
        code: 'duplicate_sku',
        message: 'SKU CH-1 is already in use.',
      }));
      return createTestPage({}, { results });
    };
    await renderReceipt(
      { lines: [ITEM_LINE] },
      { role: 'owner', routes: { 'POST /sync': rejectPush } },
    );
    await enterOneItem();
    await pressControl('Add to stock');

    await pressControl(/1 piece entered/);
    await pressControl('Bring back its 1 piece');

    expect(screen.getByText('CH-1 · 18K')).toBeOnTheScreen();
  });
});
