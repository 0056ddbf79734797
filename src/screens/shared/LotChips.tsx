import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/Chip';
import { formatLotName } from '@/domain/lots';
import type { RawLot } from '@/domain/types';

const MAX_CHIP_COUNT = 20;

interface LotChipsProps {
  lots: readonly RawLot[];
  selectedLot: RawLot | undefined;
  onSelect: (lot: RawLot) => void;
}

/** Existing lots, offered below a description field so that a typo does not start a new one. */
export function LotChips({ lots, selectedLot, onSelect }: LotChipsProps): ReactElement | null {
  if (lots.length === 0) return null;
  return (
    <ChipRow>
      {lots.slice(0, MAX_CHIP_COUNT).map((lot) => (
        <Chip
          key={lot.id}
          role="radio"
          label={formatLotName(lot)}
          isSelected={lot === selectedLot}
          onPress={() => onSelect(lot)}
        />
      ))}
    </ChipRow>
  );
}
