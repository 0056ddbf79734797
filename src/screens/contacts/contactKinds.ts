/** What differs between customers and vendors. Their screens are otherwise the same. */
import type Big from 'big.js';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';

import type { IconGlyph } from '@/components/Icon';
import type { Tone } from '@/constants/theme';
import { calculateVendorDues } from '@/domain/purchasing';
import type { Replica } from '@/domain/replica';
import { calculateCustomerBalances } from '@/domain/sales';
import type { Customer, Vendor } from '@/domain/types';

import { type ContactSearch, createContactSearch } from './contactSearch';

export type Contact = Customer | Vendor;

export interface ContactKind {
  /** Also the suffix of the kind's mutation types. */
  noun: 'customer' | 'vendor';
  /** Also the first segment of the kind's routes. */
  collection: 'customers' | 'vendors';
  singularTitle: string;
  pluralTitle: string;
  icon: IconGlyph;
  tone: Tone;
  balanceLabel: string;
  /** Follows an amount: "₹500 due". */
  balanceSuffix: string;
  noBalanceMessage: string;
  firstUseMessage: string;
  /** Singular: what links a contact and so prevents deleting it. */
  documentNoun: string;
  /** By contact id. A contact with a zero balance has no entry. */
  calculateBalances: (replica: Replica) => ReadonlyMap<string, Big>;
  searchContacts: ContactSearch;
}

export const CUSTOMER_KIND: ContactKind = {
  noun: 'customer',
  collection: 'customers',
  singularTitle: 'Customer',
  pluralTitle: 'Customers',
  icon: Users,
  tone: 'accent',
  balanceLabel: 'Balance due',
  balanceSuffix: 'due',
  noBalanceMessage: 'No customer owes you anything.',
  firstUseMessage: 'Add a customer to keep their purchases and balance in one place.',
  documentNoun: 'sale',
  calculateBalances: (replica) => calculateCustomerBalances(replica.sales),
  searchContacts: createContactSearch(),
};

export const VENDOR_KIND: ContactKind = {
  noun: 'vendor',
  collection: 'vendors',
  singularTitle: 'Vendor',
  pluralTitle: 'Vendors',
  icon: Store,
  tone: 'gold',
  balanceLabel: 'Amount owed',
  balanceSuffix: 'owed',
  noBalanceMessage: "You don't owe any vendor anything.",
  firstUseMessage: 'Add the bullion dealers, stone merchants and workshops that you buy from.',
  documentNoun: 'purchase order',
  calculateBalances: (replica) => calculateVendorDues(replica.purchaseOrders),
  searchContacts: createContactSearch(),
};

/** Includes the documents that are too old to be in the replica. */
export function getDocumentCount(contact: Contact): number {
  return 'saleCount' in contact ? contact.saleCount : contact.purchaseOrderCount;
}
