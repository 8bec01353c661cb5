import { keepPreviousData, queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import type { CityMatch, PlaceSearch } from '@/core/places/types';

import { useIsOnline } from '../hooks';
import { useServices } from '../services';

const MIN_QUERY_LENGTH = 2;
const DEBOUNCE_MS = 300;

export type SearchStatus = 'offline' | 'idle' | 'loading' | 'failed' | 'empty' | 'matched';

function getSearchOptions(placeSearch: PlaceSearch, query: string) {
  return queryOptions({
    queryKey: ['citySearch', query],
    queryFn: () => (query.length < MIN_QUERY_LENGTH ? null : placeSearch.searchCities(query)),
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
}

export function useCitySearch(text: string) {
  const { placeSearch } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const query = text.trim();
  const [debouncedQuery] = useDebounce(query, DEBOUNCE_MS);
  const { data: matches, isError } = useQuery({
    ...getSearchOptions(placeSearch, debouncedQuery),
    enabled: isOnline,
  });

  function getStatus(): SearchStatus {
    if (!isOnline) return 'offline';
    if (query.length < MIN_QUERY_LENGTH) return 'idle';
    if (isError) return 'failed';
    if (!matches) return 'loading';
    return matches.length > 0 ? 'matched' : 'empty';
  }

  /** Bypasses the debounce, so that Enter never opens a result of an earlier query. */
  async function findFirstMatch(): Promise<CityMatch | undefined> {
    if (!isOnline) return undefined;
    const options = getSearchOptions(placeSearch, query);
    await queryClient.prefetchQuery(options);
    return queryClient.getQueryData(options.queryKey)?.[0];
  }

  return { status: getStatus(), matches: matches ?? [], findFirstMatch };
}
