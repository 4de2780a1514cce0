import { getExportFileName, getInvoiceFileName, type ExportPeriod } from '@dhuri/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ResponseBody, Schema } from '../services/api/types';
import { unwrapResponse } from '../services/api/unwrapResponse';
import { useApi } from './useApi';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useShareAction, type ShareAction } from './useShareAction';

export function useInvoiceMonths(): UseQueryResult<Schema<'InvoiceMonth'>[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['invoices', 'months'],
    queryFn: async ({ signal }) => (await unwrapResponse(api.GET('/invoices/months', { signal }))).items,
  });
}

export function usePurchases(month: string): PagedQuery<ResponseBody<'/invoices', 'get'>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['invoices', 'list', month],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(api.GET('/invoices', { params: { query: { month, cursor } }, signal })),
  });
}

/** Without `version`, shares the current invoice. */
export function useShareInvoice(subOrderId: string, invoice: { invoiceNo: string; version?: number }): ShareAction {
  const query = invoice.version === undefined ? '' : `?version=${invoice.version}`;
  return useShareAction({
    path: `/sub-orders/${subOrderId}/invoice${query}`,
    name: getInvoiceFileName(invoice.invoiceNo),
  });
}

export function useShareExport(period: ExportPeriod): ShareAction {
  const query = 'month' in period ? `month=${period.month}` : `financialYear=${period.financialYear}`;
  return useShareAction({ path: `/invoices/export?${query}`, name: getExportFileName(period) });
}
