import { screen } from '@testing-library/react-native';

import { createId } from '@/domain/ids';
import { deriveLotId, getScrapLotIdentity } from '@/domain/lots';
import type { Sale } from '@/domain/types';
import {
  BRANCH_ID,
  createTestCustomer,
  createTestItem,
  createTestLot,
  createTestPayment,
  createTestRate,
  createTestSale,
  createTestSaleLine,
  SECOND_BRANCH_ID,
  TWO_BRANCHES,
} from '@/testing/builders';
import { fillField, pressControl, renderApp, type RenderOptions } from '@/testing/renderApp';
import { GERMAN_LOCALE } from '@/testing/testServices';

const SALE_ID = '5ca1ab1e-0000-4000-8000-000000000001';
const customer = createTestCustomer();
const ring = createTestItem({ status: 'sold', holderId: SALE_ID });
const ORDER = { kind: 'order', status: 'order', number: 'BR1-O-000001' } as const;
const reservedRing = { ...ring, status: 'reserved' } as const;

function renderSale(overrides: Partial<Sale> = {}, { rows, ...options }: RenderOptions = {}) {
  const sale = createTestSale({
    id: SALE_ID,
    customerId: customer.id,
    lines: [createTestSaleLine({ itemId: ring.id })],
    ...overrides,
  });
  return renderApp({
    path: `/sales/${SALE_ID}`,
    rows: { sales: [sale], items: [ring], customers: [customer], ...rows },
    ...options,
  });
}

async function chooseMenuAction(name: RegExp) {
  await pressControl('More actions');
  await pressControl(name);
}

async function recordPayment(amount: string) {
  await pressControl('Record payment');
  await fillField('Amount', amount);
  await pressControl('Save payment');
}

describe('an invoice', () => {
  test('shows its short reference until it is numbered', async () => {
    await renderSale({ number: null });

    expect(screen.getByRole('heading', { name: 'Number pending' })).toBeOnTheScreen();
    expect(screen.getByText('Ref 5CA1AB1E')).toBeOnTheScreen();
  });

  test('is shared as a PDF in one tap', async () => {
    const app = await renderSale();

    await pressControl('Share PDF');

    expect(app.services.sharePdf).toHaveBeenCalledWith(
      expect.stringContaining('Lotus ring'),
      'BR1-000001.pdf',
    );
  });

  test('that waits to sync is shared offline as a provisional receipt', async () => {
    const app = await renderSale({ number: null });
    expect(screen.getByText(/Offline\./)).toBeOnTheScreen();

    await pressControl('Share PDF');

    expect(app.services.sharePdf).toHaveBeenCalledWith(
      expect.stringContaining('Provisional receipt'),
      'Provisional-5CA1AB1E.pdf',
    );
  });

  test('refuses a payment above its balance', async () => {
    const app = await renderSale();

    await recordPayment('63602.51');

    expect(screen.getByText('That is more than the balance due.')).toBeOnTheScreen();
    expect(await app.readOutbox()).toEqual([]);
  });

  test('reads a payment of 58,99 on a German phone as 58.99', async () => {
    const app = await renderSale({}, { locale: GERMAN_LOCALE });

    await recordPayment('58,99');

    expect(await app.readOutbox()).toMatchObject([
      { type: 'record_payment', payload: { saleId: SALE_ID, amount: '58.99' } },
    ]);
  });

  test('that needs review leads the owner to Review', async () => {
    const app = await renderSale({ needsReview: true });

    await pressControl(/Needs review/);

    expect(app.getPathname()).toBe('/review');
  });

  test('offers sales staff neither Void nor Review', async () => {
    await renderSale({ needsReview: true }, { role: 'sales' });

    expect(screen.getByText(/the owner will check it/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /More actions|Needs review/ })).toBeNull();
  });

  test('that is not on an offline phone says so', async () => {
    await renderApp({ path: `/sales/${SALE_ID}` });

    expect(screen.getByText('Not on this phone')).toBeOnTheScreen();
  });
});

describe('voiding', () => {
  test('needs a reason', async () => {
    const app = await renderSale();
    await chooseMenuAction(/Void invoice/);

    await pressControl('Void invoice');

    expect(screen.getByText('Say why this invoice is being voided')).toBeOnTheScreen();
    expect(await app.readOutbox()).toEqual([]);
  });

  test('refunds what was paid, by the chosen method', async () => {
    const app = await renderSale({
      status: 'part_paid',
      paid: '1000.00',
      payments: [createTestPayment()],
    });
    await chooseMenuAction(/Void invoice/);

    await fillField('Reason', 'Returned');
    await pressControl('Transfer', 'radio');
    await pressControl('Void and refund ₹1,000.00');

    const refund = { method: 'transfer', amount: '1000.00' };
    expect(await app.readOutbox()).toMatchObject([
      { type: 'void_invoice', payload: { reason: 'Returned', refund } },
    ]);
    expect(screen.getByText('VOID')).toBeOnTheScreen();
    expect(screen.getByText('Refund · Transfer')).toBeOnTheScreen();
  });

  test('states a shortfall of old gold', async () => {
    const identity = getScrapLotIdentity(BRANCH_ID, 916);
    const lot = createTestLot({ ...identity, id: deriveLotId(identity), weightOnHand: '3.000' });
    const exchange = {
      weight: '8.000',
      purity: 916,
      deductionPct: '2',
      fineGoldRatePerGram: '6550',
      value: '47038.43',
    };
    await renderSale({ exchange }, { rows: { rawLots: [lot] } });

    await chooseMenuAction(/Void invoice/);

    expect(screen.getByText('Old gold is 5.000 g short.')).toBeOnTheScreen();
  });

  test('states that an item named in a review goes back into stock', async () => {
    const namedItem = createTestItem({ sku: 'RG-00413', status: 'sold', holderId: SALE_ID });
    await renderSale({}, { rows: { items: [{ ...ring, holderId: createId() }, namedItem] } });

    await chooseMenuAction(/Void invoice/);

    expect(screen.getByText(/goes back into stock/)).toBeOnTheScreen();
  });

  test('states that an item sold on another invoice stays sold', async () => {
    const items = [{ ...ring, holderId: createId(), holderNumber: 'BR1-000009' }];
    await renderSale({}, { rows: { items } });

    await chooseMenuAction(/Void invoice/);

    expect(
      screen.getByText(
        'Lotus ring (RG-00412) was sold on invoice BR1-000009. That does not change.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('an order', () => {
  test("is invoiced at today's rate once the new total is accepted, and then links to its invoice", async () => {
    const metalRates = [createTestRate({ ratePerGram: '6100' })];
    const app = await renderSale(ORDER, { rows: { items: [reservedRing], metalRates } });

    await pressControl('Make invoice');
    expect(screen.getByText(/The total was ₹63,602.50/)).toBeOnTheScreen();
    await pressControl('Accept new total');
    await pressControl('Post invoice');
    await pressControl('Confirm and post');
    await pressControl('Back');

    expect(await app.readOutbox()).toMatchObject([
      { type: 'post_invoice', payload: { orderId: SALE_ID, lines: [{ rate: '6100' }] } },
    ]);
    expect(screen.getByRole('button', { name: /Invoiced as/ })).toBeOnTheScreen();
  });

  test('of another branch is invoiced after switching to that branch', async () => {
    const branchId = SECOND_BRANCH_ID;
    const rows = { items: [{ ...reservedRing, branchId }], branches: TWO_BRANCHES };
    await renderSale({ ...ORDER, branchId }, { rows });

    await pressControl('Make invoice');
    await pressControl('Switch branch');

    expect(screen.getByRole('button', { name: 'Post invoice' })).toBeEnabled();
  });

  test('is cancelled after a confirmation', async () => {
    const app = await renderSale(ORDER, { rows: { items: [reservedRing] } });

    await chooseMenuAction(/Cancel order/);
    await pressControl('Cancel order');

    expect(await app.readOutbox()).toEqual([
      { type: 'cancel_order', payload: { saleId: SALE_ID } },
    ]);
    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  });
});
