/** The printed form of a sale. It reads only the sale's own copies, so a reprint never changes. */
import Big from 'big.js';

import { sumDecimals, WEIGHT_SCALE } from '@/domain/decimals';
import type { Formatter } from '@/domain/formatter';
import { getShortReference } from '@/domain/ids';
import { formatMetalLabel, formatPurityLabel, PAYMENT_METHOD_LABELS } from '@/domain/labels';
import { calculateBalanceDue } from '@/domain/sales';
import { formatMaking, listTotalLines, type TotalLine } from '@/domain/saleText';
import type { Payment, Sale, SaleLine, Schemas } from '@/domain/types';

import { html, type Markup } from './html';
import { INVOICE_STYLES } from './invoiceStyles';

const LINES_PER_PAGE = 40;
/** Up to this many lines are set with more space, and with the basis of each making charge. */
const SHORT_SALE_LINES = 10;

function getTitle(sale: Sale): string {
  if (sale.kind === 'order') return 'Order estimate';
  return sale.number === null ? 'Provisional receipt' : 'Invoice';
}

function getNumber(sale: Sale): string {
  return sale.number ?? `Reference ${getShortReference(sale.id)}`;
}

function renderContactDetails({ address, phone, taxId }: Schemas['Party']): Markup {
  const identifiers = [phone, taxId && `Tax ID ${taxId}`].filter(Boolean).join(' · ');
  return html`<p class="text muted">${[address, identifiers].filter(Boolean).join('\n')}</p>`;
}

function renderHeading(sale: Sale, formatter: Formatter): Markup {
  return html`
    <div class="columns heading">
      <div>
        <h1 class="text">${sale.seller.name}</h1>
        ${renderContactDetails(sale.seller)}
      </div>
      <div class="right">
        <h2>${getTitle(sale)}</h2>
        <p><b>${getNumber(sale)}</b></p>
        <p class="muted">${formatter.formatDateTime(sale.createdAt)}</p>
      </div>
    </div>
    <div class="columns parties">
      <div>
        <h3>${sale.kind === 'order' ? 'Reserved for' : 'Billed to'}</h3>
        <p class="text"><b>${sale.buyer?.name ?? 'Walk-in customer'}</b></p>
        ${sale.buyer && renderContactDetails(sale.buyer)}
      </div>
      ${sale.status === 'void' && html`<p class="right"><b class="void">VOID</b></p>`}
    </div>
  `;
}

function formatColumnSum(
  formatter: Formatter,
  lines: readonly SaleLine[],
  field: keyof SaleLine,
): string {
  const scale = field.endsWith('Wt') ? WEIGHT_SCALE : formatter.currencyScale;
  return formatter.formatNumber(sumDecimals(lines.map((line) => line[field])), scale);
}

function renderLineTable(sale: Sale, startIndex: number, formatter: Formatter): Markup {
  const isShort = sale.lines.length <= SHORT_SALE_LINES;
  const isLastPage = startIndex + LINES_PER_PAGE >= sale.lines.length;
  const rows = sale.lines.slice(startIndex, startIndex + LINES_PER_PAGE).map((line, index) => {
    const formatFigure = (field: keyof SaleLine): string =>
      formatColumnSum(formatter, [line], field);
    return html`<tr>
      <td class="muted">${String(startIndex + index + 1)}</td>
      <td class="text">${line.name} <small>${line.sku}</small></td>
      <td>${formatPurityLabel(line.metal, line.purity)}</td>
      <td>${formatFigure('grossWt')}</td>
      <td>${formatFigure('netWt')}</td>
      <td>${formatter.formatNumber(line.rate)}</td>
      <td>${formatFigure('metalValue')}</td>
      <td>${formatFigure('making')}${isShort && html`<small>${formatMaking(line, formatter)}</small>`}</td>
      <td>${formatFigure('stoneValue')}</td>
      <td><b>${formatFigure('lineTotal')}</b></td>
    </tr>`;
  });
  const renderSum = (field: keyof SaleLine): Markup =>
    html`<td>${formatColumnSum(formatter, sale.lines, field)}</td>`;
  const sums = html`<tfoot>
    <tr>
      <td></td>
      <td class="text" colspan="2">${formatter.formatCount(sale.lines.length, 'piece')}</td>
      ${renderSum('grossWt')}${renderSum('netWt')}
      <td></td>
      ${renderSum('metalValue')}${renderSum('making')}${renderSum('stoneValue')}${renderSum('lineTotal')}
    </tr>
  </tfoot>`;
  const headings = ['Purity', 'Gross g', 'Net g', 'Rate per g', 'Metal', 'Making', 'Stones'];
  return html`
    ${startIndex > 0 && html`<p class="continued muted">${sale.seller.name} · ${getNumber(sale)}, continued</p>`}
    <table class="lines ${isShort && 'short'}">
      <thead>
        <tr>
          <th></th>
          <th class="text">Piece</th>
          ${headings.map((heading) => html`<th>${heading}</th>`)}
          <th>Amount ${formatter.currencySymbol}</th>
        </tr>
      </thead>
      <tbody>${rows}</tbody>
      ${isLastPage && sums}
    </table>
  `;
}

function renderNote(title: string, content: string | Markup): Markup {
  return html`<div><h3>${title}</h3><div>${content}</div></div>`;
}

function describeExchange(exchange: Schemas['ExchangeLine'], formatter: Formatter): string {
  const gold = `${formatter.formatWeight(exchange.weight)} of ${formatMetalLabel('gold', exchange.purity)}`;
  const rate = formatter.formatRate(exchange.fineGoldRatePerGram);
  return `${gold}, valued at ${rate} per g of 24K, less ${formatter.formatPercent(exchange.deductionPct)}.`;
}

function renderPayment({ method, amount, at }: Payment, formatter: Formatter): Markup {
  return html`<tr>
    <td class="text">
      ${Big(amount).lt(0) && 'Refund · '}${PAYMENT_METHOD_LABELS[method]}
      <small>${formatter.formatDateTime(at)}</small>
    </td>
    <td>${formatter.formatMoney(amount)}</td>
  </tr>`;
}

function renderNotes(sale: Sale, formatter: Formatter): (Markup | false)[] {
  const payments = sale.payments.map((payment) => renderPayment(payment, formatter));
  const isOrder = sale.kind === 'order';
  return [
    sale.exchange !== null &&
      renderNote('Old gold received', describeExchange(sale.exchange, formatter)),
    payments.length > 0 && renderNote('Payments', html`<table>${payments}</table>`),
    sale.voidReason !== null && renderNote('Voided', html`<p class="text">${sale.voidReason}</p>`),
    isOrder &&
      renderNote('Estimate', 'The pieces are invoiced at the rate of the day of purchase.'),
    !isOrder &&
      sale.number === null &&
      renderNote('Provisional', 'Quote the reference above to get the numbered invoice.'),
  ];
}

function renderSummary(sale: Sale, formatter: Formatter): Markup {
  const settlement: TotalLine[] = [
    { label: 'Paid', value: formatter.formatMoney(sale.paid) },
    {
      label: 'Balance due',
      value: formatter.formatMoney(calculateBalanceDue(sale)),
      isEmphasized: true,
    },
  ];
  const totals = [
    ...listTotalLines(sale, formatter),
    ...(sale.kind === 'invoice' ? settlement : []),
  ];
  const rows = totals.map(
    ({ label, value, isEmphasized = false }) =>
      html`<tr class="${isEmphasized && 'emphasized'}"><td class="text">${label}</td><td>${value}</td></tr>`,
  );
  return html`<div class="columns summary">
    <div class="notes">${renderNotes(sale, formatter)}${renderNote('Served by', sale.memberName)}</div>
    <div class="totals">
      <table>${rows}</table>
      <p class="signature text muted">For ${sale.seller.name}</p>
    </div>
  </div>`;
}

export function renderInvoiceHtml(sale: Sale, formatter: Formatter): string {
  const pageCount = Math.ceil(sale.lines.length / LINES_PER_PAGE);
  const tables = Array.from({ length: pageCount }, (_, pageIndex) =>
    renderLineTable(sale, pageIndex * LINES_PER_PAGE, formatter),
  );
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${getTitle(sale)} ${getNumber(sale)}</title>
        <style>${INVOICE_STYLES}</style>
      </head>
      <body>
        ${sale.status === 'void' && html`<div class="watermark">VOID</div>`}
        ${renderHeading(sale, formatter)}${tables}${renderSummary(sale, formatter)}
      </body>
    </html>`.markup;
}
