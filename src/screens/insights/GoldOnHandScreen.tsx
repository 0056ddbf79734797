import type { ReactElement } from 'react';

import { LeadFigure } from '@/components/Figures';
import { ListScreen } from '@/components/ListScreen';
import { convertToGrams } from '@/domain/decimals';
import { calculateGoldOnHand } from '@/domain/insightsStock';
import { useFormatter } from '@/hooks/useFormatter';

import { describeHolding, HoldingRow, NoStockState } from './HoldingRow';
import { SummaryCard } from './SummaryCard';
import { useInsightsScope, useStockOnHand } from './useInsightsScope';

export function GoldOnHandScreen(): ReactElement {
  const formatter = useFormatter();
  const { branchId, label } = useInsightsScope();
  const gold = calculateGoldOnHand(useStockOnHand(branchId));
  return (
    <ListScreen
      title="Gold on hand"
      label={label}
      listHeader={
        gold.holdings.length > 0 && (
          <SummaryCard
            label="Net weight"
            caption={`${formatter.formatWeight(gold.fineWt)} fine. Counts raw gold, and pieces in stock, reserved or in transit.`}
          >
            <LeadFigure major={formatter.formatWeight(gold.netWt)} color="gold" />
          </SummaryCard>
        )
      }
      rows={gold.holdings}
      renderRow={(holding) => (
        <HoldingRow
          holding={holding}
          subtitle={describeHolding(holding, formatter)}
          value={formatter.formatWeight(convertToGrams(holding.netMilligrams))}
          detail={`${formatter.formatWeight(holding.fineWt)} fine`}
        />
      )}
      emptyState={<NoStockState title="No gold on hand" />}
    />
  );
}
