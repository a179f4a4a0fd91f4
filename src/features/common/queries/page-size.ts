/** Rows that a list loads at a time. */
export const PAGE_SIZE = 50;
