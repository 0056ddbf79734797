import { RuleError } from '@/domain/errors';
import { PENDING_VERSION } from '@/domain/replica';
import type { Schemas } from '@/domain/types';

import type { Draft } from './draft';

const CONTACT_DEFAULTS = {
  version: PENDING_VERSION,
  phone: null,
  email: null,
  address: null,
  taxId: null,
  note: null,
};

export function createCustomer(draft: Draft, payload: Schemas['ContactInput']): void {
  draft.putRow('customers', { ...CONTACT_DEFAULTS, ...payload, saleCount: 0 });
}

export function updateCustomer(draft: Draft, payload: Schemas['ContactUpdate']): void {
  draft.updateRow('customers', payload.id, payload);
}

export function deleteCustomer(draft: Draft, payload: Schemas['RowReference']): void {
  const { name, saleCount } = draft.requireRow('customers', payload.id);
  if (saleCount > 0) {
    throw new RuleError(
      'customer_has_sales',
      `${name} has invoices or orders, so can't be deleted.`,
    );
  }
  draft.deleteRow('customers', payload.id);
}

export function createVendor(draft: Draft, payload: Schemas['ContactInput']): void {
  const figures = { purchaseOrderCount: 0, onTimeDeliveryPct: null };
  draft.putRow('vendors', { ...CONTACT_DEFAULTS, ...payload, ...figures });
}

export function updateVendor(draft: Draft, payload: Schemas['ContactUpdate']): void {
  draft.updateRow('vendors', payload.id, payload);
}

export function deleteVendor(draft: Draft, payload: Schemas['RowReference']): void {
  const { name, purchaseOrderCount } = draft.requireRow('vendors', payload.id);
  if (purchaseOrderCount > 0) {
    throw new RuleError('vendor_has_orders', `${name} has purchase orders, so can't be deleted.`);
  }
  draft.deleteRow('vendors', payload.id);
}
