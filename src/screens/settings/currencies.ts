import type { Option } from '@/domain/labels';

/** Hermes has no `Intl.DisplayNames`. */
const NAMES_BY_CODE: Record<string, string> = {
  AED: 'UAE dirham',
  AUD: 'Australian dollar',
  BDT: 'Bangladeshi taka',
  BHD: 'Bahraini dinar',
  BRL: 'Brazilian real',
  CAD: 'Canadian dollar',
  CHF: 'Swiss franc',
  CNY: 'Chinese yuan',
  DKK: 'Danish krone',
  EGP: 'Egyptian pound',
  EUR: 'Euro',
  GBP: 'Pound sterling',
  GHS: 'Ghanaian cedi',
  HKD: 'Hong Kong dollar',
  IDR: 'Indonesian rupiah',
  ILS: 'Israeli shekel',
  INR: 'Indian rupee',
  IQD: 'Iraqi dinar',
  JOD: 'Jordanian dinar',
  JPY: 'Japanese yen',
  KES: 'Kenyan shilling',
  KRW: 'South Korean won',
  KWD: 'Kuwaiti dinar',
  LKR: 'Sri Lankan rupee',
  MAD: 'Moroccan dirham',
  MXN: 'Mexican peso',
  MYR: 'Malaysian ringgit',
  NGN: 'Nigerian naira',
  NOK: 'Norwegian krone',
  NPR: 'Nepalese rupee',
  NZD: 'New Zealand dollar',
  OMR: 'Omani rial',
  PHP: 'Philippine peso',
  PKR: 'Pakistani rupee',
  PLN: 'Polish złoty',
  QAR: 'Qatari riyal',
  SAR: 'Saudi riyal',
  SEK: 'Swedish krona',
  SGD: 'Singapore dollar',
  THB: 'Thai baht',
  TRY: 'Turkish lira',
  TWD: 'New Taiwan dollar',
  USD: 'US dollar',
  VND: 'Vietnamese dong',
  ZAR: 'South African rand',
};

export function formatCurrencyLabel(code: string): string {
  const name = NAMES_BY_CODE[code];
  return name ? `${code} · ${name}` : code;
}

/** `extraCodes` are offered even if they have no name here: the device's, and the current one. */
export function listCurrencyOptions(...extraCodes: (string | null)[]): Option<string>[] {
  return [...new Set([...Object.keys(NAMES_BY_CODE), ...extraCodes])]
    .filter((code) => code !== null)
    .sort()
    .map((code) => ({ value: code, label: formatCurrencyLabel(code) }));
}
