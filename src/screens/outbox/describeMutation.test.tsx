import { Formatter } from '@/domain/formatter';
import { createId } from '@/domain/ids';
import type { MutationType, PayloadByType } from '@/domain/types';
import {
  BRANCH_ID,
  createTestBusiness,
  createTestCustomer,
  createTestItem,
  createTestLot,
  createTestPurchaseOrder,
  createTestReplica,
  createTestSaleLine,
  createTestVendor,
  SECOND_BRANCH_ID,
  TWO_BRANCHES,
} from '@/testing/builders';
import { INDIAN_LOCALE } from '@/testing/testServices';

import { describeMutation } from './describeMutation';
import { parseMutationJson } from './readablePayload';

const customer = createTestCustomer();
const item = createTestItem();
const lot = createTestLot();
const vendor = createTestVendor();
const order = createTestPurchaseOrder({ vendorId: vendor.id });
const context = {
  formatter: new Formatter(INDIAN_LOCALE, createTestBusiness()),
  replica: createTestReplica({
    branches: TWO_BRANCHES,
    customers: [customer],
    items: [item],
    rawLots: [lot],
    vendors: [vendor],
    purchaseOrders: [order],
  }),
};

const SALE: PayloadByType['post_invoice'] = {
  id: createId(),
  branchId: BRANCH_ID,
  customerId: null,
  lines: [createTestSaleLine()],
  exchange: null,
  discount: '0',
  taxRatePct: '3',
  taxBase: 'after_exchange',
  roundingStep: null,
  payments: [{ id: createId(), method: 'cash', amount: '63602.50' }],
};

function describePayload<Type extends MutationType>(type: Type, payload: PayloadByType[Type]) {
  return describeMutation({ type, payload }, context);
}

function describeInvalidSale(overrides: object) {
  return describeMutation({ type: 'post_invoice', payload: { ...SALE, ...overrides } }, context);
}

test('a sale lists its lines, weights, total and payments', () => {
  expect(describePayload('post_invoice', SALE)).toMatchObject({
    title: 'Sale',
    summary: 'Walk-in · Lotus ring',
    figure: '₹63,602.50',
    lines: [
      {
        title: 'Lotus ring',
        subtitle: 'RG-00412 · 22K · 10.000\u00a0g\n9.500\u00a0g net × ₹6,000',
        value: '₹61,750.00',
      },
    ],
    amounts: [
      { label: 'Tax', value: '₹1,852.50' },
      { label: 'Total', value: '₹63,602.50' },
      { label: 'Paid · Cash', value: '₹63,602.50' },
    ],
    isComplete: true,
  });
});

test("a delivery takes its line's name and unit from the purchase order", () => {
  const lines = [{ lineId: order.lines[0]!.id, qty: '20', items: [] }];

  expect(
    describePayload('receive_goods', { id: createId(), purchaseOrderId: order.id, lines }),
  ).toMatchObject({
    summary: 'PO-000001 · Bullion',
    lines: [{ title: 'Bullion', value: '20.000\u00a0g' }],
  });
});

test('a transfer names both branches and each piece', () => {
  const payload = {
    itemIds: [item.id, createId()],
    fromBranchId: BRANCH_ID,
    toBranchId: SECOND_BRANCH_ID,
  };

  expect(describePayload('dispatch_items', payload)).toMatchObject({
    details: [
      { label: 'From', value: 'Main branch' },
      { label: 'To', value: 'Second branch' },
    ],
    lines: [{ title: 'Lotus ring' }, { title: 'A piece that is not on record' }],
  });
});

test("a raw stock issue shows its quantity in the lot's unit", () => {
  expect(
    describePayload('issue_lot', { lotId: lot.id, qty: '12.5', note: 'Workshop' }),
  ).toMatchObject({ summary: 'Bullion · 24K', figure: '12.500\u00a0g' });
});

test('an edit names its row and lists a cleared field', () => {
  expect(describePayload('update_customer', { id: customer.id, phone: null }).details).toEqual([
    { label: 'Customer', value: 'Test customer' },
    { label: 'Phone', value: 'Removed' },
  ]);
});

test.each([
  ['a discount that is not a number', { discount: 'NaN' }],
  ['a rounding step of 0', { roundingStep: '0' }],
  ['a line of the wrong shape', { lines: [createTestSaleLine(), { rate: 6000 }] }],
])('a sale with %s keeps its lines and payments, and claims no total', (_name, overrides) => {
  expect(describeInvalidSale(overrides)).toMatchObject({
    figure: undefined,
    lines: [{ title: 'Lotus ring' }],
    amounts: [{ label: 'Paid · Cash', value: '₹63,602.50' }],
    isComplete: false,
  });
});

test('a sale that pricing refuses shows its discount and no total', () => {
  expect(describeInvalidSale({ discount: '99999', payments: [] }).amounts).toEqual([
    { label: 'Discount', value: '−₹99,999.00' },
  ]);
});

test.each([null, '', '{"type":', 'null', '[]', '{"type":7}', '{"type":"constructor","payload":1}'])(
  'mutationJson %p is an unknown change',
  (mutationJson) => {
    expect(describeMutation(parseMutationJson(mutationJson), context)).toMatchObject({
      title: 'Unknown change',
      details: [],
      isComplete: false,
    });
  },
);

test('a deletion whose row has left the replica says that it was deleted', () => {
  expect(describePayload('delete_customer', { id: createId() }).summary).toBe(
    'Deleted on this phone',
  );
});
