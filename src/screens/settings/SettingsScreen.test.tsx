import { screen } from '@testing-library/react-native';

import { createId } from '@/domain/ids';
import { LocalValues } from '@/offline/localValues';
import { PHOTO_ENTRIES } from '@/offline/photoQueue';
import {
  createTestBranch,
  createTestBusiness,
  createTestItem,
  createTestMutation,
  createTestSale,
  BRANCH_ID,
  MEMBER_ID,
  SECOND_BRANCH_ID,
  TWO_BRANCHES,
} from '@/testing/builders';
import { fillField, pressControl, renderApp } from '@/testing/renderApp';

describe('own settings', () => {
  test("staff see their own settings and none of the business's", async () => {
    await renderApp({ path: '/settings', role: 'sales' });

    expect(screen.getByText('Sales staff · member@example.com')).toBeOnTheScreen();
    expect(screen.queryByText('Your shop')).toBeNull();
  });

  test('the chosen theme survives a restart', async () => {
    const app = await renderApp({ path: '/settings' });

    await pressControl(/^Theme/);
    await pressControl('Dark', 'radio');
    await app.restartApp('/settings');

    expect(screen.getByText('Dark')).toHaveStyle({ color: '#a69bcb' });
  });

  test('location is requested while the user has not answered', async () => {
    const app = await renderApp({ path: '/settings', location: 'undetermined' });

    await pressControl(/^Location/);

    expect(screen.getByText('On')).toBeOnTheScreen();
    expect(app.services.openSystemSettings).not.toHaveBeenCalled();
  });

  test('denied location opens the system settings', async () => {
    const app = await renderApp({ path: '/settings', location: 'denied' });

    await pressControl(/^Location/);

    expect(app.services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('signing out warns about waiting writes, and keeps them', async () => {
    const mutation = createTestMutation('update_business', { phone: '123' });
    const app = await renderApp({ path: '/settings', pendingMutations: [mutation] });

    await pressControl('Sign out');
    expect(screen.getByText("1 change hasn't synced")).toBeOnTheScreen();
    await pressControl('Sign out anyway');

    expect(app.getPathname()).toBe('/sign-in');
    expect(await app.readOutbox()).toHaveLength(1);
  });

  test('signing out also warns about a photo that has not been uploaded', async () => {
    const app = await renderApp();
    await new LocalValues(app.services.storage, MEMBER_ID).updateValue(PHOTO_ENTRIES, () => [
      { id: createId(), itemId: createId(), status: 'queued' as const },
    ]);
    await app.restartApp('/settings');

    await pressControl('Sign out');

    expect(screen.getByText("1 change hasn't synced")).toBeOnTheScreen();
  });

  test('leaving needs a connection', async () => {
    await renderApp({ path: '/settings', role: 'sales' });

    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Leave the business/ })).toBeNull();
  });

  test('the last owner cannot leave', async () => {
    const app = await renderApp({ path: '/settings', routes: {} });

    await pressControl('Leave the business');
    await pressControl('Leave');

    expect(screen.getByText(/Make someone else owner first/)).toBeOnTheScreen();
    expect(await app.readOutbox()).toEqual([]);
  });
});

describe('business settings', () => {
  test('the profile sends only changed fields, and a cleared one as null', async () => {
    const businesses = [createTestBusiness({ phone: '123', address: '1 Test street' })];
    const app = await renderApp({ path: '/settings/profile', rows: { businesses } });

    await fillField('Phone', '');
    await fillField('Tax ID', 'TAX-1');
    await pressControl('Save');

    expect(await app.readOutbox()).toEqual([
      { type: 'update_business', payload: { phone: null, taxId: 'TAX-1' } },
    ]);
  });

  test('pricing sends the changed tax base, rounding step and making mode', async () => {
    const businesses = [createTestBusiness({ taxRatePct: '3.000' })];
    const app = await renderApp({ path: '/settings/pricing', rows: { businesses } });

    await pressControl('Before old gold', 'radio');
    await pressControl('₹1', 'radio');
    await pressControl('Flat', 'radio');
    await pressControl('Save');

    expect(await app.readOutbox()).toEqual([
      {
        type: 'update_business',
        payload: { taxBase: 'before_exchange', roundingStep: '1', makingMode: 'flat' },
      },
    ]);
  });

  test('a currency without decimals offers no fractional rounding step', async () => {
    const businesses = [createTestBusiness({ currency: 'JPY', currencyScale: 0 })];

    await renderApp({ path: '/settings/pricing', rows: { businesses } });

    expect(screen.getByRole('radio', { name: /¥10$/ })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /0\.05/ })).toBeNull();
  });

  test('the currency is fixed after the first sale', async () => {
    await renderApp({ path: '/settings', rows: { sales: [createTestSale()] } });

    expect(screen.getByText("INR · can't change now")).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Currency/ })).toBeNull();
  });

  test('a reorder level of 0 is saved for the chosen branch', async () => {
    const items = [createTestItem({ branchId: SECOND_BRANCH_ID })];
    const app = await renderApp({
      path: '/settings/reorder-levels',
      rows: { items, branches: TWO_BRANCHES },
    });

    await pressControl('Second branch', 'radio');
    await pressControl(/^Rings/);
    await fillField('Reorder level', '0');
    await pressControl('Save');

    expect(await app.readOutbox()).toEqual([
      {
        type: 'set_reorder_level',
        payload: { branchId: SECOND_BRANCH_ID, category: 'Rings', level: 0 },
      },
    ]);
    expect(screen.queryByText('Low')).toBeNull();
  });
});

describe('branches', () => {
  const path = '/settings/branches';

  test('a new branch shows at once, marked as waiting', async () => {
    await renderApp({ path });

    await pressControl('Add branch');
    await fillField('Branch name', 'Workshop');
    await pressControl('Save');

    expect(screen.getByText('Workshop')).toBeOnTheScreen();
    expect(screen.getByLabelText('Waiting to sync')).toBeOnTheScreen();
  });

  test("renaming to another branch's name is refused on the field", async () => {
    const app = await renderApp({ path, rows: { branches: TWO_BRANCHES } });

    await pressControl(/^Second branch/);
    await pressControl('Rename');
    await fillField('Branch name', 'main branch');
    await pressControl('Save');

    expect(screen.getByText('There is already a branch called main branch.')).toBeOnTheScreen();
    expect(await app.readOutbox()).toEqual([]);
  });

  test('a branch that holds stock is not deactivated', async () => {
    const app = await renderApp({
      path,
      rows: { branches: TWO_BRANCHES, items: [createTestItem()] },
    });

    await pressControl(/^Main branch/);
    await pressControl(/^Deactivate/);
    await pressControl('Deactivate');

    expect(screen.getByText(/Main branch still holds stock/)).toBeOnTheScreen();
    expect(await app.readOutbox()).toEqual([]);
  });

  test('deactivating the current branch makes another one current', async () => {
    const app = await renderApp({ path, rows: { branches: TWO_BRANCHES } });

    await pressControl(/^Main branch/);
    await pressControl(/^Deactivate/);
    await pressControl('Deactivate');

    expect(await app.readOutbox()).toEqual([
      { type: 'update_branch', payload: { id: BRANCH_ID, active: false } },
    ]);
    expect(screen.getByRole('button', { name: 'Second branch' })).toHaveTextContent(/Current$/);
  });

  test('a deactivated branch can be reactivated', async () => {
    const inactiveBranch = createTestBranch({
      id: SECOND_BRANCH_ID,
      name: 'Workshop',
      code: 'BR2',
      active: false,
    });
    const app = await renderApp({ path, rows: { branches: [createTestBranch(), inactiveBranch] } });

    await pressControl(/^Workshop/);
    await pressControl('Reactivate');

    expect(await app.readOutbox()).toEqual([
      { type: 'update_branch', payload: { id: SECOND_BRANCH_ID, active: true } },
    ]);
  });
});
