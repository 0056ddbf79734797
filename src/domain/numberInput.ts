/** Reads typed numbers in the device's locale. Input with two readings is refused, never guessed. */
import Big from 'big.js';

import { RuleError } from './errors';

export interface NumberLocale {
  languageTag: string;
  decimalSeparator: string;
}

/** The code points of zero in the Arabic, Persian, Devanagari and Bengali digit sets. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];
const GROUP_SEPARATORS = /[.,'’\s\u066c]/g;
/** Groups of three, or the Indian pattern of twos before a final three. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}(_\d{3})+$|^[1-9]\d?(_\d{2})+_\d{3}$/;

function convertToLatinDigits(text: string): string {
  return Array.from(text, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  }).join('');
}

/** Returns a plain decimal string with at most `scale` decimals, or throws a `RuleError`. */
export function parseDecimalInput(input: string, locale: NumberLocale, scale: number): string {
  const { decimalSeparator } = locale;
  const text = convertToLatinDigits(input.trim());
  if (text.startsWith('-')) throw new RuleError('negative_number', "This can't be negative");

  const [integerText = '', fraction = '', ...surplus] = text.split(decimalSeparator);
  const groupedDigits = integerText.replace(GROUP_SEPARATORS, '_');
  const isWellFormed =
    /\d/.test(text) &&
    surplus.length === 0 &&
    /^\d*$/.test(fraction) &&
    (/^\d*$/.test(groupedDigits) || GROUPED_INTEGER.test(groupedDigits));
  if (!isWellFormed) {
    const example = scale > 0 ? `1250${decimalSeparator}5` : '1250';
    throw new RuleError('invalid_number', `Enter a number like ${example}`);
  }

  const digits = groupedDigits.replace(/_/g, '');
  if (scale >= 3 && integerText === text && /^\d+[.,]\d{3}$/.test(text)) {
    const withDecimals = text.replace(/[.,]/, decimalSeparator);
    throw new RuleError('ambiguous_number', `Type either ${withDecimals} or ${digits}`);
  }

  const value = Big(`0${digits}.${fraction}0`);
  if (!value.round(scale).eq(value)) {
    const message = scale === 0 ? 'Enter a whole number' : `Use at most ${scale} decimals`;
    throw new RuleError('too_many_decimals', message);
  }
  return value.toFixed();
}
