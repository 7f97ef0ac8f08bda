import type { Applicant } from '@hiring/domain/schemas/application';
import { useMemo, useState } from 'react';

interface Input {
  /** A new key starts a new order. */
  listKey: string;
  /** False while the first page is on its way, when what the phone had is shown in plain order. */
  settled: boolean;
  known: Applicant[];
  /** Those of `known` who belong in the view, in its order. */
  matching: Applicant[];
  /** The start of `matching` that pages have covered. */
  loaded: Applicant[];
}

interface Places {
  listKey: string;
  ids: Set<string>;
  /** When the latest applicant whom the list started with had applied. */
  since: string;
  /** Those who applied later, and belong higher up than the place they were given. */
  late: string[];
}

function noPlaces(listKey: string, known: Applicant[]): Places {
  const since =
    known
      .map(({ appliedAt }) => appliedAt ?? '')
      .sort()
      .at(-1) ?? '';
  return { listKey, ids: new Set(), since, late: [] };
}

function withNewcomers(places: Places, loaded: Applicant[]): Places {
  const isNewcomer = ({ id }: Applicant): boolean => !places.ids.has(id);
  if (!loaded.some(isNewcomer)) return places;
  const lastPlaced = loaded.map(isNewcomer).lastIndexOf(false);
  const late = loaded.filter(
    (one, index) => index < lastPlaced && isNewcomer(one) && (one.appliedAt ?? '') > places.since,
  );
  return {
    ...places,
    ids: new Set([...places.ids, ...loaded.map(({ id }) => id)]),
    late: [...places.late, ...late.map(({ id }) => id)],
  };
}

/** Keeps each row in the place where it first showed, so that nothing moves under a finger. */
export function useSteadyOrder({ listKey, settled, known, matching, loaded }: Input): {
  rows: Applicant[];
  everShown: Applicant[];
  arrivals: number;
} {
  const [kept, keep] = useState<Places | null>(null);
  const current = kept?.listKey === listKey ? kept : null;
  const places = (current ?? settled) ? withNewcomers(current ?? noPlaces(listKey, known), loaded) : null;
  if (places && places !== kept) keep(places);

  return useMemo(() => {
    if (!places) return { rows: loaded, everShown: loaded, arrivals: 0 };
    const byId = new Map(known.map((one) => [one.id, one]));
    const belongs = new Set(matching);
    const everShown = [...places.ids].flatMap((id) => byId.get(id) ?? []);
    const rows = everShown.filter((one) => belongs.has(one));
    const arrivals = rows.filter((one) => !one.seenByEmployer && places.late.includes(one.id)).length;
    return { rows, everShown, arrivals };
  }, [places, known, matching, loaded]);
}
