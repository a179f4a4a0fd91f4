import type { Range } from './scale';

/**
 * Moves ascending label centres apart until they are `spacing` from each other and inside `bounds`.
 * Where `bounds` is too short for all of them, spacing wins and they extend below `bounds.min`.
 */
export function spreadPositions(
  positions: readonly number[],
  spacing: number,
  bounds: Range,
): number[] {
  let previous = bounds.min - spacing;
  return positions.map((position, index) => {
    const highest = bounds.max - (positions.length - 1 - index) * spacing;
    previous = Math.min(Math.max(position, previous + spacing), highest);
    return previous;
  });
}
