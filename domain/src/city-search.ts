import { distance } from 'fastest-levenshtein';
import { cities, type City } from './cities';
import { searchKey } from './text';

const accentsAndNukta = /[\u0300-\u036f\u093c\u200c\u200d]/g;
// Chandrabindu, or a half nasal before a consonant: मुम्बई is also written मुंबई.
const nasalSpellings = /\u0901|[ङञणनम]\u094d(?=[क-ह])/g;
const anusvara = '\u0902';
const separators = /[\s!-/:-@[-`{-~\u0964\u0965\u2010-\u2027]+/;

function foldedWords(text: string): string[] {
  return searchKey(text)
    .normalize('NFD')
    .replace(accentsAndNukta, '')
    .replace(nasalSpellings, anusvara)
    .split(separators)
    .filter(Boolean);
}

/** Spaces are dropped, so that "Dehra Dun" is "Dehradun". */
function fold(text: string): string {
  return foldedWords(text).join('');
}

/** The text from each of its words onward: "greaternoida", "noida". */
function wordTails(text: string): string[] {
  return foldedWords(text).map((_, start, words) => words.slice(start).join(''));
}

interface CityKeys {
  city: City;
  names: string[];
  nameTails: string[];
  /** Of the two names that the app shows. Other names may be those of a part of the city. */
  shownTails: string[];
  regionTails: string[];
  namesWithRegion: string[];
}

function keysOf(city: City): CityKeys {
  const spellings = [city.name, city.hindiName, ...city.aliases];
  const regions = [city.state, city.hindiState, city.regionGroup ?? ''].filter(Boolean);
  const names = spellings.map(fold);
  return {
    city,
    names,
    nameTails: spellings.flatMap(wordTails),
    shownTails: [city.name, city.hindiName].flatMap(wordTails),
    regionTails: regions.flatMap(wordTails),
    namesWithRegion: regions.map(fold).flatMap((region) => names.map((name) => name + region)),
  };
}

let builtKeys: CityKeys[] | undefined;
const allKeys = (): CityKeys[] => (builtKeys ??= cities.map(keysOf));

/** Best first. */
const matchKinds: ((keys: CityKeys, typed: string) => boolean)[] = [
  (keys, typed) => keys.names.includes(typed),
  (keys, typed) => keys.names.some((name) => name.startsWith(typed)),
  (keys, typed) => keys.nameTails.some((tail) => tail.startsWith(typed)),
  (keys, typed) => keys.names.some((name) => name.includes(typed)),
  (keys, typed) => keys.regionTails.some((tail) => tail.startsWith(typed)),
  (keys, typed) => keys.namesWithRegion.some((name) => name.startsWith(typed)),
];

/** Cities by name, old name or state, in English or Hindi: the best matches first, ties in list order. */
export function searchCities(query: string): City[] {
  const typed = fold(query);
  if (!typed) return [...cities];
  // A half nasal at the end (मुम्) is a word still being typed, and the keys hold an anusvara there.
  const unfinished = typed.replace(/[ङञणनम]\u094d?$/, anusvara);
  const readings = unfinished === typed || unfinished === anusvara ? [typed] : [typed, unfinished];

  const matches = readings.flatMap((reading) =>
    matchKinds.flatMap((isMatch) => allKeys().filter((each) => isMatch(each, reading))),
  );
  return [...new Set(matches.map(({ city }) => city))];
}

/** The cities with a word in their shown name that starts with these three or more letters. */
export function citiesNamed(text: string): City[] {
  const typed = fold(text);
  if (typed.length < 3) return [];
  return allKeys()
    .filter(({ shownTails }) => shownTails.some((tail) => tail.startsWith(typed)))
    .map(({ city }) => city);
}

const MOST_SLIPS = 2;

/** The cities that a misspelt name may mean, the likeliest first. */
export function citiesSpeltLike(query: string): City[] {
  const typed = fold(query);
  if (typed.length < 2 * MOST_SLIPS) return [];
  return allKeys()
    .map(({ city, names }) => ({ city, slips: Math.min(...names.map((name) => distance(name, typed))) }))
    .filter(({ slips }) => slips <= MOST_SLIPS)
    .sort((a, b) => a.slips - b.slips)
    .map(({ city }) => city);
}
