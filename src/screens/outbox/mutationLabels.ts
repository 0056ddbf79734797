/** What users call each mutation type. A title reads the same whether it is waiting or refused. */
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Banknote from 'lucide-react-native/icons/banknote';
import Boxes from 'lucide-react-native/icons/boxes';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Coins from 'lucide-react-native/icons/coins';
import Gem from 'lucide-react-native/icons/gem';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import UserCog from 'lucide-react-native/icons/user-cog';
import Users from 'lucide-react-native/icons/users';

import type { IconGlyph } from '@/components/Icon';
import type { MutationType } from '@/domain/types';

/** The payload fields that hold the id of another row. */
export type ReferenceField =
  | 'saleId'
  | 'customerId'
  | 'purchaseOrderId'
  | 'vendorId'
  | 'itemId'
  | 'lotId'
  | 'memberId'
  | 'caseId'
  | 'branchId'
  | 'fromBranchId'
  | 'toBranchId';

export interface MutationLabel {
  title: string;
  icon: IconGlyph;
  /** What `payload.id` refers to, when it is the id of an existing row. */
  subject?: ReferenceField;
}

export const MUTATION_LABELS: Record<MutationType, MutationLabel> = {
  update_business: { title: 'Business settings', icon: Settings },
  create_branch: { title: 'New branch', icon: Settings },
  update_branch: { title: 'Branch edit', icon: Settings, subject: 'branchId' },
  set_reorder_level: { title: 'Reorder level', icon: Settings },
  invite_member: { title: 'Staff invitation', icon: UserCog },
  update_member: { title: 'Staff change', icon: UserCog, subject: 'memberId' },
  remove_member: { title: 'Staff removal', icon: UserCog, subject: 'memberId' },
  leave_business: { title: 'Leaving the business', icon: UserCog },
  create_metal_rates: { title: 'Metal rates', icon: Coins },
  create_item: { title: 'New piece', icon: Gem },
  update_item: { title: 'Piece edit', icon: Gem, subject: 'itemId' },
  delete_item: { title: 'Piece deletion', icon: Gem, subject: 'itemId' },
  dispatch_items: { title: 'Transfer', icon: ArrowLeftRight },
  receive_transfer: { title: 'Transfer arrival', icon: ArrowLeftRight },
  cancel_transfer: { title: 'Transfer cancellation', icon: ArrowLeftRight },
  mark_items_damaged: { title: 'Damaged pieces', icon: Gem },
  mark_items_missing: { title: 'Missing pieces', icon: Gem },
  restore_items: { title: 'Pieces back in stock', icon: Gem },
  finish_count: { title: 'Stock count', icon: ClipboardCheck },
  receive_lot: { title: 'Raw stock receipt', icon: Boxes },
  issue_lot: { title: 'Raw stock issue', icon: Boxes },
  transfer_lot: { title: 'Raw stock move', icon: Boxes },
  correct_lot: { title: 'Raw stock correction', icon: Boxes },
  update_lot: { title: 'Raw stock reorder level', icon: Boxes, subject: 'lotId' },
  create_customer: { title: 'New customer', icon: Users },
  update_customer: { title: 'Customer edit', icon: Users, subject: 'customerId' },
  delete_customer: { title: 'Customer deletion', icon: Users, subject: 'customerId' },
  save_order: { title: 'Order', icon: ClipboardList },
  cancel_order: { title: 'Order cancellation', icon: ClipboardList },
  post_invoice: { title: 'Sale', icon: ReceiptText },
  record_payment: { title: 'Payment', icon: Banknote },
  void_invoice: { title: 'Void', icon: ReceiptText },
  accept_review_case: { title: 'Review decision', icon: ShieldCheck },
  assign_review_item: { title: 'Piece named in review', icon: ShieldCheck },
  assign_review_customer: { title: 'Customer named in review', icon: ShieldCheck },
  record_review_refund: { title: 'Refund', icon: Banknote },
  create_vendor: { title: 'New vendor', icon: Store },
  update_vendor: { title: 'Vendor edit', icon: Store, subject: 'vendorId' },
  delete_vendor: { title: 'Vendor deletion', icon: Store, subject: 'vendorId' },
  create_purchase_order: { title: 'New purchase order', icon: Truck },
  update_purchase_order: { title: 'Purchase order edit', icon: Truck, subject: 'purchaseOrderId' },
  delete_purchase_order: {
    title: 'Purchase order deletion',
    icon: Truck,
    subject: 'purchaseOrderId',
  },
  approve_purchase_order: {
    title: 'Purchase order approval',
    icon: Truck,
    subject: 'purchaseOrderId',
  },
  cancel_purchase_order: {
    title: 'Purchase order cancellation',
    icon: Truck,
    subject: 'purchaseOrderId',
  },
  close_purchase_order: {
    title: 'Purchase order closed short',
    icon: Truck,
    subject: 'purchaseOrderId',
  },
  receive_goods: { title: 'Delivery', icon: Truck },
  record_vendor_payment: { title: 'Vendor payment', icon: Banknote },
};

export function findMutationLabel(type: string): MutationLabel | undefined {
  return Object.entries(MUTATION_LABELS).find(([knownType]) => knownType === type)?.[1];
}
