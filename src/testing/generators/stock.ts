import Big from 'big.js';

import type { Replica } from '@/domain/replica';
import type { ItemStatus } from '@/domain/types';

import type { Random } from '../random';

import type { GeneratorContext, Generators } from './types';

export function pickBranchId(random: Random, replica: Replica, excludedId?: string) {
  return random.pickRow(replica.branches, ({ id, active }) => active && id !== excludedId).id;
}

export function generateNewItem(random: Random) {
  const hasStones = random.drawBoolean();
  return {
    id: random.createId(),
    sku: random.createLabel(),
    barcode: random.drawBoolean() ? random.createLabel() : null,
    name: 'Test item',
    category: random.pickValue(['Rings', 'Chains']),
    metal: 'gold' as const,
    purity: 916,
    grossWt: random.drawDecimal(30, 3),
    stoneWt: hasStones ? '0.500' : '0.000',
    makingMode: random.pickValue(['per_gram', 'percent', 'flat']),
    makingValue: random.drawDecimal(50, 2),
    stones: hasStones ? [{ type: 'Ruby', carat: '2.500', count: 5, value: '1200.50' }] : [],
    photoIds: [],
  };
}

export function pickItem({ random, replica }: GeneratorContext, ...statuses: ItemStatus[]) {
  return random.pickRow(replica.items, (item) => statuses.includes(item.status));
}

function createBatchGenerator(...statuses: ItemStatus[]) {
  return (context: GeneratorContext) => ({
    itemIds: [pickItem(context, ...statuses).id],
    note: context.random.createLabel(),
  });
}

/** The quantity is sometimes all of the lot, and sometimes more than it holds. */
function generateLotOutflow({ random, replica }: GeneratorContext) {
  const lot = random.pickRow(replica.rawLots, ({ weightOnHand }) => Big(weightOnHand).gt(0));
  const qty = random.drawBoolean(20)
    ? lot.weightOnHand
    : random.drawDecimal(20, lot.kind === 'general' ? 0 : 3);
  return { lotId: lot.id, qty, note: random.createLabel() };
}

export const LOT_CONTENTS = [
  { kind: 'metal', metal: 'gold', purity: 999, description: 'Bullion' },
  { kind: 'metal', metal: 'gold', purity: 916, description: 'Old gold' },
  { kind: 'stone', description: 'Ruby' },
  { kind: 'general', description: 'Boxes' },
] as const;

export const STOCK_GENERATORS = {
  create_item: ({ random, replica }) => ({
    ...generateNewItem(random),
    branchId: pickBranchId(random, replica),
    cost: random.drawDecimal(9000, 2),
  }),
  update_item: (context) => ({
    id: pickItem(context, 'in_stock', 'damaged').id,
    ...context.random.pickValue([
      { name: context.random.createLabel() },
      { grossWt: context.random.drawDecimal(30, 3) },
    ]),
  }),
  delete_item: (context) => ({ id: pickItem(context, 'in_stock').id }),
  dispatch_items: (context) => {
    const { id, branchId } = pickItem(context, 'in_stock');
    const toBranchId = pickBranchId(context.random, context.replica, branchId);
    return {
      itemIds: [id],
      fromBranchId: branchId,
      toBranchId,
      note: context.random.createLabel(),
    };
  },
  receive_transfer: (context) => {
    const { id, toBranchId } = pickItem(context, 'in_transit');
    return { itemIds: [id], branchId: toBranchId!, note: context.random.createLabel() };
  },
  cancel_transfer: createBatchGenerator('in_transit'),
  mark_items_damaged: createBatchGenerator('in_stock'),
  mark_items_missing: createBatchGenerator('in_stock', 'in_transit'),
  restore_items: createBatchGenerator('damaged', 'missing'),
  finish_count: ({ random, replica, nowMs }) => ({
    id: random.createId(),
    branchId: pickBranchId(random, replica),
    category: random.pickValue([null, 'Rings']),
    startedAt: new Date(nowMs - random.drawInteger(0, 1000)).toISOString(),
    scannedIds: [...new Set([1, 2, 3].map(() => random.pickRow(replica.items).id))],
    unknownCodes: ['UNKNOWN'],
  }),
  receive_lot: ({ random, replica }) => {
    const contents = random.pickValue(LOT_CONTENTS);
    return {
      ...contents,
      branchId: pickBranchId(random, replica),
      qty: random.drawDecimal(50, contents.kind === 'general' ? 0 : 3),
      unitCost: random.drawDecimal(7000, 2),
      note: random.createLabel(),
    };
  },
  issue_lot: generateLotOutflow,
  transfer_lot: (context) => {
    const outflow = generateLotOutflow(context);
    const { branchId } = context.replica.rawLots.get(outflow.lotId)!;
    return { ...outflow, toBranchId: pickBranchId(context.random, context.replica, branchId) };
  },
  correct_lot: (context) => {
    const outflow = generateLotOutflow(context);
    return { ...outflow, qty: context.random.pickValue(['', '-']) + outflow.qty };
  },
  update_lot: ({ random, replica }) => ({
    id: random.pickRow(replica.rawLots).id,
    reorderLevel: random.pickValue([null, '5']),
  }),
} satisfies Generators;
