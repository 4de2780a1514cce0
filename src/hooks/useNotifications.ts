import { useMutation, useQueryClient, type InfiniteData, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '../context/SessionContext';
import type { Schema } from '../services/api/types';
import { unwrapResponse } from '../services/api/unwrapResponse';
import { useApi } from './useApi';
import { useLanguage } from './useLanguage';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

type NotificationPages = InfiniteData<Schema<'NotificationPage'>>;

const NOTIFICATIONS_KEY = ['notifications'];

export function useNotifications(): PagedQuery<Schema<'NotificationPage'>> {
  const api = useApi();
  const language = useLanguage();
  const { user } = useSession();

  return usePagedQuery({
    queryKey: [...NOTIFICATIONS_KEY, language],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(api.GET('/notifications', { params: { query: { language, cursor } }, signal })),
    enabled: user !== null,
  });
}

export function useUnreadNotificationCount(): number {
  return useNotifications().data?.pages[0]?.unreadCount ?? 0;
}

function markPagesRead(data: NotificationPages, id: string | undefined): NotificationPages {
  const pages = data.pages.map((page) => ({
    ...page,
    unreadCount: id === undefined ? 0 : Math.max(0, page.unreadCount - 1),
    items: page.items.map((item) => (id === undefined || item.id === id ? { ...item, isRead: true } : item)),
  }));
  return { ...data, pages };
}

/** Marks the unread notification `id` as read, or all of them when `id` is omitted. */
export function useMarkNotificationsRead(): UseMutationResult<void, Error, { id?: string }> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: ({ id }) =>
      unwrapResponse(api.POST('/notifications/read', { body: { ids: id === undefined ? undefined : [id] } })),
    onMutate: async ({ id }) => {
      await queryClient.cancelQueries({ queryKey: NOTIFICATIONS_KEY });
      queryClient.setQueriesData<NotificationPages>(
        { queryKey: NOTIFICATIONS_KEY },
        (data) => data && markPagesRead(data, id),
      );
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY }),
  });
}
