/** Names are too long for a column heading, so tables and legends refer to sessions by letter. */
export function getSessionLetter(sessionIndex: number): string {
  return 'ABCD'.charAt(sessionIndex);
}
