/** A shop with two items and a customer, opened on a sale of the ring. */
import { createTestCustomer, createTestItem, createTestRate } from './builders';
import { renderApp, type RenderOptions } from './renderApp';

export const ring = createTestItem({ barcode: '000123' });
export const chain = createTestItem({ sku: 'CH-00001', name: 'Rope chain' });
export const customer = createTestCustomer();
export const RING_SALE_PATH = `/sales/new?itemId=${ring.id}`;
const RATES = [createTestRate(), createTestRate({ purity: 999, ratePerGram: '6550' })];

export function renderNewSale({ rows, ...options }: RenderOptions = {}) {
  return renderApp({
    path: RING_SALE_PATH,
    rows: { items: [ring, chain], customers: [customer], metalRates: RATES, ...rows },
    ...options,
  });
}
