import { screen } from '@testing-library/react-native';

import { createTestRate } from '@/testing/builders';
import {
  fillField,
  pressControl,
  renderApp,
  type RenderOptions,
  selectOption,
} from '@/testing/renderApp';
import { GERMAN_LOCALE } from '@/testing/testServices';

const YESTERDAY = { date: '2027-01-10', effectiveAt: '2027-01-10T04:00:00.000Z' };
const YESTERDAY_RATES = [
  createTestRate(YESTERDAY),
  createTestRate({ ...YESTERDAY, purity: 999, ratePerGram: '6550' }),
  createTestRate({ ...YESTERDAY, metal: 'silver', purity: 925, ratePerGram: '78.5' }),
];

function renderRates(metalRates = YESTERDAY_RATES, options: RenderOptions = {}) {
  return renderApp({ path: '/rates', rows: { metalRates }, ...options });
}

function createExpectedOutbox(...rates: [purity: number, ratePerGram: string][]) {
  return [
    {
      type: 'create_metal_rates',
      payload: { rates: rates.map(([purity, ratePerGram]) => ({ purity, ratePerGram })) },
    },
  ];
}

test("the previous rates are prefilled, and one tap makes them today's", async () => {
  const app = await renderRates(YESTERDAY_RATES, { locale: GERMAN_LOCALE });
  expect(screen.getByLabelText('925 silver')).toHaveDisplayValue('78,5');

  await pressControl("Save today's rates");

  expect(await app.readOutbox()).toMatchObject(
    createExpectedOutbox([999, '6550'], [916, '6000'], [925, '78.5']),
  );
  expect(screen.getByText('Set 14:30')).toBeOnTheScreen();
});

test('a typed gold rate suggests the other gold purities and leaves silver alone', async () => {
  await renderRates();

  await fillField('22K gold', '6100');

  expect(screen.getByLabelText('24K gold')).toHaveDisplayValue('6653');
  expect(screen.getByText('Based on 22K')).toBeOnTheScreen();
  expect(screen.getByLabelText('925 silver')).toHaveDisplayValue('78.5');
});

test('a suggestion never replaces a typed rate', async () => {
  await renderRates();

  await fillField('22K gold', '6100');
  await fillField('24K gold', '6700');

  expect(screen.getByLabelText('22K gold')).toHaveDisplayValue('6100');
  expect(screen.queryByText(/Based on/)).toBeNull();
});

test('retyping the previous rate withdraws the suggestions', async () => {
  await renderRates();

  await fillField('22K gold', '600');
  await fillField('22K gold', '6000');

  expect(screen.getByLabelText('24K gold')).toHaveDisplayValue('6550');
});

test('a change above 20% is not saved when the owner chooses to check again', async () => {
  const app = await renderRates();
  await fillField('925 silver', '785');

  await pressControl("Save today's rates");
  expect(screen.getByText(/925 silver: ₹78.50 to ₹785/)).toBeOnTheScreen();
  await pressControl('Check again');

  expect(await app.readOutbox()).toEqual([]);
  expect(screen.getByLabelText('925 silver')).toHaveDisplayValue('785');
});

test('a change above 20% is saved once confirmed', async () => {
  const app = await renderRates();
  await fillField('925 silver', '785');

  await pressControl("Save today's rates");
  await pressControl('Save these rates');

  expect(await app.readOutbox()).toMatchObject(
    createExpectedOutbox([999, '6550'], [916, '6000'], [925, '785']),
  );
});

test('during the day only the changed rate is sent', async () => {
  const app = await renderRates([
    createTestRate(),
    createTestRate({ metal: 'silver', purity: 925, ratePerGram: '78' }),
  ]);

  await fillField('925 silver', '80');
  await pressControl("Save today's rates");

  expect(await app.readOutbox()).toMatchObject(createExpectedOutbox([925, '80']));
});

test.each([
  ['', "Today's rate can't be removed"],
  ['0', 'Enter more than 0'],
  ['6k', 'Enter a number like 1250.5'],
])('"%s" in place of a rate in force is refused on its field', async (text, expectedMessage) => {
  const app = await renderRates([createTestRate()]);

  await fillField('22K gold', text);
  await pressControl("Save today's rates");

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await app.readOutbox()).toEqual([]);
});

test('an empty form is refused', async () => {
  await renderRates([]);

  await pressControl("Save today's rates");

  expect(screen.getByText('Enter at least one rate.')).toBeOnTheScreen();
});

test('any fineness can be added and rated', async () => {
  const app = await renderRates([]);

  await pressControl('Add a purity');
  await selectOption('Metal', 'silver');
  await fillField('Fineness', '835');
  await pressControl('Add purity');
  await fillField('835 silver', '70');
  await pressControl("Save today's rates");

  expect(await app.readOutbox()).toMatchObject(createExpectedOutbox([835, '70']));
});

test.each([
  ['22', 'Enter parts per 1000, like 916'],
  ['916', '22K gold is already listed'],
])('a fineness of %s is refused', async (text, expectedMessage) => {
  await renderRates();

  await pressControl('Add a purity');
  await fillField('Fineness', text);
  await pressControl('Add purity');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('past rates list a replaced rate, and load older ones on request', async () => {
  const laterRate = createTestRate({
    ratePerGram: '6100',
    effectiveAt: '2027-01-11T08:00:00.000Z',
  });
  const oldRate = createTestRate({
    ratePerGram: '5400',
    date: '2026-06-01',
    effectiveAt: '2026-06-01T04:00:00.000Z',
  });
  await renderRates([createTestRate(), laterRate], {
    path: '/rates/past',
    routes: { 'GET /history/rates': () => ({ rows: [oldRate], nextAfter: null }) },
  });

  await pressControl('Show older rates');

  expect(screen.getAllByText(/^₹/).map((text) => text.props.children)).toEqual([
    '₹6,100',
    '₹6,000',
    '₹5,400',
  ]);
  expect(screen.getByText('Mon 1 Jun 2026')).toBeOnTheScreen();
});
