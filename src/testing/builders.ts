/** Rows with defaults, so that a test states only what matters to it. */
import { createId } from '@/domain/ids';
import { EMPTY_REPLICA, mapTables, type Replica } from '@/domain/replica';
import type {
  Branch,
  Business,
  Customer,
  Item,
  ItemMovement,
  Member,
  MetalRate,
  Mutation,
  MutationType,
  PayloadByType,
  PurchaseLine,
  PurchaseOrder,
  RawLot,
  ReviewCase,
  Sale,
  SaleLine,
  Schemas,
  Vendor,
} from '@/domain/types';

/** 14:30 on Monday 11 January in the test business's time zone. */
export const NOW = '2027-01-11T09:00:00.000Z';
export const TODAY = '2027-01-11';
export const MEMBER_ID = '1b000000-0000-4000-8000-000000000001';
export const BRANCH_ID = '0d000000-0000-4000-8000-000000000001';
export const SECOND_BRANCH_ID = '0d000000-0000-4000-8000-000000000002';

const EARLIER = '2027-01-04T06:00:00.000Z';
const AUTHOR = { memberId: MEMBER_ID, memberName: 'Test member' };
const NO_CONTACT_DETAILS = { phone: null, email: null, address: null, taxId: null, note: null };

function defineBuilder<Row>(createDefaults: () => Omit<Row, 'id' | 'version'> & { id?: string }) {
  return (overrides: Partial<Row> = {}) =>
    ({ id: createId(), version: 1, ...createDefaults(), ...overrides }) as Row;
}

export const createTestBusiness = defineBuilder<Business>(() => ({
  id: '0a000000-0000-4000-8000-000000000001',
  name: 'Test business',
  address: null,
  phone: null,
  taxId: null,
  currency: 'INR',
  currencyScale: 2,
  taxRatePct: '3',
  taxBase: 'after_exchange',
  roundingStep: null,
  makingMode: 'per_gram',
  timeZone: 'Asia/Kolkata',
  createdAt: EARLIER,
}));

export const createTestBranch = defineBuilder<Branch>(() => ({
  id: BRANCH_ID,
  name: 'Main branch',
  code: 'BR1',
  active: true,
  reorderLevels: {},
}));

export const TWO_BRANCHES = [
  createTestBranch(),
  createTestBranch({ id: SECOND_BRANCH_ID, name: 'Second branch', code: 'BR2' }),
];

export const createTestMember = defineBuilder<Member>(() => ({
  id: MEMBER_ID,
  email: 'member@example.com',
  name: 'Test member',
  role: 'owner',
  status: 'active',
}));

export const createTestRate = defineBuilder<MetalRate>(() => ({
  date: TODAY,
  metal: 'gold',
  purity: 916,
  ratePerGram: '6000',
  effectiveAt: '2027-01-11T04:12:00.000Z',
  sequence: 1,
  setBy: MEMBER_ID,
  closedAt: NOW,
}));

export const createTestMovement = defineBuilder<ItemMovement>(() => ({
  ...AUTHOR,
  sequence: 1,
  type: 'receive',
  reason: 'opening',
  qty: '1',
  netWt: '9.500',
  fromBranch: null,
  toBranch: BRANCH_ID,
  refId: null,
  refNumber: null,
  note: null,
  at: EARLIER,
  lat: null,
  lng: null,
}));

export const RING = {
  sku: 'RG-00412',
  name: 'Lotus ring',
  category: 'Rings',
  metal: 'gold',
  purity: 916,
  grossWt: '10.000',
  stoneWt: '0.500',
  makingMode: 'per_gram',
  makingValue: '500',
} as const;

/** By default 61,750.00 before tax and 63,602.50 after, at the default rate. */
export const createTestItem = defineBuilder<Item>(() => ({
  ...RING,
  branchId: BRANCH_ID,
  toBranchId: null,
  barcode: null,
  stones: [],
  photoIds: [],
  cost: null,
  status: 'in_stock',
  holderId: null,
  holderNumber: null,
  acquiredOn: '2027-01-04',
  createdAt: EARLIER,
  updatedAt: EARLIER,
  closedAt: null,
  movements: [createTestMovement()],
}));

/** Its id is random. Pass `deriveLotId(…)` for a lot that a receipt must find. */
export const createTestLot = defineBuilder<RawLot>(() => ({
  branchId: BRANCH_ID,
  kind: 'metal',
  metal: 'gold',
  purity: 999,
  description: 'Bullion',
  unit: 'g',
  weightOnHand: '100.000',
  costPerUnit: '6400',
  reorderLevel: null,
  movementCount: 1,
}));

export const createTestCustomer = defineBuilder<Customer>(() => ({
  ...NO_CONTACT_DETAILS,
  name: 'Test customer',
  saleCount: 0,
}));

export const createTestVendor = defineBuilder<Vendor>(() => ({
  ...NO_CONTACT_DETAILS,
  name: 'Test vendor',
  purchaseOrderCount: 0,
  onTimeDeliveryPct: null,
}));

export function createTestSaleLine(overrides: Partial<SaleLine> = {}): SaleLine {
  return {
    ...RING,
    itemId: createId(),
    netWt: '9.500',
    rate: '6000',
    metalValue: '57000.00',
    making: '4750.00',
    stoneValue: '0.00',
    lineTotal: '61750.00',
    ...overrides,
  };
}

/** An unpaid invoice for the default item. */
export const createTestSale = defineBuilder<Sale>(() => ({
  ...AUTHOR,
  branchId: BRANCH_ID,
  customerId: null,
  number: 'BR1-000001',
  kind: 'invoice',
  status: 'posted',
  orderId: null,
  invoiceId: null,
  seller: { name: 'Test business', address: null, phone: null, taxId: null },
  buyer: null,
  lines: [createTestSaleLine()],
  exchange: null,
  discount: '0.00',
  subtotal: '61750.00',
  tax: '1852.50',
  roundOff: '0.00',
  total: '63602.50',
  paid: '0.00',
  taxRatePct: '3',
  taxBase: 'after_exchange',
  roundingStep: null,
  payments: [],
  voidReason: null,
  needsReview: false,
  businessDate: TODAY,
  createdAt: NOW,
  closedAt: null,
}));

export const createTestPayment = defineBuilder<Schemas['Payment']>(() => ({
  ...AUTHOR,
  method: 'cash',
  amount: '1000.00',
  at: NOW,
  businessDate: TODAY,
}));

export const createTestPurchaseLine = defineBuilder<PurchaseLine>(() => ({
  kind: 'metal',
  description: 'Bullion',
  metal: 'gold',
  purity: 999,
  category: null,
  qtyOrdered: '50.000',
  qtyReceived: '0.000',
  unitCost: '6400',
}));

export const createTestPurchaseOrder = defineBuilder<PurchaseOrder>(() => ({
  vendorId: createId(),
  branchId: BRANCH_ID,
  number: 'PO-000001',
  status: 'approved',
  expectedDate: '2027-01-18',
  note: null,
  lines: [createTestPurchaseLine()],
  receipts: [],
  payments: [],
  total: '320000.00',
  receivedValue: '0.00',
  paid: '0.00',
  memberName: AUTHOR.memberName,
  createdAt: EARLIER,
  closedAt: null,
}));

export const createTestReviewCase = defineBuilder<ReviewCase>(() => ({
  ...AUTHOR,
  kind: 'price_changed',
  message: 'The tax or rounding settings had changed.',
  saleId: null,
  itemId: null,
  mutationJson: null,
  at: NOW,
  resolution: null,
  closedAt: null,
}));

export type TestRows = Partial<Schemas['Changes']>;

/** Unless `rows` names them, there is one business, one branch, an owner, and a 22K rate of 6,000. */
export function createTestReplica(rows: TestRows = {}): Replica {
  const allRows: TestRows = {
    businesses: [createTestBusiness()],
    branches: [createTestBranch()],
    members: [createTestMember()],
    metalRates: [createTestRate()],
    ...rows,
  };
  return mapTables(EMPTY_REPLICA, (table, name) => table.applyChanges(allRows[name] ?? []));
}

export function createTestMutation<Type extends MutationType>(
  type: Type,
  payload: PayloadByType[Type],
) {
  return { id: createId(), type, occurredAt: NOW, payload } as Mutation;
}

export function createTestPage(
  rows: TestRows = {},
  overrides: Partial<Schemas['PushResponse']> = {},
) {
  const emptyChanges = Object.fromEntries(Object.keys(EMPTY_REPLICA).map((name) => [name, []]));
  return {
    changes: { ...emptyChanges, ...rows },
    deletedIds: {},
    cursor: 'test-cursor',
    hasMore: false,
    requiresReset: false,
    rowCount: null,
    role: 'owner',
    serverTime: new Date().toISOString(),
    results: [],
    ...overrides,
  };
}
