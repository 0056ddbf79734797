/** How a purchase order line is named and measured. */
import type { BigSource } from 'big.js';

import type { Formatter } from '@/domain/formatter';
import { formatLotName, UNIT_BY_LOT_KIND } from '@/domain/lots';
import type { PurchaseLine, RawLot, Schemas } from '@/domain/types';

export type LineKind = PurchaseLine['kind'];
export type LineInput = Required<Schemas['PurchaseLineInput']>;

export const UNIT_BY_LINE_KIND: Record<LineKind, RawLot['unit']> = {
  ...UNIT_BY_LOT_KIND,
  item: 'pc',
};

/** A line is named like the lot that it fills: "Bullion · 24K". */
export const formatLineName: (line: LineInput) => string = formatLotName;

export function formatLineQuantity(line: LineInput, qty: BigSource, formatter: Formatter): string {
  return formatter.formatQuantity(qty, UNIT_BY_LINE_KIND[line.kind]);
}

export function convertToLineInput({ qtyReceived, ...line }: PurchaseLine): LineInput {
  return line;
}
