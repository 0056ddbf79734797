import { act, screen, within } from '@testing-library/react-native';

import {
  createTestBranch,
  createTestBusiness,
  createTestItem,
  createTestMember,
  createTestMutation,
  createTestPage,
  MEMBER_ID,
} from '@/testing/builders';
import { fillField, flushUpdates, pressControl, renderApp } from '@/testing/renderApp';
import { createErrorResponse, type TestRoutes } from '@/testing/testServices';

const BUSINESS_ROWS = {
  businesses: [createTestBusiness()],
  branches: [createTestBranch()],
  members: [createTestMember()],
};

afterEach(() => jest.restoreAllMocks());

describe('navigation', () => {
  test.each([
    ['owner', ['Home', 'Sales', 'Inventory', 'Customers', 'More']],
    ['sales', ['Home', 'Sales', 'Inventory', 'Customers', 'More']],
    ['stock', ['Home', 'Inventory', 'Purchases', 'Vendors', 'More']],
  ] as const)('the %s role has its own tabs', async (role, expectedLabels) => {
    await renderApp({ role });

    const labels = screen
      .getAllByRole('tab')
      .map((tab) => within(tab).getByText(/./).props.children);

    expect(labels).toEqual(expectedLabels);
  });

  test.each([
    '/rates',
    '/rates/past',
    '/settings/profile',
    '/settings/pricing',
    '/settings/staff',
    '/settings/branches',
    '/settings/reorder-levels',
  ])('a deep link to %s is guarded from sales staff', async (path) => {
    await renderApp({ role: 'sales', path });

    expect(screen.getByText("Your role can't open this")).toBeOnTheScreen();
  });

  test('a guarded screen leads back to Home', async () => {
    const app = await renderApp({ role: 'sales', path: '/rates' });

    await pressControl('Go to Home');

    expect(app.getPathname()).toBe('/');
  });

  test('a deep link without a session opens sign-in', async () => {
    const app = await renderApp({ session: 'signed_out', path: '/settings' });

    expect(app.getPathname()).toBe('/sign-in');
  });
});

describe('offline', () => {
  test('a cold start opens the stored data, with the banner in place of the Synced badge', async () => {
    await renderApp({ role: 'stock', rows: { items: [createTestItem()] } });

    expect(screen.getByText('9.500 g net weight')).toBeOnTheScreen();
    expect(screen.getByText('Offline. You can keep working.')).toBeOnTheScreen();
    expect(screen.queryByText('Synced')).toBeNull();
  });

  test('the banner counts the waiting writes and opens their list', async () => {
    const app = await renderApp({
      pendingMutations: [createTestMutation('update_business', { phone: '123' })],
    });

    await pressControl('1 waiting');

    expect(app.getPathname()).toBe('/outbox');
  });
});

describe('the first download', () => {
  async function signIn(pullRows: TestRoutes[string]) {
    await renderApp({
      session: 'signed_out',
      path: '/sign-in/code?email=member@example.com',
      routes: {
        'POST /auth/verify': () => ({ token: 'test-token', memberId: MEMBER_ID }),
        'GET /sync': pullRows,
      },
    });
    await fillField('6-digit code', '123456');
    await flushUpdates();
  }

  test('shows its progress, then opens Home', async () => {
    let sendLastPage = (_page: unknown) => {};
    await signIn(
      jest
        .fn()
        .mockReturnValueOnce(createTestPage(BUSINESS_ROWS, { hasMore: true, rowCount: 4 }))
        .mockReturnValueOnce(new Promise((resolve) => (sendLastPage = resolve)))
        .mockReturnValue(createTestPage()),
    );
    expect(screen.getByText('3 of 4')).toBeOnTheScreen();

    await act(async () => sendLastPage(createTestPage({ items: [createTestItem()] })));

    expect(await screen.findByText('Sales today')).toBeOnTheScreen();
  });

  test('can be retried after a failure', async () => {
    const pullRows = jest.fn((): unknown =>
      createErrorResponse(503, 'unavailable', 'Unavailable.'),
    );
    await signIn(pullRows);
    expect(screen.getByText("Can't reach Finegram")).toBeOnTheScreen();

    pullRows.mockImplementation(() => createTestPage(BUSINESS_ROWS));
    await pressControl('Try again');

    expect(screen.getByText('Sales today')).toBeOnTheScreen();
  });
});

test('the crash screen leads back to Home, with the waiting writes intact', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  // Settings formats the tax rate and throws on this one. Home does not read it.
  await renderApp({
    rows: { businesses: [createTestBusiness({ taxRatePct: 'invalid' })] },
    pendingMutations: [createTestMutation('update_business', { phone: '123' })],
  });
  await pressControl('Settings');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressControl('Reopen Finegram');

  expect(await screen.findByText('Sales today')).toBeOnTheScreen();
  expect(screen.getByText('1 waiting')).toBeOnTheScreen();
});
