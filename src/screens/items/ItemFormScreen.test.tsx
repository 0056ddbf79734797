import { screen } from '@testing-library/react-native';

import { BRANCH_ID, createTestItem, SECOND_BRANCH_ID, TWO_BRANCHES } from '@/testing/builders';
import { fillField, pressControl, renderApp, selectOption } from '@/testing/renderApp';
import { GERMAN_LOCALE } from '@/testing/testServices';

const path = '/items/new';

async function fillRing({ grossWt = '10.000', stoneWt = '0.500' } = {}) {
  await fillField('Name', 'Lotus ring');
  await selectOption('Category', 'Rings');
  await fillField('Gross weight', grossWt);
  await fillField('Stone weight', stoneWt);
  await fillField('Making charge', '500');
}

describe('adding', () => {
  test('shows the net weight and price while typing', async () => {
    await renderApp({ path });

    await fillRing();

    expect(screen.getByText('9.500 g')).toBeOnTheScreen();
    expect(screen.getByText('₹61,750.00')).toBeOnTheScreen();
  });

  test.each([
    ['', "Type the weight to see today's price."],
    ['x', 'Check the weights and amounts to see the price.'],
  ])('with a gross weight of "%s", says why there is no price', async (grossWt, expectedText) => {
    await renderApp({ path });

    await fillField('Gross weight', grossWt);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('saves with a generated SKU and returns to the list', async () => {
    const app = await renderApp({ path });
    await fillRing();

    await pressControl('Save piece');

    expect(await app.readOutbox()).toMatchObject([
      {
        type: 'create_item',
        payload: {
          sku: expect.stringMatching(/^RG-[0-9A-Z]{8}$/),
          grossWt: '10',
          stoneWt: '0.5',
          purity: 916,
          branchId: BRANCH_ID,
          acquiredOn: '2027-01-11',
          cost: null,
        },
      },
    ]);
    expect(app.getPathname()).toBe('/inventory');
    expect(screen.getByText('Lotus ring')).toBeOnTheScreen();
  });

  test('saves the chosen branch and cost', async () => {
    const app = await renderApp({ path, rows: { branches: TWO_BRANCHES } });
    await fillRing();
    await selectOption('Branch', SECOND_BRANCH_ID);
    await fillField('Cost', '52,000');

    await pressControl('Save piece');

    expect(await app.readOutbox()).toMatchObject([
      { payload: { branchId: SECOND_BRANCH_ID, cost: '52000' } },
    ]);
  });

  test('without a rate, names the missing rate and still saves', async () => {
    const app = await renderApp({ path, rows: { metalRates: [] } });
    await fillRing();
    expect(screen.getByText("Set today's rate for 22K gold")).toBeOnTheScreen();

    await pressControl('Save piece');

    expect(await app.readOutbox()).toHaveLength(1);
  });

  test('refuses a stone weight above the gross weight, beside the other errors', async () => {
    const app = await renderApp({ path });
    await fillField('Gross weight', '10');
    await fillField('Stone weight', '12');
    await fillField('Making charge', 'x');

    await pressControl('Save piece');

    expect(screen.getByText("Stone weight can't be more than gross weight")).toBeOnTheScreen();
    expect(screen.getByText('Give the piece a name')).toBeOnTheScreen();
    expect(await app.readOutbox()).toEqual([]);
  });

  test('reads a decimal comma on a German phone', async () => {
    const app = await renderApp({ path, locale: GERMAN_LOCALE });
    await fillRing({ grossWt: '10,500', stoneWt: '' });

    await pressControl('Save piece');

    expect(await app.readOutbox()).toMatchObject([{ payload: { grossWt: '10.5', stoneWt: '0' } }]);
  });

  test('suggests the stone weight from the carats, and adds the stone value', async () => {
    await renderApp({ path });
    await fillRing({ stoneWt: '' });
    await pressControl('Add stone');
    await fillField('Total carats', '2.5');
    await fillField('Total value', '1000');

    await pressControl(/These stones weigh 0.500/);

    expect(screen.getByLabelText('Stone weight')).toHaveDisplayValue('0.500');
    expect(screen.getByText('₹62,750.00')).toBeOnTheScreen();
  });

  test.each([
    ['Nose pins', 'Nose pins'],
    ['bangles', 'Bangles'],
  ])('saves the typed category %s as %s', async (typedCategory, expectedCategory) => {
    const app = await renderApp({ path });
    await fillRing();
    await selectOption('Category', ' ');
    await fillField('New category', typedCategory);

    await pressControl('Save piece');

    expect(await app.readOutbox()).toMatchObject([{ payload: { category: expectedCategory } }]);
  });

  test("refuses another item's barcode, scanned in its 13-digit form", async () => {
    const items = [createTestItem({ name: 'Rope bangle', barcode: '050000463916' })];
    const app = await renderApp({ path, rows: { items } });
    await fillRing();
    await pressControl('Scan the tag');
    await app.scanCode('0050000463916');

    await pressControl('Save piece');

    expect(screen.getByText(/0050000463916 already belongs to Rope bangle/)).toBeOnTheScreen();
    expect(await app.readOutbox()).toEqual([]);
  });

  test('is closed to sales staff', async () => {
    await renderApp({ path, role: 'sales' });

    expect(screen.getByText("Your role can't open this")).toBeOnTheScreen();
  });
});

describe('editing', () => {
  const item = createTestItem({
    cost: '50000.00',
    stones: [{ type: 'Ruby', carat: '2.500', count: 3, value: '1000.00' }],
  });
  const editOptions = { path: `/items/${item.id}/edit`, rows: { items: [item] } };

  test.each([undefined, GERMAN_LOCALE])('sends only the changed field', async (locale) => {
    const app = await renderApp({ ...editOptions, locale });
    await fillField('Name', 'Lily ring');

    await pressControl('Save piece');

    expect(await app.readOutbox()).toEqual([
      { type: 'update_item', payload: { id: item.id, name: 'Lily ring' } },
    ]);
  });

  test('sends nothing when nothing changed', async () => {
    const app = await renderApp(editOptions);

    await pressControl('Save piece');

    expect(await app.readOutbox()).toEqual([]);
    expect(app.getPathname()).toBe('/inventory');
  });

  test.each(['/inventory', '/insights/ageing'])('returns to the list at %s', async (listPath) => {
    const items = [{ ...item, name: 'Test ring', acquiredOn: '2026-01-01' }];
    const app = await renderApp({ path: listPath, rows: { items } });
    await pressControl(/Test ring/);
    await pressControl('Edit');
    await fillField('Name', 'Lily ring');

    await pressControl('Save piece');

    expect(app.getPathname()).toBe(listPath);
    expect(screen.getByText('Lily ring')).toBeOnTheScreen();
  });

  test('is refused for a sold item', async () => {
    const soldItem = { ...item, status: 'sold', holderNumber: 'BR1-000007' } as const;

    await renderApp({ ...editOptions, rows: { items: [soldItem] } });

    expect(screen.getByText(/was sold on invoice BR1-000007/)).toBeOnTheScreen();
  });
});

describe('photos', () => {
  test('with the camera denied, a prompt to open Settings replaces the buttons', async () => {
    const app = await renderApp({ path, camera: 'denied' });

    await pressControl(/Camera is off/);

    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
    expect(app.services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('the sixth photo hides the buttons', async () => {
    const app = await renderApp({ path });
    await pressControl('Take photo');
    app.services.photoFiles.pickPhotos.mockResolvedValueOnce(Array(5).fill('file:/picked.jpg'));

    await pressControl('From library');

    expect(app.services.photoFiles.pickPhotos).toHaveBeenLastCalledWith('library', 5);
    expect(screen.getByText('6 of 6')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
  });

  test('discarding the form deletes its photo', async () => {
    const app = await renderApp({ path });
    await pressControl('Take photo');

    await pressControl('Back');
    await pressControl('Discard');

    expect(app.services.photoFiles.deletePhoto).toHaveBeenCalledTimes(1);
  });

  test('a photo saved offline is still queued after a restart', async () => {
    const app = await renderApp({ path });
    await fillRing();
    await pressControl('Take photo');
    await pressControl('Save piece');

    await app.restartApp('/inventory');

    expect(screen.getByText("1 photo will upload once you're online.")).toBeOnTheScreen();
    expect(app.services.photoFiles.deletePhoto).not.toHaveBeenCalled();
  });
});
