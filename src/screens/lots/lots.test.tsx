import { screen } from '@testing-library/react-native';

import { deriveLotId } from '@/domain/lots';
import type { LotMovement, RawLot } from '@/domain/types';
import {
  createTestLot,
  createTestMovement,
  NOW,
  SECOND_BRANCH_ID,
  TWO_BRANCHES,
} from '@/testing/builders';
import { fillField, pressControl, renderApp, type RenderOptions } from '@/testing/renderApp';
import { GERMAN_LOCALE } from '@/testing/testServices';

const BULLION = createTestLot({ id: deriveLotId(createTestLot()) });
const BOXES = createTestLot({
  kind: 'general',
  metal: null,
  purity: null,
  description: 'Ring boxes',
  unit: 'pc',
  weightOnHand: '40.000',
  costPerUnit: '25',
});

function createLotMovement(overrides: Partial<LotMovement> = {}): LotMovement {
  return {
    ...createTestMovement(),
    version: 1,
    lotId: BULLION.id,
    qty: '100.000',
    balance: '100.000',
    unitCost: '6400',
    closedAt: NOW,
    ...overrides,
  };
}

function renderLot(lot: RawLot, { rows, ...options }: RenderOptions = {}) {
  return renderApp({
    path: `/lots/${lot.id}`,
    rows: { branches: TWO_BRANCHES, rawLots: [lot], ...rows },
    ...options,
  });
}

async function openMenuAction(name: RegExp) {
  await pressControl('More actions');
  await pressControl(name);
}

describe('the raw stock list', () => {
  const rows = {
    branches: TWO_BRANCHES,
    rawLots: [
      BULLION,
      BOXES,
      createTestLot({
        description: 'Old gold',
        purity: 916,
        weightOnHand: '12.500',
        costPerUnit: '6000',
      }),
      createTestLot({ metal: 'silver', weightOnHand: '900.000', costPerUnit: '80' }),
      createTestLot({ branchId: SECOND_BRANCH_ID, weightOnHand: '7.000' }),
    ],
  };

  test("totals the current branch's lots per metal, and their cost", async () => {
    await renderApp({ path: '/lots', rows });

    expect(screen.getByText('112.500 g')).toBeOnTheScreen();
    expect(screen.getByText('₹7,88,000')).toBeOnTheScreen();
  });

  test('filters by kind', async () => {
    await renderApp({ path: '/lots', rows });

    await pressControl('General', 'radio');

    expect(screen.getByText('Ring boxes')).toBeOnTheScreen();
    expect(screen.queryByText('Old gold')).toBeNull();
  });

  test('shows sales staff no costs and no actions', async () => {
    const app = await renderApp({ path: '/lots', rows, role: 'sales' });
    expect(screen.queryByText(/₹/)).toBeNull();
    expect(screen.queryByRole('button', { name: 'Receive stock' })).toBeNull();

    await pressControl(/Ring boxes/);

    expect(app.getPathname()).toBe(`/lots/${BOXES.id}`);
    expect(screen.queryByText(/₹/)).toBeNull();
    expect(screen.queryByRole('button', { name: /Issue|Receive|More actions/ })).toBeNull();
  });
});

describe('receiving', () => {
  test('a new stone lot has no metal, and opens after saving', async () => {
    const app = await renderApp({ path: '/lots/receive' });

    await pressControl('Stones', 'radio');
    await fillField('Description', 'Rubies');
    await fillField('Quantity', '12.5');
    await fillField('Cost per ct', '900');
    await pressControl('Receive');

    expect(await app.readOutbox()).toMatchObject([
      {
        type: 'receive_lot',
        payload: { kind: 'stone', metal: null, purity: null, description: 'Rubies' },
      },
    ]);
    expect(screen.getByText('+12.500 ct')).toBeOnTheScreen();
  });

  test('a suggested lot is added to, at the weighted average cost', async () => {
    await renderApp({ path: '/lots/receive', rows: { rawLots: [BULLION] } });

    await pressControl('Bullion · 24K', 'radio');
    expect(screen.getByText('Adds to the 100.000 g on hand.')).toBeOnTheScreen();
    await fillField('Quantity', '100');
    await fillField('Cost per g', '6600');
    await pressControl('Receive');

    expect(screen.getByText('₹6,500.00')).toBeOnTheScreen();
  });

  test('a fraction of a general lot is refused', async () => {
    const app = await renderApp({
      path: `/lots/receive?lotId=${BOXES.id}`,
      rows: { rawLots: [BOXES] },
    });

    await fillField('Quantity', '1.5');
    await fillField('Cost per pc', '25');
    await pressControl('Receive');

    expect(screen.getByText('Ring boxes is counted in whole pieces.')).toBeOnTheScreen();
    expect(await app.readOutbox()).toEqual([]);
  });
});

describe('a lot', () => {
  test('an issue typed with a decimal comma shows in the ledger with its recipient', async () => {
    await renderLot(BULLION, { locale: GERMAN_LOCALE });

    await pressControl('Issue');
    await fillField('Quantity', '10,500');
    await fillField('Issued to', 'Test workshop');
    await pressControl('Issue');

    expect(screen.getByRole('button', { name: /Test workshop/ })).toHaveTextContent(
      /−10,500 g89,500 g/,
    );
  });

  test('an issue above the balance is refused', async () => {
    const app = await renderLot(BULLION);

    await pressControl('Issue');
    await fillField('Quantity', '100.001');
    await fillField('Issued to', 'Test workshop');
    await pressControl('Issue');

    expect(screen.getByText('Only 100 g of Bullion is on hand.')).toBeOnTheScreen();
    expect(await app.readOutbox()).toEqual([]);
  });

  test('a move goes to the only other branch', async () => {
    const app = await renderLot(BULLION);

    await openMenuAction(/Move to another branch/);
    await fillField('Quantity', '30');
    await pressControl('Move');

    expect(await app.readOutbox()).toMatchObject([
      { type: 'transfer_lot', payload: { toBranchId: SECOND_BRANCH_ID, qty: '30' } },
    ]);
    expect(screen.getByText('Moved to Second branch')).toBeOnTheScreen();
  });

  test.each([
    ['99.75', '-0.250'],
    ['101', '1.000'],
    ['0', '-100.000'],
  ])('a counted quantity of %s is submitted as the difference %s', async (counted, qty) => {
    const app = await renderLot(BULLION);

    await openMenuAction(/Correct quantity/);
    await fillField('Counted quantity', counted);
    await fillField('Reason', 'Weighed again');
    await pressControl('Save correction');

    expect(await app.readOutbox()).toEqual([
      { type: 'correct_lot', payload: { lotId: BULLION.id, qty, note: 'Weighed again' } },
    ]);
  });

  test('stock staff cannot correct', async () => {
    await renderLot(BULLION, { role: 'stock' });

    await pressControl('More actions');

    expect(screen.getByText('Move to another branch')).toBeOnTheScreen();
    expect(screen.queryByText('Correct quantity')).toBeNull();
  });

  test('an emptied reorder level is removed', async () => {
    const app = await renderLot({ ...BOXES, reorderLevel: '50.000' });

    await openMenuAction(/Reorder level/);
    expect(screen.getByLabelText('Warn at')).toHaveDisplayValue('50');
    await fillField('Warn at', '');
    await pressControl('Save');

    expect(await app.readOutbox()).toMatchObject([{ payload: { reorderLevel: null } }]);
    expect(screen.queryByText('Low')).toBeNull();
  });

  test('an entry says who, when, where and on which document', async () => {
    const movement = createLotMovement({
      reason: 'purchase',
      refId: BULLION.id,
      refNumber: 'PO-000014',
      lat: -33.86882,
      lng: 151.2093,
    });
    await renderLot(BULLION, { rows: { lotMovements: [movement] } });

    await pressControl(/Purchased/);

    for (const text of [
      'Test member',
      '4 Jan 2027, 11:30',
      '33.8688° S, 151.2093° E',
      'PO-000014',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('older entries are read from the server', async () => {
    const olderPage = { rows: [createLotMovement({ note: 'From the old safe' })], nextAfter: null };
    await renderLot(BULLION, { routes: { 'GET /history/lot-movements': () => olderPage } });

    await pressControl('Show older entries');

    expect(await screen.findByText(/From the old safe/)).toBeOnTheScreen();
  });
});
