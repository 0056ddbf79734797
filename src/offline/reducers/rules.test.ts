import { createId } from '@/domain/ids';
import { deriveLotId } from '@/domain/lots';
import type { MutationType, PayloadByType, Role } from '@/domain/types';
import {
  BRANCH_ID,
  createTestItem,
  createTestLot,
  createTestMember,
  createTestMovement,
  createTestPurchaseOrder,
  createTestReplica,
  createTestReviewCase,
  createTestVendor,
  MEMBER_ID,
  SECOND_BRANCH_ID,
  TWO_BRANCHES,
} from '@/testing/builders';
import { applyWrite, findRefusal } from '@/testing/reducers';

const ITEM = createTestItem({ barcode: '050000463916' });
const SOLD_ITEM = createTestItem({
  sku: 'SOLD',
  status: 'sold',
  movements: [createTestMovement(), createTestMovement({ type: 'sale', reason: null })],
});
const LOT = createTestLot({ id: deriveLotId(createTestLot()) });
const BOX_LOT = createTestLot({ kind: 'general', unit: 'pc' });
const VENDOR = createTestVendor({ purchaseOrderCount: 2 });
const ORDER = createTestPurchaseOrder();
const RECEIVED_ORDER = createTestPurchaseOrder({ status: 'received', receivedValue: '100.00' });
const CLOSED_CASE = createTestReviewCase({ resolution: 'accepted' });

function createReplica(role: Role = 'owner') {
  return createTestReplica({
    members: [createTestMember({ role })],
    branches: TWO_BRANCHES,
    items: [ITEM, SOLD_ITEM],
    rawLots: [LOT, BOX_LOT],
    vendors: [VENDOR],
    purchaseOrders: [ORDER, RECEIVED_ORDER],
    reviewCases: [CLOSED_CASE],
  });
}

function createReceipt(qty: string) {
  return {
    id: createId(),
    purchaseOrderId: ORDER.id,
    lines: [{ lineId: ORDER.lines[0].id, qty, items: [] }],
  };
}

type Case<Label> = { [Type in MutationType]: [Type, Label, PayloadByType[Type]] }[MutationType];

test.each<Case<string>>([
  ['create_item', 'duplicate_sku', createTestItem({ sku: 'rg-00412' })],
  ['create_item', 'duplicate_barcode', createTestItem({ sku: 'NEW', barcode: '0050000463916' })],
  ['update_item', 'invalid_weight', { id: ITEM.id, stoneWt: '10.001' }],
  ['update_item', 'item_unavailable', { id: SOLD_ITEM.id, name: 'Test item' }],
  ['delete_item', 'item_has_movements', { id: SOLD_ITEM.id }],
  [
    'dispatch_items',
    'same_branch',
    { itemIds: [ITEM.id], fromBranchId: BRANCH_ID, toBranchId: BRANCH_ID },
  ],
  [
    'dispatch_items',
    'item_unavailable',
    { itemIds: [ITEM.id], fromBranchId: SECOND_BRANCH_ID, toBranchId: BRANCH_ID },
  ],
  ['receive_transfer', 'item_unavailable', { itemIds: [ITEM.id], branchId: BRANCH_ID }],
  ['restore_items', 'item_unavailable', { itemIds: [SOLD_ITEM.id] }],
  ['issue_lot', 'insufficient_stock', { lotId: LOT.id, qty: '100.001', note: 'Test' }],
  ['issue_lot', 'invalid_quantity', { lotId: BOX_LOT.id, qty: '1.5', note: 'Test' }],
  ['correct_lot', 'invalid_quantity', { lotId: LOT.id, qty: '0', note: 'Test' }],
  ['receive_goods', 'over_receipt', createReceipt('50.001')],
  ['update_purchase_order', 'invalid_order_status', { id: ORDER.id, note: 'Test' }],
  ['cancel_purchase_order', 'invalid_order_status', { id: RECEIVED_ORDER.id }],
  [
    'record_vendor_payment',
    'overpayment',
    { id: createId(), purchaseOrderId: RECEIVED_ORDER.id, method: 'cash', amount: '100.01' },
  ],
  ['delete_vendor', 'vendor_has_orders', { id: VENDOR.id }],
  ['accept_review_case', 'case_closed', { caseId: CLOSED_CASE.id }],
  ['create_branch', 'duplicate_branch_name', { id: createId(), name: 'MAIN BRANCH' }],
  ['update_branch', 'branch_holds_stock', { id: BRANCH_ID, active: false }],
  [
    'invite_member',
    'duplicate_member',
    { id: createId(), email: 'member@example.com', role: 'sales' },
  ],
  ['update_member', 'last_owner', { id: MEMBER_ID, role: 'sales' }],
  ['remove_member', 'last_owner', { id: MEMBER_ID }],
  ['leave_business', 'last_owner', {}],
])('%s is refused as %s', (type, expectedCode, payload) => {
  expect(findRefusal(createReplica(), type, payload)?.code).toBe(expectedCode);
});

test.each<Case<Role>>([
  ['mark_items_damaged', 'sales', { itemIds: [ITEM.id] }],
  ['create_metal_rates', 'sales', { rates: [] }],
  ['create_customer', 'stock', { id: createId(), name: 'Test customer' }],
  ['mark_items_missing', 'stock', { itemIds: [ITEM.id] }],
  ['delete_item', 'stock', { id: ITEM.id }],
])('%s is refused for the %s role', (type, role, payload) => {
  expect(findRefusal(createReplica(role), type, payload)?.code).toBe('permission_denied');
});

test('deleting an item frees its SKU and barcode', () => {
  const replica = applyWrite(createReplica(), 'delete_item', { id: ITEM.id });

  expect(findRefusal(replica, 'create_item', { ...ITEM, id: createId() })).toBeNull();
});

test.each([
  ['10', ['opening']],
  ['11', ['opening', 'reweigh']],
])('editing a gross weight of 10.000 to %s leaves the movements %j', (grossWt, expectedReasons) => {
  const { items } = applyWrite(createReplica(), 'update_item', { id: ITEM.id, grossWt });

  expect(items.get(ITEM.id)!.movements.map((movement) => movement.reason)).toEqual(expectedReasons);
});

test("a receipt enters the lot's weighted average cost", () => {
  const { rawLots } = applyWrite(createReplica(), 'receive_lot', {
    ...LOT,
    qty: '50',
    unitCost: '6500',
  });

  expect(rawLots.get(LOT.id)).toMatchObject({ weightOnHand: '150.000', costPerUnit: '6433.3333' });
});

test.each([
  ['20', 'part_received', '128000.00'],
  ['50', 'received', '320000.00'],
])('receiving %s of 50 g makes the order %s', (qty, status, receivedValue) => {
  const { purchaseOrders } = applyWrite(createReplica(), 'receive_goods', createReceipt(qty));

  expect(purchaseOrders.get(ORDER.id)).toMatchObject({ status, receivedValue });
});
