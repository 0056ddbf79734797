import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createTestCustomer, createTestSale } from '@/testing/builders';
import { fillField, pressControl, renderApp } from '@/testing/renderApp';

const customer = createTestCustomer({
  phone: '+91 98450 12345',
  email: 'test&co@example.com',
  saleCount: 2,
});
const unbilledCustomer = createTestCustomer({ name: 'Unbilled customer' });
const rows = {
  customers: [customer, unbilledCustomer],
  sales: [
    createTestSale({ customerId: customer.id, status: 'part_paid', paid: '3602.50' }),
    createTestSale({ customerId: customer.id, number: 'BR1-000002', status: 'void' }),
  ],
};
const customerPath = `/customers/${customer.id}`;

describe('the list', () => {
  test('offers the first customer on first use', async () => {
    const app = await renderApp({ path: '/customers' });

    await pressControl('Add a customer');

    expect(app.getPathname()).toBe('/customers/new');
  });

  test('"Balance due" keeps only those who owe, and ignores void invoices', async () => {
    await renderApp({ path: '/customers', rows });

    await pressControl('Balance due · 1', 'radio');

    expect(screen.getByText('₹60,000.00')).toBeOnTheScreen();
    expect(screen.queryByText('Unbilled customer')).toBeNull();
  });

  test('finds a customer by phone', async () => {
    await renderApp({ path: '/customers', rows });

    await fillField('Name or phone', '9845012345');

    expect(screen.getByText('Test customer')).toBeOnTheScreen();
    expect(screen.queryByText('Unbilled customer')).toBeNull();
  });

  test('is closed to stock staff', async () => {
    await renderApp({ path: '/customers', role: 'stock' });

    expect(screen.getByText("Your role can't open this")).toBeOnTheScreen();
  });
});

describe('the form', () => {
  test('saves a customer offline and opens them', async () => {
    const app = await renderApp({ path: '/customers/new' });

    await fillField('Name', ' New name ');
    await fillField('E-mail', 'NEW@example.com');
    await pressControl('Save customer');

    expect(await app.readOutbox()).toMatchObject([
      {
        type: 'create_customer',
        payload: { name: 'New name', email: 'new@example.com', phone: null },
      },
    ]);
    expect(screen.getByRole('heading', { name: 'New name' })).toBeOnTheScreen();
  });

  test('shows each invalid field and saves nothing', async () => {
    const app = await renderApp({ path: '/customers/new' });

    await fillField('Phone', 'call me');
    await fillField('E-mail', 'nowhere');
    await pressControl('Save customer');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
    expect(screen.getByText('Enter one phone number, in digits')).toBeOnTheScreen();
    expect(screen.getByText('Enter an e-mail address like name@example.com')).toBeOnTheScreen();
    expect(await app.readOutbox()).toEqual([]);
  });

  test('says who already has the phone number', async () => {
    await renderApp({ path: '/customers/new', rows });

    await fillField('Phone', '098450 12345');

    expect(screen.getByText('Test customer has this number too.')).toBeOnTheScreen();
  });

  test('an edit sends only the changed fields', async () => {
    const app = await renderApp({ path: `${customerPath}/edit`, rows });

    await fillField('E-mail', '');
    await pressControl('Save customer');

    expect(await app.readOutbox()).toEqual([
      { type: 'update_customer', payload: { id: customer.id, email: null } },
    ]);
  });
});

describe('the detail', () => {
  test.each([
    [/Tap to call/, 'tel:+919845012345'],
    [/Send an e-mail/, 'mailto:test%26co@example.com'],
  ])('%s opens %s', async (name, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderApp({ path: customerPath, rows });

    await pressControl(name);

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
  });

  test('says so when the device cannot call', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('no handler for tel:'));
    await renderApp({ path: customerPath, rows });

    await pressControl(/Tap to call/);

    expect(screen.getByText("This device can't make calls.")).toBeOnTheScreen();
  });

  test("loads this customer's older sales from the server", async () => {
    const readHistory = jest.fn((_request: Request) => ({
      rows: [createTestSale({ number: 'BR1-000099' })],
      nextAfter: null,
    }));
    await renderApp({
      path: customerPath,
      rows: { ...rows, customers: [{ ...customer, saleCount: 3 }] },
      routes: { 'GET /history/sales': readHistory },
    });

    await pressControl('Show older sales');

    expect(await screen.findByText(/BR1-000099/)).toBeOnTheScreen();
    expect(readHistory.mock.calls[0]?.[0].url).toContain(`customerId=${customer.id}`);
  });

  test('deleting waits for confirmation', async () => {
    const app = await renderApp({ path: `/customers/${unbilledCustomer.id}`, rows });

    await pressControl('More actions');
    await pressControl('Delete customer');
    await pressControl('Cancel');

    expect(await app.readOutbox()).toEqual([]);
  });

  test('deleting is refused when only older sales are linked', async () => {
    const app = await renderApp({ path: customerPath, rows: { customers: [customer] } });

    await pressControl('More actions');
    await pressControl('Delete customer');

    expect(screen.getByText(/Test customer has 2 sales in your books/)).toBeOnTheScreen();
    expect(await app.readOutbox()).toEqual([]);
  });
});

test('the picker creates a customer from a searched number and selects them', async () => {
  const app = await renderApp({ path: '/sales/new' });

  await pressControl(/Walk-in/);
  await fillField('Name or phone', '98450 99999');
  await pressControl(/New customer/);
  await fillField('Name', 'Picked customer');
  await pressControl('Save customer');

  expect(await app.readOutbox()).toMatchObject([
    { type: 'create_customer', payload: { name: 'Picked customer', phone: '98450 99999' } },
  ]);
  expect(screen.queryByText('Choose customer')).toBeNull();
  expect(screen.getByText('Picked customer')).toBeOnTheScreen();
});
