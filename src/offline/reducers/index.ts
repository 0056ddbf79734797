/**
 * The optimistic effect of every mutation type. A reducer also checks the mutation's rules, so a
 * user sees a refusal in the form. There is no rollback: a rejected mutation is no longer applied.
 */
import { RuleError } from '@/domain/errors';
import { hasPermission, type Permission } from '@/domain/permissions';
import type { Replica } from '@/domain/replica';
import type { Mutation, MutationType, PayloadByType } from '@/domain/types';

import * as administration from './administration';
import * as contacts from './contacts';
import { Draft } from './draft';
import * as invoices from './invoices';
import * as items from './items';
import * as lots from './lots';
import * as orders from './orders';
import * as purchasing from './purchasing';
import * as reviews from './reviews';

type Reducer<Type extends MutationType> = (draft: Draft, payload: PayloadByType[Type]) => void;

const COMMANDS: { [Type in MutationType]: [Permission | null, Reducer<Type>] } = {
  update_business: ['administer', administration.updateBusiness],
  create_branch: ['administer', administration.createBranch],
  update_branch: ['administer', administration.updateBranch],
  set_reorder_level: ['administer', administration.setReorderLevel],
  invite_member: ['administer', administration.inviteMember],
  update_member: ['administer', administration.updateMember],
  remove_member: ['administer', administration.removeMember],
  leave_business: [null, administration.leaveBusiness],
  create_metal_rates: ['administer', administration.createMetalRates],
  create_item: ['manageStock', items.createItem],
  update_item: ['manageStock', items.updateItem],
  delete_item: ['administer', items.deleteItem],
  dispatch_items: ['manageStock', items.dispatchItems],
  receive_transfer: ['manageStock', items.receiveTransfer],
  cancel_transfer: ['manageStock', items.createBatchReducer('cancel_transfer')],
  mark_items_damaged: ['manageStock', items.createBatchReducer('damage')],
  mark_items_missing: ['administer', items.createBatchReducer('mark_missing')],
  restore_items: ['manageStock', items.createBatchReducer('restore')],
  finish_count: ['manageStock', items.finishCount],
  receive_lot: ['manageStock', lots.receiveLot],
  issue_lot: ['manageStock', lots.issueLot],
  transfer_lot: ['manageStock', lots.transferLot],
  correct_lot: ['administer', lots.correctLot],
  update_lot: ['manageStock', lots.updateLot],
  create_customer: ['sell', contacts.createCustomer],
  update_customer: ['sell', contacts.updateCustomer],
  delete_customer: ['sell', contacts.deleteCustomer],
  save_order: ['sell', orders.saveOrder],
  cancel_order: ['sell', orders.cancelOrder],
  post_invoice: ['sell', invoices.postInvoice],
  record_payment: ['sell', invoices.recordPayment],
  void_invoice: ['administer', invoices.voidInvoice],
  accept_review_case: ['administer', reviews.acceptReviewCase],
  assign_review_item: ['administer', reviews.assignReviewItem],
  assign_review_customer: ['administer', reviews.assignReviewCustomer],
  record_review_refund: ['administer', reviews.recordReviewRefund],
  create_vendor: ['manageStock', contacts.createVendor],
  update_vendor: ['manageStock', contacts.updateVendor],
  delete_vendor: ['manageStock', contacts.deleteVendor],
  create_purchase_order: ['manageStock', purchasing.createPurchaseOrder],
  update_purchase_order: ['manageStock', purchasing.updatePurchaseOrder],
  delete_purchase_order: ['manageStock', purchasing.deletePurchaseOrder],
  approve_purchase_order: ['administer', purchasing.createStatusReducer(['draft'], 'approved')],
  cancel_purchase_order: [
    'administer',
    purchasing.createStatusReducer(['draft', 'approved'], 'cancelled'),
  ],
  close_purchase_order: [
    'administer',
    purchasing.createStatusReducer(['part_received'], 'received'),
  ],
  receive_goods: ['manageStock', purchasing.receiveGoods],
  record_vendor_payment: ['administer', purchasing.recordVendorPayment],
};

function runReducer<Type extends MutationType>(
  draft: Draft,
  type: Type,
  payload: PayloadByType[Type],
): Replica {
  const [permission, reduce] = COMMANDS[type];
  if (!hasPermission(draft.member.role, permission)) {
    throw new RuleError('permission_denied', "Your role doesn't allow this.");
  }
  reduce(draft, payload);
  return draft.replica;
}

/** Throws a `RuleError` if a rule refuses the mutation. */
export function applyNewMutation(replica: Replica, memberId: string, mutation: Mutation): Replica {
  return runReducer(new Draft(replica, memberId, mutation, false), mutation.type, mutation.payload);
}

/** A mutation that a rule now refuses shows no effect; the server has the last word on it. */
export function applyPendingMutations(
  confirmed: Replica,
  memberId: string,
  mutations: readonly Mutation[],
): Replica {
  return mutations.reduce((replica, mutation) => {
    try {
      const draft = new Draft(replica, memberId, mutation, true);
      return runReducer(draft, mutation.type, mutation.payload);
    } catch (error) {
      // Rethrowing would fail every start of the app, and the outbox would never be sent.
      if (!(error instanceof RuleError)) {
        console.error(`Replaying mutation ${mutation.id} failed`, error);
      }
      return replica;
    }
  }, confirmed);
}
