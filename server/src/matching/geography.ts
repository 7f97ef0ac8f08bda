import { cities, findCity } from '@hiring/domain/cities';
import { kmBetween, type Point } from '@hiring/domain/distance';
import { NEAR_KM, reachOf } from '@hiring/domain/match-score';

// A degree of latitude is never under 110 km, so this spares measuring to cities that cannot be near.
const NEAR_DEGREES = NEAR_KM / 110;

/** The cities, other than their own, for whose jobs this worker is near. */
export function nearbyCityIds(worker: Point & { cityId: string }): string[] {
  return cities
    .filter(({ id, lat }) => id !== worker.cityId && Math.abs(lat - worker.lat) <= NEAR_DEGREES)
    .filter(({ id }) => reachOf(id, worker).near)
    .map(({ id }) => id);
}

const othersByCity = new Map<string, string[]>();

/** Every other city, the nearest first. */
export function cityIdsAround(cityId: string): string[] {
  const known = othersByCity.get(cityId);
  if (known) return known;
  const centre = findCity(cityId);
  if (!centre) throw new Error(`Unknown city ${cityId}`);
  const others = cities
    .filter((city) => city !== centre)
    .map((city) => ({ id: city.id, km: kmBetween(centre, city) }))
    .sort((a, b) => a.km - b.km)
    .map(({ id }) => id);
  othersByCity.set(cityId, others);
  return others;
}
