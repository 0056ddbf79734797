import { screen, waitFor } from '@testing-library/react-native';

import type { ReviewCase, Sale } from '@/domain/types';
import {
  createTestCustomer,
  createTestItem,
  createTestReviewCase,
  createTestSale,
  createTestSaleLine,
  type TestRows,
} from '@/testing/builders';
import { fillField, pressControl, renderApp } from '@/testing/renderApp';
import { createPushHandler } from '@/testing/syncRoutes';

interface CaseOptions {
  invoice?: Partial<Sale>;
  rows?: TestRows;
  isOffline?: boolean;
  rejectionMessage?: string;
}

async function renderCase(overrides: Partial<ReviewCase>, options: CaseOptions = {}) {
  const invoice = createTestSale({ needsReview: true, ...options.invoice });
  const reviewCase = createTestReviewCase({ saleId: invoice.id, ...overrides });
  const { routes, pushedMutations } = createPushHandler(options.rejectionMessage);
  const app = await renderApp({
    path: '/review',
    rows: { sales: [invoice], reviewCases: [reviewCase], ...options.rows },
    routes: options.isOffline ? undefined : routes,
  });
  return { app, caseId: reviewCase.id, saleId: invoice.id, pushedMutations };
}

test('a case says what happened, who and when', async () => {
  await renderCase({});

  expect(screen.getByText('The tax or rounding settings had changed.')).toBeOnTheScreen();
  expect(screen.getByText('Billed by Test member · 11 Jan, 14:30')).toBeOnTheScreen();
});

test('a case opens its invoice', async () => {
  const { app, saleId } = await renderCase({});

  await pressControl(/BR1-000001/);

  expect(app.getPathname()).toBe(`/sales/${saleId}`);
});

test('a settled case is listed apart, with its outcome and no action', async () => {
  await renderCase({ kind: 'refund_mismatch', resolution: 'accepted' });
  expect(screen.getByText('Nothing to review')).toBeOnTheScreen();

  await pressControl('Settled · 1', 'radio');

  expect(screen.getByText('Handled')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Record the rest' })).toBeNull();
});

test('offline, the decisions are disabled and say why', async () => {
  await renderCase({}, { isOffline: true });

  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Void' })).toBeDisabled();
  expect(screen.getByText('Deciding needs a connection.')).toBeOnTheScreen();
});

test('a decision that the server refuses shows the reason and leaves the case open', async () => {
  await renderCase({}, { rejectionMessage: 'This has already been reviewed.' });

  await pressControl('Accept');
  await pressControl('Accept');

  expect(await screen.findByText('This has already been reviewed.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Open · 1' })).toBeOnTheScreen();
});

test("voiding sends the reason and a refund of what the case's invoice was paid", async () => {
  const { saleId, pushedMutations } = await renderCase(
    { kind: 'item_unavailable' },
    { invoice: { status: 'part_paid', paid: '1000.00' } },
  );

  await pressControl('Void');
  await fillField('Reason', 'Billed twice');
  await pressControl('Void and refund ₹1,000.00');

  const payload = { saleId, reason: 'Billed twice', refund: { method: 'cash', amount: '1000.00' } };
  await waitFor(() => expect(pushedMutations).toMatchObject([{ type: 'void_invoice', payload }]));
});

describe('naming the piece', () => {
  const soldItem = createTestItem({ status: 'sold', holderNumber: 'BR1-000007' });
  const damagedItem = createTestItem({ sku: 'RG-00413', name: 'Spare ring', status: 'damaged' });
  const options = {
    invoice: { lines: [createTestSaleLine({ itemId: soldItem.id })] },
    rows: { items: [soldItem, damagedItem] },
  };
  const overrides = { kind: 'item_unavailable', itemId: soldItem.id } as const;

  test('accepts a damaged piece', async () => {
    const { caseId, pushedMutations } = await renderCase(overrides, options);

    await pressControl('Name the piece');
    await pressControl(/Spare ring/);
    await pressControl('Mark it sold');

    expect(pushedMutations).toEqual([
      { type: 'assign_review_item', payload: { caseId, itemId: damagedItem.id } },
    ]);
  });

  test('refuses a scanned piece that is sold, and names its invoice', async () => {
    const { app } = await renderCase(overrides, options);

    await pressControl('Name the piece');
    await pressControl('Scan');
    await app.scanCode('RG-00412');

    expect(
      screen.getByText('Lotus ring (RG-00412) was sold on invoice BR1-000007.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Was this the piece?')).toBeNull();
  });
});

test('naming the customer sends the one picked', async () => {
  const customer = createTestCustomer();
  const { caseId, pushedMutations } = await renderCase(
    { kind: 'customer_unknown' },
    { rows: { customers: [customer] } },
  );

  await pressControl('Name the customer');
  await pressControl(/Test customer/);

  expect(pushedMutations).toEqual([
    { type: 'assign_review_customer', payload: { caseId, customerId: customer.id } },
  ]);
});

test.each([
  ['600.00', 'To hand back to the customer', 'Record refund'],
  ['-600.00', 'To take back from the customer', 'Record payment'],
])('with %s still paid, the rest is "%s"', async (paid, expectedLabel, submitLabel) => {
  const { caseId, pushedMutations } = await renderCase(
    { kind: 'refund_mismatch' },
    { invoice: { status: 'void', paid } },
  );

  await pressControl('Record the rest');
  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  expect(screen.getByText('₹600.00')).toBeOnTheScreen();
  await pressControl('Card', 'radio');
  await pressControl(submitLabel);

  expect(pushedMutations).toMatchObject([
    { type: 'record_review_refund', payload: { caseId, method: 'card' } },
  ]);
});

test('a rejected write with malformed content can still be marked handled', async () => {
  const { caseId, pushedMutations } = await renderCase({
    kind: 'write_rejected',
    saleId: null,
    mutationJson: '{"type":"post_inv',
  });

  await pressControl(/See details/);
  expect(screen.getByText(/can't be read/)).toBeOnTheScreen();
  await pressControl('Mark handled');
  await pressControl('Mark handled');

  expect(pushedMutations).toEqual([{ type: 'accept_review_case', payload: { caseId } }]);
});

test('Review is closed to sales staff', async () => {
  await renderApp({ path: '/review', role: 'sales' });

  expect(screen.getByText("Your role can't open this")).toBeOnTheScreen();
});
