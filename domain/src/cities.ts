// Indian cities of about 100,000 people or more, and the capitals of states and union territories.
// Places and coordinates are from GeoNames (https://www.geonames.org), licensed CC BY 4.0. Changes: names
// brought up to date, Hindi names added, districts folded into their city, and coordinates rounded.
import { ncrRows, otherRows, stateNames, type CityRow } from './data/cities';

export interface City {
  id: string;
  name: string;
  hindiName: string;
  state: string;
  hindiState: string;
  regionGroup: string | null;
  lat: number;
  lng: number;
  aliases: readonly string[];
}

function toCity(row: CityRow, regionGroup: string | null): City {
  const [id, name, hindiName, stateCode, lat, lng, ...aliases] = row;
  const [state, hindiState] = stateNames[stateCode];
  return { id, name, hindiName, state, hindiState, regionGroup, lat, lng, aliases };
}

/** NCR first, then the largest first. */
export const cities: readonly City[] = [
  ...ncrRows.map((row) => toCity(row, 'NCR')),
  ...otherRows.map((row) => toCity(row, null)),
];

const citiesById = new Map(cities.map((city) => [city.id, city]));

export function findCity(id: string): City | undefined {
  return citiesById.get(id);
}

/** An unknown id is shown as it is, since a newer server may list a city that this app lacks. */
export function cityName(id: string, language: 'en' | 'hi'): string {
  const city = findCity(id);
  if (!city) return id;
  return language === 'hi' ? city.hindiName : city.name;
}
