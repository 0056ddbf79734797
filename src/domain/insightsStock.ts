/**
 * Stock figures. Weights are summed per chunk as integer milligrams and priced once per alloy, so
 * no decimal arithmetic runs per item. A null `branchId` covers all branches.
 */
import Big from 'big.js';

import { addDays } from './dates';
import {
  convertToGrams,
  convertToMilligrams,
  roundHalfUp,
  sumAmounts,
  sumDecimals,
  WEIGHT_SCALE,
} from './decimals';
import { type Alloy, compareAlloys, type DailyRates, getRateKey } from './rates';
import { deriveByChunk, type Table } from './table';
import type { Item, Metal, RawLot } from './types';

export const AGEING_THRESHOLD_DAYS = 180;

/** Added to a purity, which is at most 1,000, each gives a numeric key for an alloy. */
const KEY_OFFSET_BY_METAL: Record<Metal, number> = { gold: 0, silver: 2000, platinum: 4000 };

interface ItemGroup extends Alloy {
  branchId: string;
  items: Item[];
  netMilligrams: number;
  stoneValues: string[];
}

/** Everything on hand in one alloy. */
export interface Holding extends Alloy {
  id: string;
  items: Item[];
  lots: RawLot[];
  netMilligrams: number;
}

export interface StockOnHand {
  /** Gold first, then the finest first. */
  holdings: Holding[];
  /** The entered value of the stones that are set in the items. */
  itemStoneValue: Big;
  /** Stone and general lots, which have no daily rate. */
  nonMetalLots: RawLot[];
}

function calculateNetMilligrams(item: Item): number {
  // Most items have no stones, and parsing a weight is the costliest step per item.
  const stoneMilligrams = item.stoneWt === '0.000' ? 0 : convertToMilligrams(item.stoneWt);
  return convertToMilligrams(item.grossWt) - stoneMilligrams;
}

const groupItemsByChunk = deriveByChunk((items: Item[]) => {
  const groups: ItemGroup[] = [];
  const groupsByBranch = new Map<string, Map<number, ItemGroup>>();
  for (const item of items) {
    const { status, branchId, metal, purity } = item;
    if (status !== 'in_stock' && status !== 'reserved' && status !== 'in_transit') continue;
    let groupsByAlloy = groupsByBranch.get(branchId);
    if (!groupsByAlloy) {
      groupsByAlloy = new Map();
      groupsByBranch.set(branchId, groupsByAlloy);
    }
    const alloyKey = KEY_OFFSET_BY_METAL[metal] + purity;
    let group = groupsByAlloy.get(alloyKey);
    if (!group) {
      group = { branchId, metal, purity, items: [], netMilligrams: 0, stoneValues: [] };
      groupsByAlloy.set(alloyKey, group);
      groups.push(group);
    }
    group.items.push(item);
    group.netMilligrams += calculateNetMilligrams(item);
    if (item.stones.length > 0)
      for (const stone of item.stones) group.stoneValues.push(stone.value);
  }
  return groups;
});

/** Covers in-stock, reserved and in-transit items. One in transit counts at its origin. */
export function summarizeStock(
  items: Table<Item>,
  lots: Table<RawLot>,
  branchId: string | null,
): StockOnHand {
  const holdings = new Map<string, Holding>();
  function getHolding({ metal, purity }: Alloy): Holding {
    const id = getRateKey({ metal, purity });
    const holding = holdings.get(id) ?? {
      id,
      metal,
      purity,
      items: [],
      lots: [],
      netMilligrams: 0,
    };
    holdings.set(id, holding);
    return holding;
  }

  const stoneValues: string[] = [];
  for (const group of groupItemsByChunk(items).flat()) {
    if (branchId !== null && group.branchId !== branchId) continue;
    const holding = getHolding(group);
    holding.items.push(...group.items);
    holding.netMilligrams += group.netMilligrams;
    stoneValues.push(...group.stoneValues);
  }

  const nonMetalLots: RawLot[] = [];
  for (const lot of lots.getAll()) {
    const { metal, purity, weightOnHand } = lot;
    if ((branchId !== null && lot.branchId !== branchId) || Big(weightOnHand).eq(0)) continue;
    if (metal === null || purity === null) {
      nonMetalLots.push(lot);
    } else {
      const holding = getHolding({ metal, purity });
      holding.lots.push(lot);
      holding.netMilligrams += convertToMilligrams(weightOnHand);
    }
  }
  return {
    holdings: Array.from(holdings.values()).sort(compareAlloys),
    itemStoneValue: sumAmounts(stoneValues),
    nonMetalLots,
  };
}

export interface ValuedHolding extends Holding {
  rate: string;
  value: string;
}

export interface StockValue {
  /** Null when there is metal on hand and none of it has a rate. */
  total: Big | null;
  valuedHoldings: ValuedHolding[];
  unvaluedHoldings: Holding[];
}

export function calculateLotCost(lot: RawLot, scale: number): string {
  return roundHalfUp(Big(lot.weightOnHand).times(lot.costPerUnit ?? 0), scale);
}

/** Metal at `rates`, set stones as entered, and other lots at cost. Making is left out. */
export function calculateStockValue(
  stock: StockOnHand,
  rates: DailyRates,
  scale: number,
): StockValue {
  const valuedHoldings = stock.holdings.flatMap((holding) => {
    const rate = rates.get(holding.id)?.ratePerGram;
    if (rate === undefined) return [];
    const value = roundHalfUp(Big(convertToGrams(holding.netMilligrams)).times(rate), scale);
    return { ...holding, rate, value };
  });
  const unvaluedHoldings = stock.holdings.filter((holding) => !rates.has(holding.id));
  const total = sumDecimals([
    ...valuedHoldings.map((holding) => holding.value),
    ...stock.nonMetalLots.map((lot) => calculateLotCost(lot, scale)),
    stock.itemStoneValue,
  ]);
  const hasNoRate = valuedHoldings.length === 0 && unvaluedHoldings.length > 0;
  return { total: hasNoRate ? null : total, valuedHoldings, unvaluedHoldings };
}

export interface GoldOnHand {
  holdings: (Holding & { fineWt: string })[];
  netWt: string;
  fineWt: string;
}

/** Each purity's fine weight is rounded once, so the rows add up to the total. */
export function calculateGoldOnHand(stock: StockOnHand): GoldOnHand {
  const holdings = stock.holdings
    .filter((holding) => holding.metal === 'gold')
    .map((holding) => {
      const fineWt = Big(convertToGrams(holding.netMilligrams)).times(holding.purity).div(1000);
      return { ...holding, fineWt: roundHalfUp(fineWt, WEIGHT_SCALE) };
    });
  return {
    holdings,
    netWt: convertToGrams(holdings.reduce((sum, holding) => sum + holding.netMilligrams, 0)),
    fineWt: sumDecimals(holdings.map((holding) => holding.fineWt)).toFixed(WEIGHT_SCALE),
  };
}

/** The items acquired more than `AGEING_THRESHOLD_DAYS` before `today`, in no particular order. */
export function findAgeingItems(stock: StockOnHand, today: string): Item[] {
  const cutoffDate = addDays(today, -AGEING_THRESHOLD_DAYS);
  return stock.holdings.flatMap(({ items }) =>
    items.filter((item) => item.acquiredOn < cutoffDate),
  );
}

/** Oldest first. It sorts the distinct dates, which are far fewer than the items. */
export function sortByAcquisitionDate(items: readonly Item[]): Item[] {
  const itemsByDate = new Map<string, Item[]>();
  for (const item of items) {
    const dateItems = itemsByDate.get(item.acquiredOn);
    if (dateItems) dateItems.push(item);
    else itemsByDate.set(item.acquiredOn, [item]);
  }
  return Array.from(itemsByDate.keys())
    .sort()
    .flatMap((date) => itemsByDate.get(date) ?? []);
}

export function sumNetWeight(items: readonly Item[]): string {
  return convertToGrams(items.reduce((sum, item) => sum + calculateNetMilligrams(item), 0));
}
