import { FONTS, LIGHT_THEME } from '@/constants/theme';

import type { Markup } from './html';

const { text, muted, border, divider, gold, goldFill, alert, page } = LIGHT_THEME.colors;

/** Sized so that the heading and 40 one-line rows fit on an A4 page. */
export const INVOICE_STYLES: Markup = {
  markup: `
    @page { size: A4; margin: 12mm; }
    * { box-sizing: border-box; margin: 0; }
    body {
      color: ${text}; font: 9pt/1.35 ${FONTS.regular}, sans-serif;
      -webkit-print-color-adjust: exact; print-color-adjust: exact;
    }
    b, th, tfoot { font-family: ${FONTS.bold}, sans-serif; font-weight: normal; }
    h1, h2 { font: 24pt/1.1 ${FONTS.serif}, serif; }
    h2 { color: ${gold}; font-size: 19pt; white-space: nowrap; }
    h3 { margin-bottom: 2pt; color: ${muted}; font: 7pt ${FONTS.mono}, monospace; letter-spacing: 0.14em; text-transform: uppercase; }
    small, .muted { color: ${muted}; }
    small { font-size: 7pt; }
    .text { overflow-wrap: anywhere; white-space: pre-line; }
    .columns { display: flex; justify-content: space-between; gap: 24pt; }
    .right { flex: none; text-align: right; }
    .heading { padding-bottom: 8pt; border-bottom: 1.5pt solid ${goldFill}; }
    .parties { padding: 8pt 0; }
    .continued { page-break-before: always; padding-bottom: 8pt; }
    table { width: 100%; border-collapse: collapse; }
    tr, .summary { page-break-inside: avoid; }
    th, td { padding: 1.4pt 4pt; text-align: right; vertical-align: baseline; white-space: nowrap; }
    th.text, td.text { width: 100%; text-align: left; white-space: normal; }
    .lines { font-size: 8pt; }
    .lines th { padding: 4pt; background: ${page}; }
    .lines td { border-bottom: 0.5pt solid ${divider}; }
    .lines.short td { padding-top: 6pt; padding-bottom: 6pt; }
    .lines.short small { display: block; }
    .summary { margin-top: 14pt; }
    .notes { flex: 1; min-width: 0; }
    .notes > * { margin-bottom: 10pt; }
    .notes td { padding-left: 0; }
    .totals { flex: none; width: 220pt; }
    .totals td { padding: 2.5pt 4pt; }
    .totals .emphasized td { border-top: 0.75pt solid ${border}; font: 11pt ${FONTS.bold}, sans-serif; padding: 5pt 4pt; }
    .signature { margin-top: 44pt; padding-top: 3pt; border-top: 0.5pt solid ${border}; text-align: center; }
    .void { padding: 2pt 10pt; border-radius: 3pt; background: ${alert}; color: white; letter-spacing: 0.2em; }
    .watermark {
      position: fixed; top: 36%; left: 0; right: 0; text-align: center; transform: rotate(-24deg);
      color: ${alert}; opacity: 0.12; font: 120pt ${FONTS.bold}, sans-serif;
    }
  `,
};
