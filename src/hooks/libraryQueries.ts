import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useServices } from '../contexts/AppContext';
import { SAVE_INTERVAL_MS } from '../domain/thresholds';
import type { LibraryService } from '../services/appServices';

const RECENT_SESSION_COUNT = 3;
const HISTORY_PAGE_SIZE = 20;

/** A screen that is covered by another reads nothing, and reloads when it is focused again. */
function useLibraryQuery<Data>(
  queryKey: string[],
  readData: (library: LibraryService) => Promise<Data>,
  refetchInterval?: number,
) {
  const { library } = useServices();
  const subscribed = useIsFocused();
  return useQuery({ queryKey, queryFn: () => readData(library), subscribed, refetchInterval });
}

/** Polled, because neither a periodic save nor midnight changes the library's revision. */
export function useTodayFocusedMs() {
  return useLibraryQuery(['today'], (library) => library.getTodayFocusedMs(), SAVE_INTERVAL_MS);
}

export function useRecentSessions() {
  return useLibraryQuery(
    ['recentSessions'],
    async (library) => (await library.listSessions(RECENT_SESSION_COUNT)).sessions,
    SAVE_INTERVAL_MS,
  );
}

export function useSessionDetail(sessionId: string) {
  return useLibraryQuery(['session', sessionId], (library) => library.getSessionDetail(sessionId));
}

export function useUsedBytes() {
  return useLibraryQuery(['usedBytes'], (library) => library.getUsedBytes());
}

/** Stays subscribed while History is covered, so that its pages and scroll position are kept. */
export function useSessionHistory() {
  const { library } = useServices();
  return useInfiniteQuery({
    queryKey: ['history'],
    queryFn: ({ pageParam }) => library.listSessions(HISTORY_PAGE_SIZE, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.sessions),
    // A cached result would reload every page that was ever scrolled to on the next visit.
    gcTime: 0,
  });
}
