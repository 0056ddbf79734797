import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { chain, customer, renderNewSale, ring } from '@/testing/newSale';
import { flushUpdates, pressControl } from '@/testing/renderApp';

async function navigateTo(path: string) {
  act(() => router.navigate(path));
  await flushUpdates();
}

describe('keeping the cart', () => {
  test('the cart survives a restart', async () => {
    const app = await renderNewSale();

    await app.restartApp('/sales/new');

    expect(screen.getByText('Lotus ring')).toBeOnTheScreen();
  });

  test('an item link adds to the open cart and says so', async () => {
    const app = await renderNewSale();

    await app.restartApp(`/sales/new?itemId=${chain.id}`);

    expect(screen.getByText('Added to the sale that was already open.')).toBeOnTheScreen();
    expect(screen.getByText('₹1,27,205.00')).toBeOnTheScreen();
  });

  test('declining a customer link keeps the open cart', async () => {
    const app = await renderNewSale();
    await app.restartApp(`/sales/new?customerId=${customer.id}`);

    await pressControl('Stay on the open sale');

    expect(screen.getByText('Lotus ring')).toBeOnTheScreen();
    expect(screen.getByText('Walk-in')).toBeOnTheScreen();
  });

  test('accepting a customer link saves the open cart as a draft', async () => {
    const app = await renderNewSale();
    await app.restartApp(`/sales/new?customerId=${customer.id}`);

    await pressControl('Save as draft and continue');

    expect(screen.getByText('Test customer')).toBeOnTheScreen();
    await navigateTo('/sales');
    expect(screen.getByText('Draft · Lotus ring · 11 Jan')).toBeOnTheScreen();
  });

  test('a draft reserves nothing, and resumes after a restart', async () => {
    const app = await renderNewSale();
    await pressControl('Save as draft');
    await app.restartApp('/sales');

    await pressControl(/Draft · Lotus ring/);

    expect(screen.getByText('₹63,602.50')).toBeOnTheScreen();
    expect(await app.readOutbox()).toEqual([]);
    await pressControl('Back');
    expect(screen.queryByText(/Draft · /)).toBeNull();
  });

  test('a double tap saves one draft', async () => {
    const app = await renderNewSale();
    const button = screen.getByRole('button', { name: 'Save as draft' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await flushUpdates();
    await app.restartApp('/sales');

    expect(screen.getAllByText(/Draft · /)).toHaveLength(1);
  });

  test('a deleted draft leaves the list', async () => {
    const app = await renderNewSale();
    await pressControl('Save as draft');
    await app.restartApp('/sales');

    await pressControl('Delete draft for Walk-in');
    await pressControl('Delete draft');

    expect(screen.getByText('No sales yet')).toBeOnTheScreen();
  });

  test('saving a walk-in cart as an order asks for the customer first', async () => {
    const app = await renderNewSale();

    await pressControl('Save order');
    await pressControl(/Test customer/);

    expect(await app.readOutbox()).toMatchObject([
      { type: 'save_order', payload: { customerId: customer.id, lines: [{ itemId: ring.id }] } },
    ]);
    expect(screen.getByText('Estimate')).toBeOnTheScreen();
  });
});
