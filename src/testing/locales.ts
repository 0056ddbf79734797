import type { DisplayLocale } from '@/domain/formatter';

function defineLocale(
  languageTag: string,
  decimalSeparator: string,
  groupSeparator: string,
): [string, DisplayLocale] {
  return [languageTag, { languageTag, decimalSeparator, groupSeparator }];
}

export const LOCALES = Object.fromEntries([
  defineLocale('en-IN', '.', ','),
  defineLocale('en-US', '.', ','),
  defineLocale('de-DE', ',', '.'),
  defineLocale('de-CH', '.', '’'),
  defineLocale('fr-FR', ',', '\u202f'),
  defineLocale('ar-KW', '\u066b', '\u066c'),
]);
