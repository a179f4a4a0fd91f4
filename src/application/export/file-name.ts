import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { Clock } from '@/application/ports/device';
import { getSiteTime } from '@/domain/site-time';

const MAX_FILE_NAME_BYTES = 255;
const DEFAULT_BASE_NAME = 'Decimark';

/**
 * Reserved by a file system, or significant in a URI. On Android, expo-file-system passes the URI
 * to java.net.URI, which throws on brackets, braces, `^` and `|`.
 */
const UNSAFE_CHARACTERS = /[\\/:*?"<>|%#^`[\]{}]/g;
/** Control characters, lone surrogates, and the bidirectional controls that can mask an extension. */
const INVISIBLE_CHARACTERS = /[\p{Cc}\p{Cs}\u200E\u200F\u202A-\u202E\u2066-\u2069]/gu;
/** Windows cannot save these names, whatever the extension. */
const DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=$|\.)/i;

/** Apple's file APIs decompose names, which triples the size of Hangul, so NFD sets the limit. */
function countBytes(text: string): number {
  return new TextEncoder().encode(text.normalize('NFD')).length;
}

function truncateToBytes(text: string, maxByteCount: number): string {
  let truncated = '';
  for (const grapheme of splitGraphemes(text)) {
    if (countBytes(truncated + grapheme) > maxByteCount) break;
    truncated += grapheme;
  }
  return truncated;
}

/** `suffix` ends with the extension, such as ` - events.csv`, and is never truncated. */
export function createFileName(name: string, suffix: string): string {
  const safeName = name
    .normalize('NFC')
    .replace(UNSAFE_CHARACTERS, '-')
    .replace(INVISIBLE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[ .-]+/, '')
    .replace(DEVICE_NAME, '$1_');
  const baseName = truncateToBytes(safeName, MAX_FILE_NAME_BYTES - countBytes(suffix));
  return (baseName.replace(/[ .]+$/, '') || DEFAULT_BASE_NAME) + suffix;
}

/** "Decimark 2027-01-08", for a file that is not about one record. */
export function createDatedName(clock: Clock): string {
  const date = getSiteTime(clock.getEpochMs(), clock.getUtcOffsetMin()).format('YYYY-MM-DD');
  return `${DEFAULT_BASE_NAME} ${date}`;
}
