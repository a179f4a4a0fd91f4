import { countGraphemes } from 'unicode-segmenter/grapheme';

import { MAX_NAME_LENGTH } from '@/domain/input/field-schemas';
import { cleanText, isTextWithinLength, truncateText } from '@/domain/input/text';
import { getSiteTime } from '@/domain/site-time';

const SEPARATOR = ' – ';
const TIMESTAMP_SUFFIX_PATTERN = / – \d{4}-\d{2}-\d{2} \d{2}:\d{2}$/;

export type NamingFields = Record<'site' | 'room' | 'machine', string>;

type AutoNameOptions = {
  /** The business mode in the user's language. */
  modeLabel: string;
  /** Used when every naming field is blank. */
  fallbackSubject: string;
  epochMs: number;
  utcOffsetMin: number;
};

/** "HVAC – Plant B – 2027-01-08 09:15". Only the subject is shortened to fit `MAX_NAME_LENGTH`. */
export function createAutoName(
  { site, room, machine }: NamingFields,
  { modeLabel, fallbackSubject, epochMs, utcOffsetMin }: AutoNameOptions,
): string {
  const subject = cleanText(site) || cleanText(room) || cleanText(machine) || fallbackSubject;
  const timestamp = getSiteTime(epochMs, utcOffsetMin).format('YYYY-MM-DD HH:mm');
  const joinParts = (text: string) => [modeLabel, text, timestamp].join(SEPARATOR);

  const maxSubjectLength = MAX_NAME_LENGTH - countGraphemes(joinParts(''));
  if (isTextWithinLength(subject, maxSubjectLength)) return joinParts(subject);
  return joinParts(`${truncateText(subject, maxSubjectLength - 1).trimEnd()}…`);
}

/** Tests only the timestamp suffix, so it holds for a name created in any language or mode. */
export function isAutoName(name: string): boolean {
  return TIMESTAMP_SUFFIX_PATTERN.test(name);
}
