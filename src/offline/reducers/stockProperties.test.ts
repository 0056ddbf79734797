import fc from 'fast-check';

import { sumDecimals } from '@/domain/decimals';
import { captureRuleError, RuleError } from '@/domain/errors';
import type { Replica } from '@/domain/replica';
import {
  createTestCustomer,
  createTestRate,
  createTestReplica,
  createTestVendor,
  NOW,
  TWO_BRANCHES,
} from '@/testing/builders';
import { type GeneratedType, GENERATORS } from '@/testing/generators';
import { STOCK_GENERATORS } from '@/testing/generators/stock';
import { findLedgerDifferences } from '@/testing/ledgerChecks';
import { Random } from '@/testing/random';
import { applyWrite } from '@/testing/reducers';

const TRANSFER_TYPES = ['dispatch_items', 'receive_transfer', 'cancel_transfer', 'transfer_lot'];
const SETUP_TYPES: GeneratedType[] = [
  'create_item',
  'create_item',
  'receive_lot',
  'create_purchase_order',
  'approve_purchase_order',
];
const OPERATION_TYPES: GeneratedType[] = [
  ...(Object.keys(STOCK_GENERATORS) as GeneratedType[]),
  'save_order',
  'cancel_order',
  'post_invoice',
  'void_invoice',
  'receive_goods',
];

/** Calls `checkOperation` for each operation that the rules accept. Returns their types. */
function runOperationSequences(
  checkOperation: (after: Replica, before: Replica, type: GeneratedType) => void,
) {
  const acceptedTypes = new Set<string>();
  const operations = fc.array(fc.constantFrom(...OPERATION_TYPES), { maxLength: 60, size: 'max' });
  const property = fc.property(operations, fc.nat(), (types, seed) => {
    let replica = createTestReplica({
      branches: TWO_BRANCHES,
      metalRates: [createTestRate(), createTestRate({ purity: 999 })],
      customers: [createTestCustomer()],
      vendors: [createTestVendor()],
    });
    const random = new Random(seed);
    for (const type of [...SETUP_TYPES, ...types]) {
      const context = { random, replica, nowMs: Date.parse(NOW) };
      const outcome = captureRuleError(() => applyWrite(replica, type, GENERATORS[type](context)));
      if (outcome instanceof RuleError) continue;
      checkOperation(outcome, replica, type);
      acceptedTypes.add(type);
      replica = outcome;
    }
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
  return [...acceptedTypes];
}

function sumGramsOnHand({ items, rawLots }: Replica) {
  const heldItems = items
    .getAll()
    .filter(({ status }) => ['in_stock', 'reserved', 'in_transit'].includes(status));
  const metalLots = rawLots.getAll().filter((lot) => lot.kind === 'metal');
  return sumDecimals([
    ...heldItems.map((item) => item.grossWt),
    ...metalLots.map((lot) => lot.weightOnHand),
  ]).toFixed(3);
}

test('after any operations, levels equal a replay of the movements and no lot is negative', () => {
  const acceptedTypes = runOperationSequences((replica) => {
    expect(findLedgerDifferences(replica)).toEqual([]);
  });

  expect(acceptedTypes).toEqual(expect.arrayContaining(OPERATION_TYPES));
});

test("transfers conserve the business's grams", () => {
  const acceptedTypes = runOperationSequences((after, before, type) => {
    if (TRANSFER_TYPES.includes(type)) expect(sumGramsOnHand(after)).toBe(sumGramsOnHand(before));
  });

  expect(acceptedTypes).toEqual(expect.arrayContaining(TRANSFER_TYPES));
});
