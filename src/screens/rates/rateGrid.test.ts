import { calculateColumnCount } from './rateGrid';

const CELLS = [
  { label: '24K', figure: '₹6,550' },
  { label: '22K', figure: '₹6,000' },
  { label: '18K', figure: '₹4,915' },
  { label: '925 silver', figure: '₹78' },
  { label: '950 platinum', figure: '₹3,150' },
];

test.each([
  [4, 296, 4],
  [4, 220, 2],
  [5, 326, 5],
  [5, 296, 3],
  [5, 60, 1],
])('%i rates in %i points take %i columns', (rateCount, width, expectedCount) => {
  expect(calculateColumnCount(CELLS.slice(0, rateCount), width)).toBe(expectedCount);
});
