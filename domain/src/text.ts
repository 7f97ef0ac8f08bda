/** The zero of each script whose digits Indian keyboards type; the other nine follow it in Unicode. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xff10];

// Controls, which PostgreSQL may refuse, and the direction and width marks that come with a paste.
// The zero-width joiners stay: Indic scripts and emoji need them.
const INVISIBLE =
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const HALF_CHARACTER = /[\ud800-\udfff]/gu;

export function toAsciiDigits(text: string): string {
  return text.replace(/[\u0660-\u0d6f\uff10-\uff19]/g, (character) => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((first) => code >= first && code <= first + 9);
    return zero === undefined ? character : String(code - zero);
  });
}

/** Text that may hold several lines, as it is stored. */
export function cleanText(text: string): string {
  return text.replace(INVISIBLE, '').replace(HALF_CHARACTER, '').replace(/\r\n?/g, '\n').normalize().trim();
}

/** One line of text, as it is stored. */
export function cleanLine(text: string): string {
  return cleanText(text).replace(/\s+/g, ' ');
}

/** Two texts with the same key are the same to a person who searches. */
export function searchKey(text: string): string {
  return toAsciiDigits(cleanLine(text.normalize('NFKC')))
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

/** What people put between words, or leave out: "Sector-62" is "sector 62" and "sector62". */
export const SEPARATORS = ' -.,';

/** A `searchKey` without its separators. One that holds nothing else stays, and so finds nothing. */
export function looseKey(text: string): string {
  const key = searchKey(text);
  return [...key].filter((character) => !SEPARATORS.includes(character)).join('') || key;
}

export function characterCount(text: string): number {
  return [...text].length;
}
