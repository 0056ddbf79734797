const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Doubles from 2 s to 5 min. The jitter keeps clients from retrying together after an outage. */
export function calculateRetryDelayMs(failureCount: number): number {
  const delayMs = FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1) * (1 + Math.random() / 2);
  return Math.min(delayMs, MAX_RETRY_DELAY_MS * (1 - Math.random() / 10));
}
