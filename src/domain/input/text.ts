import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = { Ł: 'L', Ø: 'O', Đ: 'D', Ħ: 'H', Æ: 'AE', Œ: 'OE' };

/**
 * SQLite ends a string at NUL and cannot store a lone surrogate. A bidirectional control reverses
 * the figures printed after the text, and a zero-width space would pass as a name.
 */
const INVISIBLE_CHARACTERS = /(?!\s)[\p{Cc}\p{Cs}\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069]/gu;

/** The longest emoji has 15. Combining marks alone can make a grapheme of any length. */
const MAX_CODE_UNITS_PER_GRAPHEME = 16;

/** Each term is one SQL condition, and SQLite limits the depth of an expression. */
const MAX_SEARCH_TERM_COUNT = 50;

/** Removes what a paste can add unseen: invisible characters and surrounding white space. */
export function cleanText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').trim();
}

/** Keeps the first `maxLength` user-perceived characters, so that no emoji is split. */
export function truncateText(text: string, maxLength: number): string {
  const graphemes: string[] = [];
  for (const grapheme of splitGraphemes(text)) {
    if (graphemes.length === maxLength) break;
    graphemes.push(grapheme);
  }
  return graphemes.join('');
}

/** Stops counting at `maxLength`, so the cost does not depend on the length of `text`. */
export function isTextWithinLength(text: string, maxLength: number): boolean {
  if (text.length > maxLength * MAX_CODE_UNITS_PER_GRAPHEME) return false;
  return truncateText(text, maxLength).length === text.length;
}

/** Removes case, accent and width differences. Upper case unifies ß with SS and ς with σ. */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toUpperCase()
    .replace(/[ŁØĐĦÆŒ]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/[‘’]/g, "'")
    .replace(/[–—]/g, '-');
}

/** A text matches a query when its normalized form contains every term. */
export function splitSearchTerms(query: string): string[] {
  return normalizeForSearch(cleanText(query)).split(/\s+/, MAX_SEARCH_TERM_COUNT).filter(Boolean);
}

export function matchesSearch(text: string, query: string): boolean {
  const normalizedText = normalizeForSearch(text);
  return splitSearchTerms(query).every((term) => normalizedText.includes(term));
}
