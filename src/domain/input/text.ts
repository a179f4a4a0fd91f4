import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = { Ł: 'L', Ø: 'O', Đ: 'D', Ħ: 'H', Æ: 'AE', Œ: 'OE' };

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
  return normalizeForSearch(query).split(/\s+/).filter(Boolean);
}
