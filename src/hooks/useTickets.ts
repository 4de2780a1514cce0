import { useQuery, useQueryClient, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Schema } from '../services/api/types';
import { unwrapResponse } from '../services/api/unwrapResponse';
import { useApi } from './useApi';
import { useIdempotentMutation } from './useIdempotentMutation';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type Ticket = Schema<'Ticket'>;

const ticketKeys = {
  all: ['tickets'],
  list: ['tickets', 'list'],
  getDetail: (ticketId: string) => ['tickets', 'detail', ticketId],
};

export function useTickets(): PagedQuery<Schema<'TicketPage'>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ticketKeys.list,
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(api.GET('/tickets', { params: { query: { cursor } }, signal })),
  });
}

export function useTicket(id: string): UseQueryResult<Ticket> {
  const api = useApi();
  return useQuery({
    queryKey: ticketKeys.getDetail(id),
    queryFn: ({ signal }) => unwrapResponse(api.GET('/tickets/{id}', { params: { path: { id } }, signal })),
  });
}

/** Shows the returned ticket at once. The refetch covers a reply that arrived while the response was in transit. */
function useStoreTicket(): (ticket: Ticket) => void {
  const queryClient = useQueryClient();
  return (ticket) => {
    queryClient.setQueryData(ticketKeys.getDetail(ticket.id), ticket);
    void queryClient.invalidateQueries({ queryKey: ticketKeys.all });
  };
}

export function useCreateTicket(): UseMutationResult<Ticket, Error, Schema<'TicketInput'>> {
  const api = useApi();
  return useIdempotentMutation({
    operation: 'createTicket',
    mutationFn: (body: Schema<'TicketInput'>, key) =>
      unwrapResponse(api.POST('/tickets', { params: { header: { 'idempotency-key': key } }, body })),
    onSuccess: useStoreTicket(),
  });
}

export function useSendTicketMessage(id: string): UseMutationResult<Ticket, Error, Schema<'TicketMessageInput'>> {
  const api = useApi();
  return useIdempotentMutation({
    operation: `sendTicketMessage:${id}`,
    mutationFn: (body: Schema<'TicketMessageInput'>, key) =>
      unwrapResponse(
        api.POST('/tickets/{id}/messages', { params: { path: { id }, header: { 'idempotency-key': key } }, body }),
      ),
    onSuccess: useStoreTicket(),
  });
}
