import Big from 'big.js';

import { RuleError } from '@/domain/errors';
import type { ReviewCase, Schemas } from '@/domain/types';

import type { Draft } from './draft';
import { addPayment } from './invoices';
import { moveItem } from './ledger';
import { linkCustomer } from './saleDocuments';

function resolveCase(
  draft: Draft,
  caseId: string,
  resolution: ReviewCase['resolution'],
): ReviewCase {
  const reviewCase = draft.requireRow('reviewCases', caseId);
  if (reviewCase.resolution) throw new RuleError('case_closed', 'This has already been reviewed.');
  draft.updateRow('reviewCases', caseId, { resolution });
  if (reviewCase.saleId) {
    const needsReview = draft.replica.reviewCases
      .getAll()
      .some((other) => other.saleId === reviewCase.saleId && !other.resolution);
    draft.updateRow('sales', reviewCase.saleId, { needsReview });
  }
  return reviewCase;
}

export function acceptReviewCase(draft: Draft, payload: Schemas['AcceptReviewCase']): void {
  resolveCase(draft, payload.caseId, 'accepted');
}

export function assignReviewItem(draft: Draft, payload: Schemas['AssignReviewItem']): void {
  const { saleId } = resolveCase(draft, payload.caseId, 'item_assigned');
  const invoice = draft.requireRow('sales', saleId);
  moveItem(draft, draft.requireRow('items', payload.itemId), 'sell_after_review', {
    document: invoice,
    toBranchId: invoice.branchId,
  });
}

export function assignReviewCustomer(draft: Draft, payload: Schemas['AssignReviewCustomer']): void {
  const { saleId } = resolveCase(draft, payload.caseId, 'customer_assigned');
  const invoice = draft.requireRow('sales', saleId);
  draft.updateRow('sales', invoice.id, linkCustomer(draft, payload.customerId));
}

export function recordReviewRefund(draft: Draft, payload: Schemas['RecordReviewRefund']): void {
  const { saleId } = resolveCase(draft, payload.caseId, 'refund_recorded');
  const invoice = draft.requireRow('sales', saleId);
  const amount = Big(invoice.paid).neg().toFixed();
  draft.putRow(
    'sales',
    addPayment(draft, invoice, { id: payload.paymentId, method: payload.method, amount }),
  );
}
