import { router } from 'expo-router';
import Gem from 'lucide-react-native/icons/gem';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { RowGroup, Section } from '@/components/Card';
import { LeadAmount, LeadFigure } from '@/components/Figures';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { convertToGrams } from '@/domain/decimals';
import { calculateLotCost, calculateStockValue, type Holding } from '@/domain/insightsStock';
import { getBranchName } from '@/domain/replica';
import { useFormatter } from '@/hooks/useFormatter';
import { useTable } from '@/hooks/useReplica';
import { useTodayRates } from '@/hooks/useToday';
import { LotRow } from '@/screens/lots/LotRow';
import { compareLots } from '@/screens/lots/lotSummary';

import { HoldingRow, NoStockState } from './HoldingRow';
import { SummaryCard } from './SummaryCard';
import { useInsightsScope, useStockOnHand } from './useInsightsScope';

export function StockValueScreen(): ReactElement {
  const formatter = useFormatter();
  const { currencyScale } = formatter;
  const { branchId, label } = useInsightsScope();
  const branches = useTable('branches');
  const stock = useStockOnHand(branchId);
  const { total, valuedHoldings, unvaluedHoldings } = calculateStockValue(
    stock,
    useTodayRates(),
    currencyScale,
  );
  const formatNetWeight = (holding: Holding): string =>
    formatter.formatWeight(convertToGrams(holding.netMilligrams));

  if (stock.holdings.length + stock.nonMetalLots.length === 0) {
    return (
      <Screen title="Stock value" label={label}>
        <NoStockState title="No stock to value" />
      </Screen>
    );
  }
  return (
    <Screen title="Stock value" label={label}>
      <SummaryCard
        label="At today's rates"
        caption="Metal, stones and supplies. Making is left out."
      >
        {total ? <LeadAmount amount={total} /> : <LeadFigure major="Not valued" />}
      </SummaryCard>
      {unvaluedHoldings.length > 0 && (
        <Section title="No rate today">
          <RowGroup>
            {unvaluedHoldings.map((holding) => (
              <HoldingRow
                key={holding.id}
                holding={holding}
                subtitle={formatNetWeight(holding)}
                detail={<Badge tone="warning" label="Not valued" />}
              />
            ))}
          </RowGroup>
          <Banner
            tone="warning"
            title="Set today's rates"
            message="to value these."
            onPress={() => router.push('/rates')}
          />
        </Section>
      )}
      {valuedHoldings.length > 0 && (
        <Section title="Metal">
          <RowGroup>
            {valuedHoldings.map((holding) => (
              <HoldingRow
                key={holding.id}
                holding={holding}
                subtitle={formatNetWeight(holding)}
                value={formatter.formatMoney(holding.value)}
                detail={`${formatter.formatRate(holding.rate)} per g`}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {(stock.itemStoneValue.gt(0) || stock.nonMetalLots.length > 0) && (
        <Section title="Stones and supplies">
          <RowGroup>
            {stock.itemStoneValue.gt(0) && (
              <Row
                title="Stones set in pieces"
                leading={<IconTile icon={Gem} size={46} />}
                value={formatter.formatMoney(stock.itemStoneValue)}
                detail="as entered"
              />
            )}
            {[...stock.nonMetalLots].sort(compareLots).map((lot) => (
              <LotRow
                key={lot.id}
                lot={lot}
                subtitle={`${formatter.formatQuantity(lot.weightOnHand, lot.unit)} · ${getBranchName(branches, lot.branchId)}`}
                value={formatter.formatMoney(calculateLotCost(lot, currencyScale))}
                detail="at cost"
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
