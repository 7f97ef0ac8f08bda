import { LIMITS } from '@hiring/domain/limits';
import type { Category } from '@hiring/domain/roles';
import type { PayAsks } from '@hiring/domain/schemas/market';
import { characterCount, looseKey, searchKey } from '@hiring/domain/text';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useOnline } from '@/hooks/device/useOnline';
import { keys } from '@/hooks/query-keys';
import { fetchLocalities, fetchPayAsks } from '@/services/market.service';

const FRESH_MS = 600_000;
const SUGGESTIONS = 8;

/** Undefined while loading, offline or failed: the form never waits for advice. */
export function usePayAsks(category: Category | null, cityId: string): PayAsks | undefined {
  const { data } = useQuery({
    queryKey: keys.payAsks(category, cityId),
    queryFn: () => fetchPayAsks(category, cityId),
    enabled: category !== null && category !== 'other' && cityId !== '',
    staleTime: FRESH_MS,
    meta: { transient: true },
  });
  return useOnline() ? data : undefined;
}

/** The city's first suggestions are kept for offline use; a search adds rarer ones when it can. */
export function useLocalities(cityId: string, typed: string): string[] {
  const search = searchKey(typed);
  const answers = useQueries({
    queries: [...new Set(['', search])].map((q) => ({
      queryKey: keys.localities(cityId, q),
      queryFn: () => fetchLocalities(cityId, q),
      enabled: cityId !== '' && characterCount(q) <= LIMITS.search,
      staleTime: FRESH_MS,
      meta: { transient: q !== '' },
    })),
  });
  const names = answers.flatMap(({ data }) => data?.items.map(({ name }) => name) ?? []);
  return [...new Set(names)].filter((name) => looseKey(name).includes(looseKey(typed))).slice(0, SUGGESTIONS);
}
