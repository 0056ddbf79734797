import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import {
  createTestPage,
  createTestRate,
  SECOND_BRANCH_ID,
  type TestRows,
  TWO_BRANCHES,
} from '@/testing/builders';
import { chain, customer, renderNewSale, ring, RING_SALE_PATH } from '@/testing/newSale';
import { fillField, flushUpdates, pressControl } from '@/testing/renderApp';

/** Returns a function that delivers rows changed on another device. */
async function renderOnlineSale() {
  let changedRows: TestRows = {};
  await renderNewSale({ routes: { 'GET /sync': () => createTestPage(changedRows) } });
  return async (rows: TestRows) => {
    changedRows = rows;
    act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1)!.props.onRefresh());
    await flushUpdates();
  };
}

async function addExchange(weight: string, deductionPct: string) {
  await pressControl('Old gold');
  await fillField('Weight', weight);
  await fillField('Deduction', deductionPct);
  await pressControl('Add old gold');
}

function getPostButton() {
  return screen.getByRole('button', { name: 'Post invoice' });
}

describe('adding items', () => {
  test('a second scan of one item adds no line', async () => {
    const app = await renderNewSale();
    await pressControl('Scan');

    await app.scanCode('000123');

    expect(screen.getByText('Lotus ring is already in this sale.')).toBeOnTheScreen();
    expect(screen.getAllByText('Lotus ring')).toHaveLength(1);
  });

  test.each([
    [{ status: 'sold', holderNumber: 'BR1-000007' }, 'was sold on invoice BR1-000007.'],
    [
      { status: 'reserved', holderId: customer.id, holderNumber: 'BR1-O-000002' },
      'is reserved on order BR1-O-000002.',
    ],
    [{ branchId: SECOND_BRANCH_ID }, 'is in stock at Second branch.'],
  ] as const)('scanning an item with %j names the reason', async (changes, reason) => {
    const rows = { items: [{ ...ring, ...changes }], branches: TWO_BRANCHES };
    const app = await renderNewSale({ path: '/sales/new', rows });
    await pressControl('Scan');

    await app.scanCode('000123');

    expect(screen.getByText(`Lotus ring (RG-00412) ${reason}`, { exact: false })).toBeOnTheScreen();
    expect(getPostButton()).toBeDisabled();
  });

  test("search offers only the current branch's items", async () => {
    const items = [ring, { ...chain, branchId: SECOND_BRANCH_ID }];
    await renderNewSale({ path: '/sales/new', rows: { items, branches: TWO_BRANCHES } });

    await fillField('Name, SKU or barcode', 'o');
    expect(screen.queryByText('Rope chain')).toBeNull();
    await pressControl(/Lotus ring/);

    expect(screen.getByText('₹63,602.50')).toBeOnTheScreen();
  });

  test('a removed line leaves the cart', async () => {
    await renderNewSale();

    await pressControl(/Lotus ring/);
    await pressControl('Remove from sale');

    expect(screen.getByText('Add the first piece')).toBeOnTheScreen();
  });

  test('removing the last line drops the discount', async () => {
    const app = await renderNewSale();
    await pressControl('Discount');
    await fillField('Discount amount', '500');
    await pressControl('Apply discount');

    await pressControl(/Lotus ring/);
    await pressControl('Remove from sale');
    await app.restartApp(RING_SALE_PATH);

    expect(screen.getByText('₹63,602.50')).toBeOnTheScreen();
  });

  test('an empty cart can start with old gold', async () => {
    await renderNewSale({ path: '/sales/new' });

    await pressControl('Start with old gold');
    await fillField('Weight', '8');
    await pressControl('Add old gold');

    expect(screen.getByText('−₹47,998.40')).toBeOnTheScreen();
  });

  test('the PDF lists the items in scan order', async () => {
    const app = await renderNewSale({ path: '/sales/new' });
    await pressControl('Scan');
    await app.scanCode('CH-00001');
    await app.scanCode('000123');

    await pressControl('Post invoice');
    await pressControl('Confirm and post');
    await pressControl('Share PDF');

    expect(app.services.sharePdf).toHaveBeenCalledWith(
      expect.stringMatching(/Rope chain[^]*Lotus ring/),
      expect.any(String),
    );
  });

  test('an item sold offline is refused as sold after a restart', async () => {
    const app = await renderNewSale();
    await pressControl('Post invoice');
    await pressControl('Confirm and post');
    await app.restartApp('/sales/new');

    await pressControl('Scan');
    await app.scanCode('000123');

    expect(screen.getByText(/Lotus ring \(RG-00412\) was sold on invoice/)).toBeOnTheScreen();
  });
});

describe('pricing', () => {
  test('old gold and a discount come off before tax', async () => {
    await renderNewSale();

    await addExchange('8', '2');
    await pressControl('Discount');
    await fillField('Discount amount', '500');
    await pressControl('Apply discount');

    expect(screen.getByText('−₹47,038.43')).toBeOnTheScreen();
    expect(screen.getByText('₹14,637.92')).toBeOnTheScreen();
  });

  test('a deduction above 20% is refused on its field', async () => {
    await renderNewSale();

    await addExchange('8', '21');

    expect(screen.getByText('Enter at most 20')).toBeOnTheScreen();
  });

  test('old gold worth more than the items blocks posting', async () => {
    await renderNewSale();

    await addExchange('20', '0');

    expect(
      screen.getByText('Old gold and discount come to more than the pieces.'),
    ).toBeOnTheScreen();
    expect(getPostButton()).toBeDisabled();
  });

  test('a discount above the items is refused in its sheet', async () => {
    await renderNewSale();

    await pressControl('Discount');
    await fillField('Discount amount', '61750.01');
    await pressControl('Apply discount');

    expect(
      screen.getByText('Old gold and discount come to more than the pieces.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Discount amount')).toHaveDisplayValue('61750.01');
  });

  test('a missing rate blocks posting and leads the owner to the rates', async () => {
    const app = await renderNewSale({ rows: { metalRates: [] } });
    expect(getPostButton()).toBeDisabled();

    await pressControl("Set today's rate for 22K gold");

    expect(app.getPathname()).toBe('/rates');
  });

  test('a missing rate sends sales staff to the owner', async () => {
    await renderNewSale({ role: 'sales', rows: { metalRates: [] } });

    expect(screen.getByText('Ask the owner')).toBeOnTheScreen();
  });

  test('a rate change during payment shows both totals before posting', async () => {
    const deliverRows = await renderOnlineSale();
    await pressControl('Post invoice');

    await deliverRows({ metalRates: [createTestRate({ ratePerGram: '6100', sequence: 2 })] });

    expect(screen.getByText(/The total was ₹63,602.50/)).toBeOnTheScreen();
    expect(screen.getByText('₹64,581.00')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /post/i })).toBeNull();
    await pressControl('Accept new total');
    expect(getPostButton()).toBeEnabled();
  });

  test('a line whose item is sold elsewhere says so and blocks posting', async () => {
    const deliverRows = await renderOnlineSale();

    await deliverRows({
      items: [{ ...ring, version: 2, status: 'sold', holderNumber: 'BR1-000007' }],
    });

    expect(screen.getByText(/was sold on invoice BR1-000007/)).toBeOnTheScreen();
    expect(getPostButton()).toBeDisabled();
  });
});
