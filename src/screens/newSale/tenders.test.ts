import { allocateTenders, listCashSuggestions, type Tender } from './tenders';

function allocateAsText(total: string, tenders: Tender[]) {
  const { payments, change, balance } = allocateTenders(total, tenders);
  return { payments, change: change.toFixed(), balance: balance.toFixed() };
}

test('cash above the total is change, and only the total is recorded', () => {
  expect(allocateAsText('63602.50', [{ method: 'cash', amount: '64000' }])).toEqual({
    payments: [{ method: 'cash', amount: '63602.5' }],
    change: '397.5',
    balance: '0',
  });
});

test('change comes out of the cash even when the card is listed after it', () => {
  const tenders: Tender[] = [
    { method: 'cash', amount: '500' },
    { method: 'card', amount: '700' },
  ];

  expect(allocateAsText('1000', tenders)).toEqual({
    payments: [
      { method: 'cash', amount: '300' },
      { method: 'card', amount: '700' },
    ],
    change: '200',
    balance: '0',
  });
});

test('a tender of 0 records no payment and leaves the balance', () => {
  expect(allocateAsText('1000', [{ method: 'card', amount: '0' }])).toEqual({
    payments: [],
    change: '0',
    balance: '1000',
  });
});

test('a card amount above the total is refused', () => {
  expect(() => allocateTenders('1000', [{ method: 'card', amount: '1000.01' }])).toThrow(
    'Only cash can give change.',
  );
});

test.each([
  ['63602.50', ['63610', '63700', '64000']],
  ['63700.00', ['64000', '65000']],
  ['65000.00', []],
])('the cash suggestions for %s are the round amounts above it', (total, expectedAmounts) => {
  expect(listCashSuggestions(total)).toEqual(expectedAmounts);
});
