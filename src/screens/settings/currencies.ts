import type { Option } from '@/domain/labels';

import { CURRENCY_NAMES } from './currencyNames';

export function formatCurrencyLabel(code: string): string {
  const name = CURRENCY_NAMES[code];
  return name ? `${code} · ${name}` : code;
}

/** `extraCodes` are offered even if they have no name here: the device's, and the current one. */
export function listCurrencyOptions(...extraCodes: (string | null)[]): Option<string>[] {
  return [...new Set([...Object.keys(CURRENCY_NAMES), ...extraCodes])]
    .filter((code) => code !== null)
    .sort()
    .map((code) => ({ value: code, label: formatCurrencyLabel(code) }));
}
