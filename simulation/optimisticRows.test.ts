/** Without faults, what the app shows for a write is what the server then stores. */
import Big from 'big.js';

import { RuleError } from '@/domain/errors';
import type { Replica } from '@/domain/replica';
import { GENERATED_TYPES, type GeneratedType, GENERATORS } from '@/testing/generators';
import { Random } from '@/testing/random';

import { createBusiness, pushMutation } from './accounts';
import { listRowsByCollection } from './invariants';
import { SETUP_TYPES } from './scenario';
import { ServerProcess } from './serverProcess';
import { SimulatedClient } from './simulatedClient';

const SAMPLES_PER_TYPE = 4;
const MAX_ATTEMPTS = 40;
const SERVER_ASSIGNED_FIELDS = [
  'version',
  'number',
  'holderNumber',
  'refNumber',
  'closedAt',
  'updatedAt',
  'onTimeDeliveryPct',
];

/** The writes that give a type rows to act on. */
const PREREQUISITES: Partial<Record<GeneratedType, GeneratedType[]>> = {
  update_member: ['invite_member'],
  remove_member: ['invite_member'],
  receive_transfer: ['dispatch_items'],
  cancel_transfer: ['dispatch_items'],
  restore_items: ['mark_items_damaged'],
  delete_customer: ['create_customer'],
  save_order: ['create_customer'],
  cancel_order: ['save_order'],
  post_invoice: ['save_order'],
  record_payment: ['post_invoice'],
  void_invoice: ['post_invoice'],
  delete_vendor: ['create_vendor'],
  create_purchase_order: ['create_vendor'],
  update_purchase_order: ['create_purchase_order'],
  delete_purchase_order: ['create_purchase_order'],
  approve_purchase_order: ['create_purchase_order'],
  cancel_purchase_order: ['create_purchase_order'],
  receive_goods: ['create_purchase_order', 'approve_purchase_order'],
  close_purchase_order: ['create_purchase_order', 'approve_purchase_order', 'receive_goods'],
  record_vendor_payment: ['create_purchase_order', 'approve_purchase_order', 'receive_goods'],
};

const server = new ServerProcess();
const random = new Random(Number(process.env.SIMULATION_SEED ?? 1));
let client: SimulatedClient;

/** Drops server-assigned fields, and writes equal decimals and sets of ids alike. */
function normalizeValue(key: string, value: unknown) {
  if (SERVER_ASSIGNED_FIELDS.includes(key)) return undefined;
  if (typeof value === 'string' && /^-?\d+\.\d+$/.test(value)) return Big(value).toFixed();
  if (!Array.isArray(value)) return value;
  if (['missingIds', 'scannedIds', 'extraIds'].includes(key)) return [...value].sort();
  if (key === 'extras')
    return value.map((extra) => JSON.stringify(extra, ['code', 'itemId', 'reason'])).sort();
  if (key === 'metalRates') return value.map((rate) => ({ ...rate, sequence: undefined }));
  if (key !== 'movements' && key !== 'lotMovements') return value;
  return value
    .map((movement) => ({ ...movement, id: undefined }))
    .sort(
      (left, right) => left.lotId?.localeCompare(right.lotId) || left.sequence - right.sequence,
    );
}

function normalizeReplica(replica: Replica) {
  return JSON.parse(JSON.stringify(listRowsByCollection(replica), normalizeValue));
}

/** Opens one case of each kind that the owner can resolve. */
async function openReviewCases() {
  const generateInvoice = () => {
    const invoice = GENERATORS.post_invoice(client.generatorContext!);
    const line = { ...invoice.lines[0], itemId: random.createId(), rate: '7000' };
    const payment = { id: random.createId(), method: 'cash' as const, amount: '10' };
    const changes = { customerId: random.createId(), orderId: null, exchange: null };
    return { ...invoice, ...changes, lines: [line], payments: [payment] };
  };
  const voided = generateInvoice();
  await pushMutation(server, client.account, 'post_invoice', generateInvoice());
  await pushMutation(server, client.account, 'post_invoice', voided);
  await pushMutation(server, client.account, 'void_invoice', {
    saleId: voided.id,
    reason: 'Test',
    refund: null,
  });
}

async function arrangeRows(type: GeneratedType) {
  for (const prerequisite of ['create_item' as const, ...(PREREQUISITES[type] ?? [])]) {
    await client.submitWrite(prerequisite);
  }
  if (type.includes('review')) {
    await openReviewCases().catch((error) => {
      if (!(error instanceof RuleError)) throw error;
    });
  }
  await client.runSync();
}

jest.setTimeout(300_000);
beforeAll(() => server.start());
afterAll(() => server.stopAndDropDatabase());

beforeEach(async () => {
  client = new SimulatedClient(server, random, await createBusiness(server));
  await client.restart();
  await client.runSync();
  for (const type of SETUP_TYPES) await client.submitWrite(type);
  await client.runSync();
});

test.each(GENERATED_TYPES)('the optimistic rows of %s equal the stored rows', async (type) => {
  let sampleCount = 0;
  for (let attempt = 0; attempt < MAX_ATTEMPTS && sampleCount < SAMPLES_PER_TYPE; attempt += 1) {
    await arrangeRows(type);
    if (!(await client.submitWrite(type))) continue;
    const optimisticRows = normalizeReplica(client.state.replica!);

    await client.runSync();

    expect(client.state.rejectedEntries).toEqual([]);
    expect(optimisticRows).toEqual(normalizeReplica(client.state.replica!));
    sampleCount += 1;
  }
  expect(sampleCount).toBe(SAMPLES_PER_TYPE);
});
