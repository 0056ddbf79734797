import { useEffect, useState } from 'react';

import { getBusinessDate } from '@/domain/dates';
import { type DailyRates, getDailyRates } from '@/domain/rates';

import { useForeground } from './useForeground';
import { useBusiness, useTable } from './useReplica';
import { useWorkspace } from './useWorkspace';

const MINUTE_MS = 60_000;

/** The corrected time in epoch ms. It changes on the minute, so dates roll over at midnight. */
export function useCurrentMinute(): number {
  const { engine } = useWorkspace();
  const [time, setTime] = useState(() => engine.getCurrentTime());
  useForeground(() => setTime(engine.getCurrentTime()));
  useEffect(() => {
    const timer = setTimeout(
      () => setTime(engine.getCurrentTime()),
      MINUTE_MS - (time % MINUTE_MS),
    );
    return () => clearTimeout(timer);
  }, [engine, time]);
  return time;
}

/** Today's date in the business's time zone. */
export function useToday(): string {
  return getBusinessDate(useCurrentMinute(), useBusiness().timeZone);
}

export function useTodayRates(): DailyRates {
  return getDailyRates(useTable('metalRates'), useToday());
}
