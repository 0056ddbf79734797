/** The words that users see for the data model's values. */
import type { ItemStatus, MakingMode, Metal, PaymentMethod, Role } from './types';

const KARAT_BY_PURITY: Partial<Record<number, number>> = {
  999: 24,
  958: 23,
  916: 22,
  875: 21,
  833: 20,
  750: 18,
  585: 14,
  417: 10,
  375: 9,
};

export const COMMON_PURITIES: Record<Metal, readonly number[]> = {
  gold: [999, 995, 958, 916, 875, 833, 750, 585, 417, 375],
  silver: [999, 958, 925, 900, 800],
  platinum: [999, 950, 900, 850],
};

export const DEFAULT_CATEGORIES = [
  'Rings',
  'Earrings',
  'Necklaces',
  'Bangles',
  'Chains',
  'Pendants',
  'Bracelets',
  'Anklets',
  'Coins',
];

export const METAL_LABELS: Record<Metal, string> = {
  gold: 'Gold',
  silver: 'Silver',
  platinum: 'Platinum',
};

export const ITEM_STATUS_LABELS: Record<ItemStatus, string> = {
  in_stock: 'In stock',
  reserved: 'Reserved',
  sold: 'Sold',
  in_transit: 'In transit',
  damaged: 'Damaged',
  missing: 'Missing',
};

export const TAX_BASE_LABELS = {
  after_exchange: 'After old gold',
  before_exchange: 'Before old gold',
};

export const MAKING_MODE_LABELS: Record<MakingMode, string> = {
  per_gram: 'Per gram',
  percent: 'Percent',
  flat: 'Flat',
};

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  cash: 'Cash',
  card: 'Card',
  transfer: 'Transfer',
  other: 'Other',
};

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  sales: 'Sales staff',
  stock: 'Stock staff',
};

export interface Option<Value> {
  value: Value;
  label: string;
}

export function listOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  // Object.keys returns string[] for any object; these are exactly the keys of `labels`.
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

function getKarat(metal: Metal, purity: number): number | undefined {
  return metal === 'gold' ? KARAT_BY_PURITY[purity] : undefined;
}

/** "22K gold", "925 silver". */
export function formatMetalLabel(metal: Metal, purity: number): string {
  const karat = getKarat(metal, purity);
  return karat ? `${karat}K gold` : `${purity} ${metal}`;
}

/** "22K", "925 silver". */
export function formatPurityLabel(metal: Metal, purity: number): string {
  const karat = getKarat(metal, purity);
  return karat ? `${karat}K` : `${purity} ${metal}`;
}

/** "Lotus ring", "Lotus ring +2". */
export function summarizeNames(names: readonly string[]): string {
  const [firstName = ''] = names;
  return names.length > 1 ? `${firstName} +${names.length - 1}` : firstName;
}
