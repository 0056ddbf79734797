/** Search by name or phone, over keys that are computed once per contact. */
import { splitSearchTerms } from '@/domain/itemSearch';
import { createSortedIndex } from '@/domain/sortedIndex';
import type { Table } from '@/domain/table';
import type { Customer, Vendor } from '@/domain/types';

/** Comparing only the trailing digits ignores a country code or a trunk prefix. */
const SIGNIFICANT_DIGIT_COUNT = 9;

type SearchedRow = Customer | Vendor;

/** Returns the matches in alphabetical order. An empty `query` matches every contact. */
export type ContactSearch = (contacts: Table<SearchedRow>, query: string) => SearchedRow[];

/** Lowercases `text` and removes Latin diacritics. */
function foldText(text: string): string {
  const lowercaseText = text.toLowerCase();
  // `normalize` is a native call on Hermes, so ASCII text skips it.
  if (/^[ -~]*$/.test(lowercaseText)) return lowercaseText;
  return lowercaseText.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

export function isPhoneNumber(text: string): boolean {
  return /^[\d\s+().-]+$/.test(text) && /\d/.test(text);
}

/** The index is patched between calls, so each collection needs its own search function. */
export function createContactSearch(): ContactSearch {
  const getEntries = createSortedIndex((contact: SearchedRow) => {
    const name = foldText(contact.name);
    return {
      contact,
      sortKey: `${name}\0${contact.id}`,
      searchKey: `${name} ${extractDigits(contact.phone ?? '')}`,
    };
  });
  return (contacts, query) => {
    const terms = isPhoneNumber(query)
      ? [extractDigits(query).slice(-SIGNIFICANT_DIGIT_COUNT)]
      : splitSearchTerms(foldText(query));
    return getEntries(contacts)
      .filter((entry) => terms.every((term) => entry.searchKey.includes(term)))
      .map((entry) => entry.contact)
      .reverse();
  };
}
