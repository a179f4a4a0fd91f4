/** The denominator 1 + a1·z⁻¹ + a2·z⁻² of a second-order filter section. */
export type BiquadPoles = { a1: number; a2: number };

/** The analog frequency that the bilinear transform s = (1 − z⁻¹) / (1 + z⁻¹) maps to `frequencyHz`. */
export function prewarpFrequency(frequencyHz: number, sampleRateHz: number): number {
  return Math.tan((Math.PI * frequencyHz) / sampleRateHz);
}

/** Bilinear transform of s² + linear·s + constant. `a0` is the factor divided out of the result. */
export function transformBilinear(linear: number, constant: number): BiquadPoles & { a0: number } {
  const a0 = 1 + linear + constant;
  return { a0, a1: (2 * (constant - 1)) / a0, a2: (1 - linear + constant) / a0 };
}

/** |1 + c1·z⁻¹ + c2·z⁻²|² on the unit circle, at `angle` radians per sample. */
export function calculateSquaredMagnitude(c1: number, c2: number, angle: number): number {
  const real = 1 + c1 * Math.cos(angle) + c2 * Math.cos(2 * angle);
  const imaginary = c1 * Math.sin(angle) + c2 * Math.sin(2 * angle);
  return real * real + imaginary * imaginary;
}
