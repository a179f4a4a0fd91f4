/** One measured second. Levels include the session's offset and are rounded to 0.1 dB. */
export type Sample = {
  /** Measured seconds since the start; paused time is not counted. */
  t: number;
  laeq1s: number;
  lceq1s: number;
  /** Highest A-weighted 100 ms reading. */
  peak: number;
  lcPeak: number;
  isOverloaded: boolean;
  bandLevelsDb: number[] | null;
};

/** Consecutive samples reduced to one chart point. `maxDb` preserves every spike. */
export type TimelinePoint = {
  startT: number;
  /** Exclusive. */
  endT: number;
  maxDb: number;
};
