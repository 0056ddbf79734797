import { deriveSku } from './sku';

const ID_PREFIX = '2c000000-0000-4000-8000-00';

test.each([
  ['Rings', '0000000000', 'RG-00000000'],
  ['Earrings', 'ffffffffff', 'ER-ZZZZZZZZ'],
  ['Nose pins', '0000000032', 'NO-0000001J'],
  ['अंगूठी', '0000000001', 'PC-00000001'],
])('category %s with id suffix %s gives %s', (category, idSuffix, expectedSku) => {
  expect(deriveSku(category, ID_PREFIX + idSuffix)).toBe(expectedSku);
});

test('each of the 40 random bits changes the SKU', () => {
  const idSuffixes = Array.from({ length: 40 }, (_, bit) =>
    (2 ** bit).toString(16).padStart(10, '0'),
  );

  const skus = idSuffixes.map((idSuffix) => deriveSku('Rings', ID_PREFIX + idSuffix));

  expect(new Set(skus).size).toBe(40);
});
