import type Big from 'big.js';
import { useDeferredValue, useMemo } from 'react';

import { useReplica, useTable } from '@/hooks/useReplica';

import type { Contact, ContactKind } from './contactKinds';

interface ContactSearchResult {
  matches: Contact[];
  balances: ReadonlyMap<string, Big>;
  totalCount: number;
}

export function useContactSearch(kind: ContactKind, query: string): ContactSearchResult {
  const contacts = useTable(kind.collection);
  const balances = useReplica(kind.calculateBalances);
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => kind.searchContacts(contacts, deferredQuery),
    [kind, contacts, deferredQuery],
  );
  return { matches, balances, totalCount: contacts.size };
}
