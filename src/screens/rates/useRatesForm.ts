import Big from 'big.js';
import { useMemo, useRef, useState } from 'react';

import { navigateBack } from '@/components/ScreenHeader';
import { RuleError } from '@/domain/errors';
import { createOptionalDecimal, getUnitPriceLimits } from '@/domain/fieldSchemas';
import { createId } from '@/domain/ids';
import { formatMetalLabel, formatPurityLabel } from '@/domain/labels';
import { type Alloy, getRateKey } from '@/domain/rates';
import { type AppForm, useAppForm } from '@/hooks/useAppForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useTable } from '@/hooks/useReplica';
import { useTodayRates } from '@/hooks/useToday';
import { useWorkspace } from '@/hooks/useWorkspace';
import { confirmAction, showToast } from '@/stores/feedback';

import { listDistinctAlloys } from './heldAlloys';
import {
  createRatesSchema,
  FINE_GOLD,
  getLatestRates,
  isLargeChange,
  listNewRates,
  listOfferedAlloys,
  type RateTexts,
  type RateValues,
  suggestRate,
} from './rateForm';

export interface RatesForm {
  form: AppForm<RateTexts, RateValues>;
  alloys: readonly Alloy[];
  addAlloy: (alloy: Alloy) => void;
  /** Fills the gold rates that the owner has not typed, in proportion to this one. */
  suggestFromTypedRate: (alloy: Alloy, text: string) => void;
  getHint: (alloy: Alloy) => string | undefined;
}

export function useRatesForm(): RatesForm {
  const formatter = useFormatter();
  const workspace = useWorkspace();
  const items = useTable('items');
  const rawLots = useTable('rawLots');
  const metalRates = useTable('metalRates');
  const todayRates = useTodayRates();
  const latestRates = useMemo(() => getLatestRates(metalRates), [metalRates]);
  const [prefilledRates] = useState(latestRates);
  const [alloys, setAlloys] = useState(() => listOfferedAlloys({ items, rawLots, metalRates }));
  const [suggestionSources, setSuggestionSources] = useState<Record<string, Alloy | null>>({});
  const typedKeys = useRef(new Set<string>());
  const limits = getUnitPriceLimits(formatter.currencyScale);

  function getPrefilledText(alloy: Alloy): string {
    const rate = prefilledRates.get(getRateKey(alloy));
    return formatter.formatInput(rate && Big(rate.ratePerGram).toFixed());
  }

  async function confirmLargeChanges(values: RateValues): Promise<boolean> {
    const lines = listNewRates(alloys, values, todayRates, prefilledRates).flatMap((rate) => {
      const previousRate = latestRates.get(getRateKey(rate))?.ratePerGram;
      if (!previousRate || !isLargeChange(previousRate, rate.ratePerGram)) return [];
      const change = `${formatter.formatRate(previousRate)} to ${formatter.formatRate(rate.ratePerGram)}`;
      return [`${formatMetalLabel(rate.metal, rate.purity)}: ${change}`];
    });
    if (lines.length === 0) return true;
    return confirmAction({
      title: 'Change by more than 20%?',
      message: `${lines.join('\n')}\n\nRates here are for 1 gram, not 10.`,
      confirmLabel: 'Save these rates',
      cancelLabel: 'Check again',
    });
  }

  async function saveRates(values: RateValues): Promise<void> {
    const rates = listNewRates(alloys, values, todayRates, prefilledRates).map((rate) => ({
      id: createId(),
      ...rate,
    }));
    if (rates.length > 0) await workspace.submit('create_metal_rates', { rates });
    else if (todayRates.size === 0) throw new RuleError('no_rates', 'Enter at least one rate.');
    showToast(rates.length > 0 ? "Today's rates are set" : "Today's rates are unchanged");
  }

  const form = useAppForm({
    schema: createRatesSchema(alloys, todayRates, formatter.locale, limits),
    defaultValues: Object.fromEntries(
      alloys.map((alloy) => [getRateKey(alloy), getPrefilledText(alloy)]),
    ),
    confirmSubmit: confirmLargeChanges,
    onSubmit: saveRates,
    onSaved: navigateBack,
  });

  function addAlloy(alloy: Alloy): void {
    form.setValue(getRateKey(alloy), getPrefilledText(alloy));
    setAlloys(listDistinctAlloys([...alloys, alloy]));
  }

  function suggestFromTypedRate(source: Alloy, text: string): void {
    typedKeys.current.add(getRateKey(source));
    const sources: Record<string, Alloy | null> = { [getRateKey(source)]: null };
    const { data: ratePerGram } = createOptionalDecimal(formatter.locale, limits).safeParse(text);
    // Text that is unreadable, or the previous rate again, restores the prefilled rates.
    const isChanged = ratePerGram && text !== getPrefilledText(source);
    for (const alloy of alloys) {
      const key = getRateKey(alloy);
      if (source.metal !== 'gold' || alloy.metal !== 'gold' || typedKeys.current.has(key)) continue;
      const suggestedText = isChanged
        ? formatter.formatInput(suggestRate({ ...source, ratePerGram }, alloy.purity, limits.scale))
        : getPrefilledText(alloy);
      form.setValue(key, suggestedText, {
        shouldDirty: true,
        shouldValidate: form.formState.isSubmitted,
      });
      sources[key] = isChanged ? source : null;
    }
    setSuggestionSources((current) => ({ ...current, ...sources }));
  }

  function getHint(alloy: Alloy): string | undefined {
    const key = getRateKey(alloy);
    const source = suggestionSources[key];
    if (source) return `Based on ${formatPurityLabel(source.metal, source.purity)}`;
    const rate = latestRates.get(key);
    if (!rate) return key === getRateKey(FINE_GOLD) ? 'Also prices old gold' : undefined;
    const when = todayRates.has(key) ? 'Now' : `${formatter.formatDate(rate.date, 'D MMM')}:`;
    return `${when} ${formatter.formatRate(rate.ratePerGram)}`;
  }

  return { form, alloys, addAlloy, suggestFromTypedRate, getHint };
}
