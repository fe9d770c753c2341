import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

const QUERY_KEY = ['recentSearches'];
const MAX_SEARCH_COUNT = 8;

interface RecentSearches {
  /** Latest first. */
  searches: string[];
  addSearch: (text: string) => void;
  removeSearch: (text: string) => void;
  clearSearches: () => void;
}

/** Kept on the phone only, in the persisted cache, which belongs to one account and ends with its session. */
export function useRecentSearches(): RecentSearches {
  const queryClient = useQueryClient();
  const { data: searches = [] } = useQuery<string[]>({
    queryKey: QUERY_KEY,
    queryFn: skipToken,
    meta: { isPersisted: true },
  });
  const setSearches = (texts: string[]): void => void queryClient.setQueryData(QUERY_KEY, texts);
  const listOthers = (text: string): string[] =>
    searches.filter((other) => other.toLowerCase() !== text.toLowerCase());
  return {
    searches,
    addSearch: (text) => setSearches([text, ...listOthers(text)].slice(0, MAX_SEARCH_COUNT)),
    removeSearch: (text) => setSearches(listOthers(text)),
    clearSearches: () => setSearches([]),
  };
}
