import { getShortReference } from '@/domain/ids';
import type { Sale } from '@/domain/types';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import { useRuntime } from '@/hooks/useRuntime';

import { renderInvoiceHtml } from './invoiceHtml';

/** Renders the sale to a PDF on the device, so it works offline, and opens the share sheet. */
export function useShareInvoice(sale: Sale): [share: () => void, isSharing: boolean] {
  const { sharePdf } = useRuntime().services;
  const formatter = useFormatter();
  const fileName = `${sale.number ?? `Provisional-${getShortReference(sale.id)}`}.pdf`;
  return useAsyncAction(() => sharePdf(renderInvoiceHtml(sale, formatter), fileName));
}
