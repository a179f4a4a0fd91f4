export type Range = { min: number; max: number };

export type Rect = { left: number; top: number; right: number; bottom: number };

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Maps `domain` linearly onto `from`..`to`, clamped, and rounded to 0.01 to keep paths short. */
export function createScale(domain: Range, from: number, to: number): (value: number) => number {
  const span = domain.max - domain.min || 1;
  return (value) =>
    Math.round((from + clamp((value - domain.min) / span, 0, 1) * (to - from)) * 100) / 100;
}

/** SVG path data through the points. */
export function createPolylinePath(points: readonly { x: number; y: number }[]): string {
  return points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`).join('');
}
