import { fireEvent, screen } from '@testing-library/react-native';

import {
  createTestBusiness,
  createTestCustomer,
  createTestItem,
  type TestRows,
} from '@/testing/builders';
import { fillField, flushUpdates, pressControl, renderApp } from '@/testing/renderApp';

const ring = createTestItem();
const customer = createTestCustomer();

async function renderPaymentSheet({ customerId = '', rows = {} as TestRows } = {}) {
  const app = await renderApp({
    path: `/sales/new?itemId=${ring.id}&customerId=${customerId}`,
    rows: { items: [ring], customers: [customer], ...rows },
  });
  await pressControl('Post invoice');
  return app;
}

test('from Home, a walk-in cash sale takes one scan and four taps, and Back returns to Home', async () => {
  const app = await renderApp({ role: 'sales', rows: { items: [ring] } });

  await pressControl('New sale');
  await pressControl('Scan');
  await app.scanCode('RG-00412');
  await pressControl('Post invoice');
  await pressControl('Confirm and post');

  expect(await app.readOutbox()).toMatchObject([
    {
      type: 'post_invoice',
      payload: { customerId: null, payments: [{ method: 'cash', amount: '63602.5' }] },
    },
  ]);
  expect(screen.getByRole('heading', { name: 'Number pending' })).toBeOnTheScreen();
  await pressControl('Back');
  expect(app.getPathname()).toBe('/');
});

test('a double tap posts one invoice', async () => {
  const app = await renderPaymentSheet();
  const button = screen.getByRole('button', { name: 'Confirm and post' });

  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();

  expect(await app.readOutbox()).toHaveLength(1);
  expect(screen.getByText('Invoice posted.')).toBeOnTheScreen();
});

test('cash above the total shows the change and records only the total', async () => {
  const app = await renderPaymentSheet();

  await pressControl('₹64,000');
  expect(screen.getByText('₹397.50')).toBeOnTheScreen();
  await pressControl('Confirm and post');

  expect(await app.readOutbox()).toMatchObject([
    { payload: { payments: [{ amount: '63602.5' }] } },
  ]);
  expect(screen.getByText('Invoice posted. Give ₹397.50 change.')).toBeOnTheScreen();
});

test('a split payment is prefilled with the remainder', async () => {
  const app = await renderPaymentSheet();

  await fillField('Cash received', '20000');
  await pressControl('Split payment');
  await pressControl('Confirm and post');

  const payments = [
    { method: 'cash', amount: '20000' },
    { method: 'card', amount: '43602.5' },
  ];
  expect(await app.readOutbox()).toMatchObject([{ payload: { payments } }]);
});

test('an added payment follows the remainder until its own amount is typed', async () => {
  await renderPaymentSheet();
  await pressControl('Split payment');

  await fillField('Cash received (payment 1)', '20000');
  expect(screen.getByLabelText('Amount (payment 2)')).toHaveDisplayValue('43602.50');
  await fillField('Amount (payment 2)', '40000');
  await fillField('Cash received (payment 1)', '25000');

  expect(screen.getByLabelText('Amount (payment 2)')).toHaveDisplayValue('40000');
  expect(screen.getByText('₹1,397.50')).toBeOnTheScreen();
});

test('a walk-in sale cannot be part paid', async () => {
  const app = await renderPaymentSheet();

  await fillField('Cash received', '20000');
  await pressControl('Confirm and post');

  expect(screen.getByText('A walk-in sale must be paid in full.')).toBeOnTheScreen();
  expect(await app.readOutbox()).toEqual([]);
});

test('a named customer can pay a part', async () => {
  await renderPaymentSheet({ customerId: customer.id });

  await fillField('Cash received', '20000');
  await pressControl('Confirm and post');

  expect(screen.getByText('₹20,000.00 paid of ₹63,602.50')).toBeOnTheScreen();
});

test('a named customer can pay later', async () => {
  const app = await renderPaymentSheet({ customerId: customer.id });

  await pressControl('Pay later');
  await pressControl('Post unpaid');

  expect(await app.readOutbox()).toMatchObject([
    { payload: { customerId: customer.id, payments: [] } },
  ]);
});

test('with a rounding step of 1, paying 63,603.00 settles the invoice', async () => {
  await renderPaymentSheet({ rows: { businesses: [createTestBusiness({ roundingStep: '1' })] } });

  expect(screen.getByLabelText('Cash received')).toHaveDisplayValue('63603.00');
  await pressControl('Confirm and post');

  expect(screen.getByText('Paid in full')).toBeOnTheScreen();
  expect(screen.getByText('₹0.50')).toBeOnTheScreen();
});

test('a total of 0 is posted as paid, with no payment', async () => {
  const app = await renderPaymentSheet();
  await pressControl('Close');
  await pressControl('Discount');
  await fillField('Discount amount', '61750');
  await pressControl('Apply discount');

  await pressControl('Post invoice');
  await pressControl('Confirm and post');

  expect(await app.readOutbox()).toMatchObject([{ payload: { payments: [] } }]);
  expect(screen.getByText('Paid in full')).toBeOnTheScreen();
});
