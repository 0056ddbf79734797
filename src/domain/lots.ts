// react-native-uuid's v5 does not follow RFC 4122, so its ids would differ from the server's.
import { v5 as deriveUuid } from 'uuid';

import { type DecimalLimits, WEIGHT_LIMITS } from './fieldSchemas';
import { formatPurityLabel } from './labels';
import type { RawLot } from './types';

const LOT_NAMESPACE = '7b1e6c52-3f0a-4d8e-9a47-c5d2f81b0e63';

export const UNIT_BY_LOT_KIND: Record<RawLot['kind'], RawLot['unit']> = {
  metal: 'g',
  stone: 'ct',
  general: 'pc',
};

export function getQuantityLimits(unit: RawLot['unit']): DecimalLimits {
  return unit === 'pc' ? { scale: 0, maximum: '999999' } : WEIGHT_LIMITS;
}

export type LotIdentity = Pick<RawLot, 'branchId' | 'kind' | 'metal' | 'purity' | 'description'>;

/** A lot's id derives from what it holds, so offline clients name the same lot. */
export function deriveLotId(lot: LotIdentity): string {
  const parts = [lot.branchId, lot.kind, lot.metal ?? '', lot.purity ?? '', lot.description];
  return deriveUuid(parts.join('|').toLowerCase(), LOT_NAMESPACE);
}

/** The lot that receives old gold taken in exchange. */
export function getScrapLotIdentity(branchId: string, purity: number): LotIdentity {
  return { branchId, kind: 'metal', metal: 'gold', purity, description: 'Old gold' };
}

/** "Old gold · 22K". */
export function formatLotName(lot: Pick<RawLot, 'description' | 'metal' | 'purity'>): string {
  if (!lot.metal || !lot.purity) return lot.description;
  return `${lot.description} · ${formatPurityLabel(lot.metal, lot.purity)}`;
}
