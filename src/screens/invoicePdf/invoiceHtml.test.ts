import { Formatter } from '@/domain/formatter';
import {
  createTestBusiness,
  createTestPayment,
  createTestSale,
  createTestSaleLine,
} from '@/testing/builders';

import { renderInvoiceHtml } from './invoiceHtml';

const formatter = new Formatter(
  { languageTag: 'en-IN', decimalSeparator: '.', groupSeparator: ',' },
  createTestBusiness(),
);

function renderText(overrides) {
  const body = renderInvoiceHtml(createTestSale(overrides), formatter).split('<body>')[1];
  return body.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');
}

function countLineTables(lineCount) {
  const sale = createTestSale({
    lines: Array.from({ length: lineCount }, () => createTestSaleLine()),
  });
  return renderInvoiceHtml(sale, formatter).match(/<table class="lines/g).length;
}

test('a line prints its purity, weights, rate, making and stones', () => {
  expect(renderText()).toContain(
    'Lotus ring RG-00412 22K 10.000 9.500 6,000 57,000.00 4,750.00 ₹500 per g 0.00 61,750.00',
  );
});

test.each(['seller', 'buyer'])("the %s's name, address and tax ID are printed", (party) => {
  const text = renderText({
    [party]: { name: 'Test party', address: '1 Test Road', phone: null, taxId: '29ABC' },
  });

  expect(text).toContain('Test party 1 Test Road Tax ID 29ABC');
});

test('old gold, discount and round-off are listed in the totals', () => {
  const text = renderText({
    exchange: {
      weight: '8.000',
      purity: 916,
      deductionPct: '2',
      fineGoldRatePerGram: '6550',
      value: '47038.43',
    },
    discount: '500.00',
    subtotal: '14211.57',
    tax: '426.35',
    roundOff: '0.08',
    total: '14638.00',
  });

  expect(text).toContain(
    'Old gold −₹47,038.43 Discount −₹500.00 Subtotal ₹14,211.57 Tax 3% ₹426.35 Round-off ₹0.08 Total ₹14,638.00',
  );
});

test('a part payment leaves a balance', () => {
  const text = renderText({ paid: '1000.00', payments: [createTestPayment()] });

  expect(text).toContain('Paid ₹1,000.00 Balance due ₹62,602.50');
});

test('an invoice without a number is a provisional receipt with its reference', () => {
  const text = renderText({ number: null, id: '0f00abcd-0000-4000-8000-000000000001' });

  expect(text).toContain('Provisional receipt Reference 0F00ABCD');
});

test.each([
  ['void', true],
  ['paid', false],
])('an invoice with status %s carries the VOID mark: %s', (status, hasMark) => {
  expect(renderText({ status }).includes('VOID')).toBe(hasMark);
});

test.each([
  [40, 1],
  [41, 2],
  [200, 5],
])('%i lines take %i pages of lines', (lineCount, expectedPageCount) => {
  expect(countLineTables(lineCount)).toBe(expectedPageCount);
});

test('markup in any user text is printed as text', () => {
  const text = '<img src=x>';
  const party = { name: text, address: text, phone: text, taxId: text };
  const lines = Array.from({ length: 41 }, () => createTestSaleLine({ name: text, sku: text }));
  const sale = createTestSale({
    seller: party,
    buyer: party,
    lines,
    voidReason: text,
    memberName: text,
  });

  const markup = renderInvoiceHtml(sale, formatter);

  expect(markup).not.toContain('<img');
  expect(markup).toContain('&lt;img src=x&gt;');
});
