import { screen } from '@testing-library/react-native';

import { createId } from '@/domain/ids';
import { createTestMutation, createTestSale } from '@/testing/builders';
import { pressControl, renderApp, type RenderOptions } from '@/testing/renderApp';
import { createPushHandler } from '@/testing/syncRoutes';

const REJECTION_MESSAGE = 'Invoice BR1-000001 has been voided.';

function renderQueuedPayment(routes?: RenderOptions['routes']) {
  const invoice = createTestSale();
  const payment = { id: createId(), saleId: invoice.id, method: 'card', amount: '400' } as const;
  return renderApp({
    path: '/outbox',
    rows: { sales: [invoice] },
    pendingMutations: [createTestMutation('record_payment', payment)],
    routes,
  });
}

test('a waiting write shows what it is, its amount and its time', async () => {
  await renderQueuedPayment();

  expect(screen.getByRole('button', { name: /^Payment/ })).toHaveTextContent(
    'PaymentBR1-000001₹400.0011 Jan, 14:30',
  );
});

test('a waiting write cannot be dismissed', async () => {
  await renderQueuedPayment();

  await pressControl(/^Payment/);

  expect(screen.getByText('Card')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
});

test('"Sync now" without a connection says so and keeps the write', async () => {
  const app = await renderQueuedPayment();

  await pressControl('Sync now');

  expect(screen.getByText(/No connection yet/)).toBeOnTheScreen();
  expect(await app.readOutbox()).toHaveLength(1);
});

test('an accepted write leaves the list', async () => {
  await renderQueuedPayment(createPushHandler().routes);

  expect(await screen.findByText('Everything is saved')).toBeOnTheScreen();
});

test('a rejected write stays under "Not saved" with its message after a restart', async () => {
  const app = await renderQueuedPayment(createPushHandler(REJECTION_MESSAGE).routes);

  await app.restartApp('/outbox');

  expect(screen.getByText('Not saved · 1')).toBeOnTheScreen();
  expect(screen.getByText(REJECTION_MESSAGE)).toBeOnTheScreen();
});

test.each([
  ['Dismiss', 'Everything is saved'],
  ['Keep it', 'Not saved · 1'],
])('answering "%s" to a dismissal leaves "%s"', async (answer, expectedText) => {
  const app = await renderQueuedPayment(createPushHandler(REJECTION_MESSAGE).routes);

  await pressControl(/^Payment/);
  await pressControl('Dismiss');
  await pressControl(answer);
  await app.restartApp('/outbox');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
