import { fireEvent, screen } from '@testing-library/react-native';

import { createId } from '@/domain/ids';
import type { CountSession } from '@/domain/types';
import { LocalValues } from '@/offline/localValues';
import { BRANCH_ID, createTestItem, createTestMovement, MEMBER_ID, NOW } from '@/testing/builders';
import {
  fillField,
  flushUpdates,
  pressControl,
  renderApp,
  type RenderOptions,
} from '@/testing/renderApp';

import { OPEN_COUNT } from './openCount';

const RING = createTestItem({ barcode: '1001' });
const BANGLE = createTestItem({
  sku: 'BG-1',
  name: 'Rope bangle',
  category: 'Bangles',
  grossWt: '18.250',
});

function createCountSession(overrides: Partial<CountSession> = {}): CountSession {
  return {
    id: createId(),
    version: 1,
    branchId: BRANCH_ID,
    category: null,
    scannedIds: [],
    missingIds: [RING.id, BANGLE.id],
    extraIds: [],
    extras: [],
    status: 'done',
    expectedCount: 2,
    expectedWt: '28.250',
    missingWt: '28.250',
    memberId: MEMBER_ID,
    memberName: 'Test member',
    startedAt: '2027-01-10T04:00:00.000Z',
    closedAt: '2027-01-10T05:00:00.000Z',
    lat: null,
    lng: null,
    ...overrides,
  };
}

async function startCount(options: RenderOptions = {}) {
  const app = await renderApp({ path: '/counts', rows: { items: [RING, BANGLE] }, ...options });
  await pressControl('Start a count');
  await pressControl('Start scanning');
  return app;
}

async function typeCode(code: string) {
  await fillField('Name, SKU or barcode', code);
  fireEvent(screen.getByLabelText('Name, SKU or barcode'), 'submitEditing');
  await flushUpdates();
}

async function finishCount() {
  await pressControl('Finish');
  await pressControl('Finish count');
}

describe('counting', () => {
  test('an item scanned by barcode and by SKU counts once', async () => {
    const app = await startCount();

    await app.scanCode('1001');
    expect(screen.getByText('Counted.')).toBeOnTheScreen();
    await app.scanCode('RG-00412');

    expect(screen.getByText('Already counted.')).toBeOnTheScreen();
    expect(screen.getByText('1 of 2 pieces')).toBeOnTheScreen();
    expect(screen.getByText('10.000 of 28.250 g')).toBeOnTheScreen();
  });

  test('codes are typed when the camera is denied', async () => {
    await startCount({ camera: 'denied' });

    await typeCode('1001');
    await pressControl('To find · 1', 'radio');

    expect(screen.getByText('Camera is off.')).toBeOnTheScreen();
    expect(screen.getByText('Rope bangle')).toBeOnTheScreen();
    expect(screen.queryByText('Lotus ring')).toBeNull();
  });

  test('Enter on part of a name offers its matches and records no unknown code', async () => {
    await startCount();

    await typeCode('rope');
    await pressControl(/Rope bangle/);

    expect(screen.getByText('18.250 of 28.250 g')).toBeOnTheScreen();
    expect(screen.getByText('Unexpected · 0')).toBeOnTheScreen();
  });

  test('a scan is undone', async () => {
    const app = await startCount();
    await app.scanCode('1001');

    await pressControl('Undo scan of RG-00412');

    expect(screen.getByText('0 of 2 pieces')).toBeOnTheScreen();
  });

  test('a category count treats another category as unexpected', async () => {
    const app = await renderApp({ path: '/counts/current', rows: { items: [RING, BANGLE] } });
    await pressControl('Rings', 'radio');
    await pressControl('Start scanning');

    await app.scanCode('BG-1');
    await pressControl('Unexpected · 1', 'radio');

    expect(screen.getByText(/In another category/)).toBeOnTheScreen();
    expect(screen.getByText('0 of 1 piece')).toBeOnTheScreen();
  });

  test('a count resumes after a restart and submits every scan', async () => {
    const app = await startCount();
    await app.scanCode('1001');

    await app.restartApp('/counts');
    await pressControl('Resume count');
    await app.scanCode('999');
    await finishCount();

    expect(await app.readOutbox()).toMatchObject([
      {
        type: 'finish_count',
        payload: {
          branchId: BRANCH_ID,
          category: null,
          scannedIds: [RING.id],
          unknownCodes: ['999'],
        },
      },
    ]);
    expect(screen.getByRole('radio', { name: 'Missing · 1' })).toBeChecked();
  });

  test('the limit on unknown codes is stated before it is reached', async () => {
    const app = await startCount();
    const localValues = new LocalValues(app.services.storage, MEMBER_ID);
    const unknownCodes = Array.from({ length: 450 }, (_, index) => `code-${index}`);
    await localValues.loadValues();
    await localValues.updateValue(OPEN_COUNT, (count) => count && { ...count, unknownCodes });

    await app.restartApp('/counts/current');

    expect(
      screen.getByText(/holds 500 unknown codes. There is room for 50 more/),
    ).toBeOnTheScreen();
  });

  test('a finished count is listed, and is no longer in progress', async () => {
    await startCount();
    await finishCount();

    await pressControl('Back');

    expect(screen.getByText('2 missing')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start a count' })).toBeOnTheScreen();
  });

  test('a discarded count saves nothing', async () => {
    const app = await startCount();
    await app.scanCode('1001');

    await pressControl('Discard count');
    await pressControl('Discard');

    expect(screen.getByRole('button', { name: 'Start a count' })).toBeOnTheScreen();
    expect(await app.readOutbox()).toEqual([]);
  });

  test.each([
    ['granted', 'Location: 12.5000° N, 77.5000° E'],
    ['denied', 'Location: not recorded'],
  ] as const)('with location %s the result says "%s"', async (location, expectedText) => {
    await startCount({ location });

    await finishCount();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('starting asks for the location permission', async () => {
    const app = await startCount({ location: 'undetermined' });

    expect(await app.services.location.getPermission()).toBe('granted');
  });
});

describe('a result', () => {
  const count = createCountSession();

  function renderResult({ rows, ...options }: RenderOptions = {}) {
    return renderApp({
      path: `/counts/${count.id}`,
      rows: { items: [RING, BANGLE], countSessions: [count], ...rows },
      ...options,
    });
  }

  async function markOneItemMissing() {
    await pressControl('Mark 1 piece missing');
    await pressControl('Mark missing');
  }

  test('the owner marks only the ticked items missing', async () => {
    const app = await renderResult();

    await pressControl('Mark BG-1 missing', 'checkbox');
    await markOneItemMissing();

    expect(await app.readOutbox()).toEqual([
      {
        type: 'mark_items_missing',
        payload: { itemIds: [RING.id], note: 'Not found in the count of 10 Jan 2027' },
      },
    ]);
  });

  test.each([
    ['is reserved', { items: [RING, { ...BANGLE, status: 'reserved' as const }] }],
    [
      'has moved since',
      { items: [RING, { ...BANGLE, movements: [createTestMovement({ at: NOW })] }] },
    ],
    ['was deleted', { items: [RING] }],
    [
      'was found by a later count',
      { countSessions: [count, createCountSession({ closedAt: NOW, scannedIds: [BANGLE.id] })] },
    ],
  ])('an item that %s is not marked missing', async (_, rows) => {
    const app = await renderResult({ rows });

    await markOneItemMissing();

    expect(await app.readOutbox()).toMatchObject([{ payload: { itemIds: [RING.id] } }]);
  });

  test('stock staff read the missing list but cannot mark it', async () => {
    await renderResult({ role: 'stock' });

    expect(screen.getByText('Rope bangle')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Mark/ })).toBeNull();
  });
});
