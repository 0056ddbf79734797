const ROUND_STEP_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];
const MINIMUM_STEP = 10;
const VALUE_INTERVAL_COUNT = 2;
const WEEK_LENGTH = 7;
const LABEL_INTERVAL_DAYS = 9;

/** Round values from 0 up, the last of which is at least `maximum`. */
export function calculateValueTicks(maximum: number): number[] {
  const exactStep = Math.max(MINIMUM_STEP, maximum / VALUE_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  const factor = ROUND_STEP_FACTORS.find((candidate) => candidate * magnitude >= exactStep) ?? 10;
  return Array.from({ length: VALUE_INTERVAL_COUNT + 1 }, (_, index) => index * factor * magnitude);
}

/** Labels every day of a week, and every ninth day of a longer period, ending on its last. */
export function calculateDateTicks(dayCount: number): { indexes: number[]; template: string } {
  const indexes = Array.from({ length: dayCount }, (_, index) => index);
  if (dayCount <= WEEK_LENGTH) return { indexes, template: 'ddd' };
  return {
    indexes: indexes.filter((index) => (dayCount - 1 - index) % LABEL_INTERVAL_DAYS === 0),
    template: 'D MMM',
  };
}
