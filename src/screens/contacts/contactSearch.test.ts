import { createTestCustomer, createTestReplica } from '@/testing/builders';

import { createContactSearch } from './contactSearch';

const { customers } = createTestReplica({
  customers: [
    createTestCustomer({ name: 'test customer Zeta', phone: '98450 12345' }),
    createTestCustomer({ name: 'Test customer Élan', phone: '+44 20 7946 0958' }),
    createTestCustomer({ name: 'Test customer Alpha' }),
  ],
});

function searchNames(query: string, table = customers) {
  return createContactSearch()(table, query).map((contact) => contact.name);
}

test('an empty query lists everyone alphabetically, ignoring case and accents', () => {
  expect(searchNames('')).toEqual([
    'Test customer Alpha',
    'Test customer Élan',
    'test customer Zeta',
  ]);
});

test.each([
  ['words in any order', 'ALPHA test', 'Test customer Alpha'],
  ['a name typed without its accent', 'elan', 'Test customer Élan'],
  ['digits across a space', '5012', 'test customer Zeta'],
  ['a number with a country code that was not stored', '+91 98450-12345', 'test customer Zeta'],
  ['a number with a trunk prefix for the country code', '020 7946 0958', 'Test customer Élan'],
  ['a name together with digits', 'test 0958', 'Test customer Élan'],
])('finds %s', (_description, query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

test('punctuation alone is not a phone number that matches everyone', () => {
  expect(searchNames('+')).toEqual([]);
});

test('a rename among 10,000 contacts moves it in the index', () => {
  const rows = Array.from({ length: 10_000 }, (_, index) =>
    createTestCustomer({ name: `Test customer ${index}` }),
  );
  const table = createTestReplica({ customers: rows }).customers;
  const searchContacts = createContactSearch();
  searchContacts(table, '');

  const matches = searchContacts(table.applyChanges([{ ...rows[9999]!, name: 'A rename' }]), '');

  expect(matches).toHaveLength(10_000);
  expect(matches[0]?.name).toBe('A rename');
});
