import { describe, expect, it } from 'vitest';
import { cities, cityName, findCity } from '../src/cities';
import { citiesSpeltLike, searchCities } from '../src/city-search';

const idsFor = (query: string) => searchCities(query).map((city) => city.id);

describe('the city list', () => {
  it('gives each city its own slug', () => {
    const ids = cities.map((city) => city.id);
    expect(new Set(ids).size).toBe(ids.length);
    expect(ids.filter((id) => !/^[a-z]+(-[a-z]+)*$/.test(id))).toEqual([]);
  });

  it('places every city inside India, and no two on one spot', () => {
    expect(cities.filter(({ lat, lng }) => !(lat > 8 && lat < 35 && lng > 68 && lng < 97.5))).toEqual([]);
    expect(new Set(cities.map(({ lat, lng }) => `${lat},${lng}`)).size).toBe(cities.length);
  });

  it('starts with the six cities of NCR, then the largest', () => {
    const ncr = cities.filter((city) => city.regionGroup === 'NCR');
    expect(ncr.map(({ id, lat, lng }) => [id, lat, lng])).toEqual([
      ['delhi', 28.65195, 77.23149],
      ['noida', 28.58, 77.33],
      ['greater-noida', 28.49615, 77.53601],
      ['gurugram', 28.4601, 77.02635],
      ['ghaziabad', 28.66535, 77.43915],
      ['faridabad', 28.41124, 77.31316],
    ]);
    expect(cities.slice(0, 6)).toEqual(ncr);
    expect(cities[6]).toMatchObject({ id: 'mumbai', state: 'Maharashtra', regionGroup: null });
  });

  it('names every city and state in plain Latin letters and in Hindi', () => {
    expect(cities.filter((city) => !/^[A-Za-z -]+$/.test(city.name + city.state))).toEqual([]);
    const hindiNames = cities.flatMap((city) => [city.hindiName, city.hindiState]);
    expect(hindiNames.filter((name) => !/^[\p{Script=Devanagari} -]+$/u.test(name))).toEqual([]);
  });

  it('covers all 28 states and 8 union territories', () => {
    expect(new Set(cities.map((city) => city.state)).size).toBe(36);
  });

  it.each(['atlantis', '', '__proto__', 'constructor'])('has no city with the id %j', (id) => {
    expect(findCity(id)).toBeUndefined();
    expect(cityName(id, 'hi')).toBe(id);
  });

  it('names a city in the chosen language', () => {
    expect(cityName('greater-noida', 'en')).toBe('Greater Noida');
    expect(cityName('greater-noida', 'hi')).toBe('ग्रेटर नोएडा');
  });
});

describe('searching for a city', () => {
  it.each([
    ['gurgaon', 'gurugram'],
    ['BANGALORE', 'bengaluru'],
    ['नोएडा', 'noida'],
    ['new delhi', 'delhi'],
    ['  New   Delhi. ', 'delhi'],
    ['Karol Bāgh', 'delhi'],
    ['allahabad', 'prayagraj'],
    ['dehra dun', 'dehradun'],
    ['pimpri chinchwad', 'pimpri-chinchwad'],
    ['मुम्बई', 'mumbai'],
    ['गुड़गाँव', 'gurugram'],
    ['गाजियाबाद', 'ghaziabad'],
    ['\u095eरीदाबाद', 'faridabad'],
    ['Aurangabad, Bihar', 'aurangabad'],
    ['Delhi NCR', 'delhi'],
  ])('puts the city meant by %j first', (query, id) => {
    expect(idsFor(query)[0]).toBe(id);
  });

  it.each(['मु', 'मुम', 'मुम्', 'मुम्ब'])('keeps Mumbai in sight while %j is being typed', (query) => {
    expect(idsFor(query)).toContain('mumbai');
  });

  it('finds every city by each of its names', () => {
    const missed = cities.flatMap((city) =>
      [city.name, city.hindiName, ...city.aliases].filter(
        (name) => !idsFor(name).slice(0, 2).includes(city.id),
      ),
    );
    expect(missed).toEqual([]);
  });

  it('ranks a whole name, then its start, a later word, its middle and the state', () => {
    expect(idsFor('durg')).toEqual(['durg', 'durgapur', 'bahadurgarh', 'chitradurga']);
    expect(idsFor('sahib')).toEqual(['ghaziabad', 'mohali', 'sahibganj', 'sri-muktsar-sahib']);
    const [first, ...others] = searchCities('bihar');
    expect(first?.id).toBe('bihar-sharif');
    expect(others).toEqual(cities.filter((city) => city.state === 'Bihar' && city !== first));
  });

  it('lists NCR by its name', () => {
    expect(searchCities('ncr')).toEqual(cities.slice(0, 6));
  });

  it.each(['', '   '])('lists every city for %j', (query) => {
    expect(searchCities(query)).toEqual(cities);
  });

  it.each(['zzzz', '(del+hi)* x', '😀'])('finds nothing for %j', (query) => {
    expect(searchCities(query)).toEqual([]);
  });
});

describe('a misspelt city', () => {
  it.each([
    ['luknow', 'lucknow'],
    ['लखनउ', 'lucknow'],
    ['कानपूर', 'kanpur'],
    ['pnue', 'pune'],
    ['banglore', 'bengaluru'],
    ['zzzz', undefined],
    ['xy', undefined],
  ])('%j is likeliest to be %s', (query, id) => {
    expect(citiesSpeltLike(query)[0]?.id).toBe(id);
  });
});
