import { router } from 'expo-router';
import HistoryIcon from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/Button';
import { MainCard, RowGroup, Section } from '@/components/Card';
import { FormScreen } from '@/components/form/Form';
import { TextField } from '@/components/form/TextField';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { formatMetalLabel } from '@/domain/labels';
import { getRateKey } from '@/domain/rates';
import { useFormatter } from '@/hooks/useFormatter';
import { useBusiness, useTable } from '@/hooks/useReplica';
import { useToday } from '@/hooks/useToday';

import { AddAlloySheet } from './AddAlloySheet';
import { RateUpdateRow } from './RateUpdateRow';
import { listRateUpdates } from './rateUpdates';
import { useRatesForm } from './useRatesForm';

const RECENT_UPDATE_COUNT = 3;
const CELL_PADDING = SPACING.section / 2;

function openPastRates(): void {
  router.push('/rates/past');
}

function RecentUpdates(): ReactElement | null {
  const rates = useTable('metalRates');
  const updates = useMemo(() => listRateUpdates(rates.getAll()), [rates]);
  if (updates.length === 0) return null;
  return (
    <Section title="Past rates">
      <RowGroup>
        {updates.slice(0, RECENT_UPDATE_COUNT).map((update) => (
          <RateUpdateRow key={update.id} update={update} />
        ))}
        <Button variant="link" label="Show all past rates" onPress={openPastRates} />
      </RowGroup>
    </Section>
  );
}

export function RatesScreen(): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const { currency } = useBusiness();
  const { form, alloys, addAlloy, suggestFromTypedRate, getHint } = useRatesForm();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <FormScreen
      label={formatter.formatDate(today, 'dddd D MMM')}
      title="Metal rates"
      form={form}
      submitLabel="Save today's rates"
      actions={<IconButton icon={HistoryIcon} label="Past rates" onPress={openPastRates} />}
    >
      <MainCard>
        <Text variant="label">{`Today · ${currency} per gram`}</Text>
        <View style={styles.grid}>
          {alloys.map((alloy) => (
            <View key={getRateKey(alloy)} style={styles.cell}>
              <TextField
                control={form.control}
                name={getRateKey(alloy)}
                label={formatMetalLabel(alloy.metal, alloy.purity)}
                kind="decimal"
                unit="/g"
                hint={getHint(alloy)}
                onChangeText={(text) => suggestFromTypedRate(alloy, text)}
              />
            </View>
          ))}
        </View>
        <Button
          variant="secondary"
          icon={Plus}
          label="Add a purity"
          onPress={() => setIsAdding(true)}
        />
      </MainCard>
      <Text variant="caption" align="center">
        Type one gold rate and the others follow. A purity left empty can’t be sold today.
      </Text>
      <RecentUpdates />
      {isAdding && (
        <AddAlloySheet listedAlloys={alloys} onAdd={addAlloy} onClose={() => setIsAdding(false)} />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '50%', padding: CELL_PADDING },
});
