import { matchesSearch } from '@/domain/input/text';

export const RECENT_VALUE_COUNT = 50;
const MAX_SUGGESTION_COUNT = 5;

/** The `recentValues` that match `typedText` as a search would, except `typedText` itself. */
export function listSuggestions(recentValues: readonly string[], typedText: string): string[] {
  return recentValues
    .filter((value) => value !== typedText.trim())
    .filter((value) => matchesSearch(value, typedText))
    .slice(0, MAX_SUGGESTION_COUNT);
}
