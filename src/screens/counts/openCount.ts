/** A count in progress. It stays on this device until `finish_count` submits it. */
import {
  type CountInput,
  type CountScope,
  getExtraReason,
  hasMovedSince,
  isItemExpected,
} from '@/domain/counts';
import { convertToMilligrams } from '@/domain/decimals';
import { createRequiredText, MAX_LENGTH } from '@/domain/fieldSchemas';
import { describeItemState, findItemByCode, normalizeBarcode } from '@/domain/items';
import { filterByChunk, memoizeByReference, type Table } from '@/domain/table';
import type { Branch, Item } from '@/domain/types';
import type { LocalValue } from '@/offline/localValues';
import type { ScanFeedback } from '@/screens/shared/ScanFeedbackBanner';

/** The server's limits on `scannedIds` and `unknownCodes`. */
export const MAX_SCANNED_ITEMS = 20_000;
export const MAX_UNKNOWN_CODES = 500;

const CODE_SCHEMA = createRequiredText(MAX_LENGTH.code, 'Enter a code');

export interface OpenCount {
  id: string;
  /** Keeps its identity from scan to scan, so values derived from it are reused. */
  scope: CountScope;
  /** The newest first. */
  scannedIds: string[];
  unknownCodes: string[];
}

export const OPEN_COUNT: LocalValue<OpenCount | null> = { name: 'openCount', defaultValue: null };

export function buildCountInput({ scope, scannedIds, unknownCodes }: OpenCount): CountInput {
  return { ...scope, scannedIds, unknownCodes };
}

export interface ScanOutcome {
  /** The count that was passed in, if the scan recorded nothing. */
  count: OpenCount;
  feedback: ScanFeedback;
}

function isSameCode(left: string, right: string | null): boolean {
  return normalizeBarcode(left.toLowerCase()) === normalizeBarcode(right?.toLowerCase() ?? '');
}

function describeLimit(message: string): ScanFeedback {
  return { tone: 'negative', title: 'Not recorded.', message };
}

export function recordItem(count: OpenCount, item: Item, branches: Table<Branch>): ScanOutcome {
  const name = `${item.name} (${item.sku})`;
  if (count.scannedIds.includes(item.id)) {
    return { count, feedback: { tone: 'accent', title: 'Already counted.', message: name } };
  }
  if (hasMovedSince(item, count.scope.startedAt)) {
    const message = `${name} moved after this count started.`;
    return { count, feedback: { tone: 'accent', title: 'No need to count.', message } };
  }
  if (count.scannedIds.length >= MAX_SCANNED_ITEMS) {
    return {
      count,
      feedback: describeLimit('This count is full. Finish it, then count by category.'),
    };
  }
  const reason = getExtraReason(item, count.scope);
  const explanation =
    reason === 'other_category'
      ? `${name} is in ${item.category}.`
      : describeItemState(item, branches);
  return {
    count: {
      ...count,
      scannedIds: [item.id, ...count.scannedIds],
      // The item may have been added to the inventory since its code was first scanned.
      unknownCodes: count.unknownCodes.filter(
        (code) => !isSameCode(code, item.sku) && !isSameCode(code, item.barcode),
      ),
    },
    feedback: reason
      ? { tone: 'warning', title: 'Unexpected.', message: explanation }
      : { tone: 'positive', title: 'Counted.', message: name },
  };
}

function recordUnknownCode(count: OpenCount, text: string): ScanOutcome {
  const code = CODE_SCHEMA.safeParse(text).data;
  if (code === undefined) {
    return { count, feedback: describeLimit("That isn't the code on a piece's tag.") };
  }
  if (count.unknownCodes.some((known) => isSameCode(known, code))) {
    const message = `${code} is in the unexpected list.`;
    return { count, feedback: { tone: 'accent', title: 'Already scanned.', message } };
  }
  if (count.unknownCodes.length >= MAX_UNKNOWN_CODES) {
    return {
      count,
      feedback: describeLimit(`A count holds ${MAX_UNKNOWN_CODES} unknown codes at most.`),
    };
  }
  return {
    count: { ...count, unknownCodes: [code, ...count.unknownCodes] },
    feedback: { tone: 'warning', title: 'Unexpected.', message: `No piece has the code ${code}.` },
  };
}

export function recordCode(
  count: OpenCount,
  code: string,
  items: Table<Item>,
  branches: Table<Branch>,
): ScanOutcome {
  const item = findItemByCode(items, code);
  return item ? recordItem(count, item, branches) : recordUnknownCode(count, code);
}

/** `key` is a scanned item's id or an unknown code. */
export function removeScan(count: OpenCount, key: string): OpenCount {
  return {
    ...count,
    scannedIds: count.scannedIds.filter((id) => id !== key),
    unknownCodes: count.unknownCodes.filter((code) => code !== key),
  };
}

export interface ExpectedStock {
  entriesById: ReadonlyMap<string, { item: Item; milligrams: number }>;
  milligrams: number;
}

const getExpectedStockReader = memoizeByReference((scope: CountScope) => {
  const filterExpectedItems = filterByChunk((item: Item) => isItemExpected(item, scope));
  return memoizeByReference((items: Table<Item>): ExpectedStock => {
    const entries = filterExpectedItems(items).map((item) => ({
      item,
      milligrams: convertToMilligrams(item.grossWt),
    }));
    return {
      entriesById: new Map(entries.map((entry) => [entry.item.id, entry])),
      milligrams: entries.reduce((sum, entry) => sum + entry.milligrams, 0),
    };
  });
});

/** Cached per `scope` and `items`, neither of which a scan changes. */
export function getExpectedStock(items: Table<Item>, scope: CountScope): ExpectedStock {
  return getExpectedStockReader(scope)(items);
}

export interface CountProgress {
  countedItems: Item[];
  countedMilligrams: number;
  /** Scanned, but not expected. It includes items that have moved since they were scanned. */
  otherIds: string[];
}

export function calculateProgress(count: OpenCount, expected: ExpectedStock): CountProgress {
  const progress: CountProgress = { countedItems: [], countedMilligrams: 0, otherIds: [] };
  for (const id of count.scannedIds) {
    const entry = expected.entriesById.get(id);
    if (entry) {
      progress.countedItems.push(entry.item);
      progress.countedMilligrams += entry.milligrams;
    } else {
      progress.otherIds.push(id);
    }
  }
  return progress;
}

export function sortItemsBySku(items: readonly Item[]): Item[] {
  return [...items].sort((left, right) => (left.sku < right.sku ? -1 : 1));
}

const sortExpectedItems = memoizeByReference((expected: ExpectedStock) =>
  sortItemsBySku(Array.from(expected.entriesById.values(), (entry) => entry.item)),
);

export function listUnscannedItems(expected: ExpectedStock, scannedIds: readonly string[]): Item[] {
  const scannedIdSet = new Set(scannedIds);
  return sortExpectedItems(expected).filter((item) => !scannedIdSet.has(item.id));
}
