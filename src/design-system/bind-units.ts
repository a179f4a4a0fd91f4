const NO_BREAK_SPACE = '\u00A0';
/** A space between a number and its unit, or between a rating scale and its number. */
const BREAKABLE_SPACE = /(\d) (?=%|dB|k?Hz|(?:h|min|s)\b)|\b(NC|NRR?|SNR) (?=\d)/g;

/** Keeps "80 dB(A)", "4 kHz" and "NC 35" on one line. The symbols are the same in every language. */
export function bindUnits(text: string): string {
  return text.replace(BREAKABLE_SPACE, `$1$2${NO_BREAK_SPACE}`);
}
