import { useState } from 'react';

interface RefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Shows the spinner only for a refresh that the user pulled, not for a background refetch. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined): RefreshProps {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function onRefresh(): void {
    setIsRefreshing(true);
    void refresh?.().finally(() => setIsRefreshing(false));
  }

  return { refreshing: isRefreshing, onRefresh };
}
