import { useState } from 'react';
import { useUserStorage } from '../context/useUserStorage';

const STORAGE_KEY = 'recentSearches';
const MAX_SEARCH_COUNT = 8;

interface RecentSearches {
  /** Newest first. */
  searches: string[];
  addSearch: (q: string) => void;
  clearSearches: () => void;
}

export function useRecentSearches(): RecentSearches {
  const storage = useUserStorage();
  const [searches, setSearches] = useState(() => storage.getItem<string[]>(STORAGE_KEY) ?? []);

  function saveSearches(nextSearches: string[]): void {
    setSearches(nextSearches);
    void storage.setItem(STORAGE_KEY, nextSearches);
  }

  return {
    searches,
    addSearch: (q) =>
      saveSearches(
        [q, ...searches.filter((search) => search.toLowerCase() !== q.toLowerCase())].slice(0, MAX_SEARCH_COUNT),
      ),
    clearSearches: () => saveSearches([]),
  };
}
