import { listCurrencyOptions } from './currencies';

test.each([
  ['TZS', 'TZS · Tanzanian Shilling'],
  ['CZK', 'CZK · Czech Koruna'],
])('%s is offered whatever the device currency', (value, label) => {
  expect(listCurrencyOptions('INR')).toContainEqual({ value, label });
});

test('a device currency with no known name is offered by its code', () => {
  expect(listCurrencyOptions('XAU')).toContainEqual({ value: 'XAU', label: 'XAU' });
});
