/** Text for amounts, weights and dates. Decimals are formatted as strings, never as floats. */
import Big from 'big.js';

import { getWallClock, type Instant, parseDate } from './dates';
import { roundHalfUp, WEIGHT_SCALE } from './decimals';
import type { NumberLocale } from './numberInput';
import type { Business, RawLot } from './types';

const MINUS = '−';
const NO_BREAK_SPACE = '\u00a0';

type CompactUnit = readonly [size: number, suffix: string];

const INDIAN_COMPACT_UNITS: readonly CompactUnit[] = [
  [1e7, 'Cr'],
  [1e5, 'L'],
  [1e3, 'K'],
];
const COMPACT_UNITS: readonly CompactUnit[] = [
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'K'],
];

export interface DisplayLocale extends NumberLocale {
  groupSeparator: string;
}

export interface MoneyParts {
  major: string;
  minor: string;
  suffix: string;
}

export class Formatter {
  readonly currencyScale: number;
  readonly currencySymbol: string;
  private readonly currencyPrefix: string;
  private readonly currencySuffix: string;
  private readonly groupPattern: RegExp;
  private readonly compactUnits: readonly CompactUnit[];
  private readonly timeZone: string;

  constructor(
    readonly locale: DisplayLocale,
    business: Pick<Business, 'currency' | 'currencyScale' | 'timeZone'>,
  ) {
    this.currencyScale = business.currencyScale;
    this.timeZone = business.timeZone;
    // Hermes on iOS has no NumberFormat.formatToParts, so the pattern is read from samples.
    const plainFormat = new Intl.NumberFormat(locale.languageTag);
    const [prefix = '', suffix = ''] = new Intl.NumberFormat(locale.languageTag, {
      style: 'currency',
      currency: business.currency,
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    })
      .format(1)
      .split(plainFormat.format(1));
    this.currencyPrefix = prefix;
    this.currencySuffix = suffix;
    this.currencySymbol = (prefix + suffix).trim();
    const usesIndianGroups = plainFormat.format(100000).length === '1,00,000'.length;
    this.groupPattern = usesIndianGroups ? /\B(?=(\d{2})*\d{3}$)/g : /\B(?=(\d{3})+$)/g;
    this.compactUnits = usesIndianGroups ? INDIAN_COMPACT_UNITS : COMPACT_UNITS;
  }

  private splitNumber(value: Big.BigSource, scale?: number): [string, string, string] {
    const text = scale === undefined ? Big(value).toFixed() : roundHalfUp(value, scale);
    const [integer = '', fraction] = text.replace('-', '').split('.');
    return [
      Big(text).lt(0) ? MINUS : '',
      integer.replace(this.groupPattern, this.locale.groupSeparator),
      fraction ? this.locale.decimalSeparator + fraction : '',
    ];
  }

  /** Without `scale`, shows only the decimals that the value has. */
  formatNumber(value: Big.BigSource, scale?: number): string {
    return this.splitNumber(value, scale).join('');
  }

  /** A round number on a chart's axis: "2.5L" in en-IN, "250K" in en-US. */
  formatCompactNumber(value: number): string {
    const [size, suffix] = this.compactUnits.find(([unitSize]) => value >= unitSize) ?? [1, ''];
    return this.formatNumber(Big(value).div(size)) + suffix;
  }

  splitMoney(amount: Big.BigSource, scale = this.currencyScale): MoneyParts {
    const [sign, integer, minor] = this.splitNumber(amount, scale);
    return { major: sign + this.currencyPrefix + integer, minor, suffix: this.currencySuffix };
  }

  /** "₹61,750.00"; pass a `scale` of 0 for a summary figure. */
  formatMoney(amount: Big.BigSource, scale = this.currencyScale): string {
    const { major, minor, suffix } = this.splitMoney(amount, scale);
    return major + minor + suffix;
  }

  /** A rate or unit price, never rounded: "₹6,000", "₹78.50". */
  formatRate(rate: Big.BigSource): string {
    const decimalCount = Big(rate).toFixed().split('.')[1]?.length ?? 0;
    return this.formatMoney(rate, decimalCount && Math.max(decimalCount, this.currencyScale));
  }

  formatWeight(grams: Big.BigSource): string {
    return this.formatQuantity(grams, 'g');
  }

  formatQuantity(quantity: Big.BigSource, unit: RawLot['unit']): string {
    return this.formatNumber(quantity, unit === 'pc' ? 0 : WEIGHT_SCALE) + NO_BREAK_SPACE + unit;
  }

  formatPercent(pct: Big.BigSource): string {
    return `${this.formatNumber(pct)}%`;
  }

  /** "1 piece", "1,248 pieces". */
  formatCount(count: number, singular: string, plural = `${singular}s`): string {
    return `${this.formatNumber(count)} ${count === 1 ? singular : plural}`;
  }

  /** Text for a form field, which `parseDecimalInput` reads back to the same value. */
  formatInput(value: string | null | undefined): string {
    return value?.replace('.', this.locale.decimalSeparator) ?? '';
  }

  /** Formats a `YYYY-MM-DD` date with a dayjs template. */
  formatDate(date: string, template = 'D MMM YYYY'): string {
    return parseDate(date).format(template);
  }

  /** Formats an instant in the business's time zone with a dayjs template. */
  formatDateTime(instant: Instant, template = 'D MMM YYYY, HH:mm'): string {
    return getWallClock(instant, this.timeZone).format(template);
  }
}
