/** Arranges purchase orders through the real API. */
import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/domain/types';

import type { TestBusiness } from './api';

type LineInput = Schemas['PurchaseLineInput'];

/** By default 50 g of 24K bullion at 6,400. */
export function buildPurchaseLine(overrides: Partial<LineInput> = {}): LineInput {
  return {
    id: randomUUID(),
    kind: 'metal',
    description: 'Bullion',
    metal: 'gold',
    purity: 999,
    qtyOrdered: '50',
    unitCost: '6400',
    ...overrides,
  };
}

export async function createApprovedOrder(
  business: TestBusiness,
  lines: LineInput[],
  { vendorName = 'Test vendor', expectedDate = '2099-01-01', note = null as string | null } = {},
) {
  const [id, vendorId] = [randomUUID(), randomUUID()];
  const { branchId } = business;
  await business.pushMutation('create_vendor', { id: vendorId, name: vendorName });
  await business.pushMutation('create_purchase_order', {
    id,
    vendorId,
    branchId,
    expectedDate,
    note,
    lines,
  });
  await business.pushMutation('approve_purchase_order', { id });
  return id;
}
