import { type ReactElement, useState } from 'react';

import type { ReviewCase, Sale } from '@/domain/types';
import { useTable } from '@/hooks/useReplica';
import { useWorkspace } from '@/hooks/useWorkspace';
import { VoidInvoiceSheet } from '@/screens/sales/VoidInvoiceSheet';
import { CustomerPickerSheet } from '@/screens/shared/CustomerPickerSheet';
import { confirmAction, showError, showToast } from '@/stores/feedback';

import { AssignItemSheet } from './AssignItemSheet';
import { RecordRefundSheet } from './RecordRefundSheet';
import { type Acceptance, type Decision, DECISION_LABELS, isAcceptance } from './reviewKinds';

const ACCEPTANCE_TEXTS = {
  accept: {
    title: 'Accept this price?',
    message: 'The invoice stays as it was billed.',
    successMessage: 'Price accepted',
  },
  mark_handled: {
    title: 'Mark this handled?',
    message: 'It moves to Settled. No payment or stock is recorded.',
    successMessage: 'Marked handled',
  },
};

interface DraftDecision {
  decision: Exclude<Decision, Acceptance>;
  reviewCase: ReviewCase;
  /** As it was when the sheet opened: the decision's optimistic effect must not change the sheet. */
  invoice: Sale;
}

interface ReviewDecisions {
  startDecision: (reviewCase: ReviewCase, decision: Decision) => void;
  /** The sheet of the decision in progress. The screen renders it outside its recycled rows. */
  decisionSheet: ReactElement | null;
}

export function useReviewDecisions(): ReviewDecisions {
  const workspace = useWorkspace();
  const sales = useTable('sales');
  const [draft, setDraft] = useState<DraftDecision | null>(null);
  const closeSheet = (): void => setDraft(null);

  async function acceptCase(caseId: string, decision: Acceptance): Promise<void> {
    const { successMessage, ...texts } = ACCEPTANCE_TEXTS[decision];
    if (!(await confirmAction({ ...texts, confirmLabel: DECISION_LABELS[decision] }))) return;
    await workspace.submitOnline('accept_review_case', { caseId });
    showToast(successMessage);
  }

  async function assignCustomer(caseId: string, customerId: string): Promise<void> {
    await workspace.submitOnline('assign_review_customer', { caseId, customerId });
    showToast('Customer added to the invoice');
  }

  function startDecision(reviewCase: ReviewCase, decision: Decision): void {
    if (isAcceptance(decision)) {
      // Not locked: the next case can be decided while the server answers this one.
      acceptCase(reviewCase.id, decision).catch(showError);
      return;
    }
    const invoice = sales.get(reviewCase.saleId);
    if (invoice) setDraft({ decision, reviewCase, invoice });
    else showToast("This invoice isn't on this phone yet. Pull down to sync.", 'warning');
  }

  function renderSheet({ decision, reviewCase, invoice }: DraftDecision): ReactElement {
    switch (decision) {
      case 'assign_item':
        return <AssignItemSheet reviewCase={reviewCase} invoice={invoice} onClose={closeSheet} />;
      case 'assign_customer':
        return (
          <CustomerPickerSheet
            onSelect={(customerId) =>
              void assignCustomer(reviewCase.id, customerId).catch(showError)
            }
            onClose={closeSheet}
          />
        );
      case 'record_refund':
        return <RecordRefundSheet caseId={reviewCase.id} invoice={invoice} onClose={closeSheet} />;
      case 'void':
        return <VoidInvoiceSheet invoice={sales.get(invoice.id) ?? invoice} onClose={closeSheet} />;
    }
  }

  return { startDecision, decisionSheet: draft && renderSheet(draft) };
}
