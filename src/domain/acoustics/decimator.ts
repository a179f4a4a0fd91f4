const FILTER_ORDER = 9;

/** A half-band Butterworth low-pass has its poles at ±j·tan(k·π / (2 × order)). */
function calculateAllPassCoefficient(poleNumber: number): number {
  return Math.tan((poleNumber * Math.PI) / (2 * FILTER_ORDER)) ** 2;
}

/**
 * Returns a function that halves the sample rate of consecutive blocks of any length up to
 * `maxBlockLength`. Each call overwrites the previous result.
 *
 * The anti-aliasing filter is a ninth-order half-band Butterworth low-pass in polyphase form: even
 * and odd samples each pass two first-order all-pass sections, and the branches are averaged. It
 * is flat to 0.18 of the input rate and at least 65 dB down from 0.37.
 */
export function createDecimator(maxBlockLength: number): (block: Float32Array) => Float32Array {
  const output = new Float32Array(Math.ceil(maxBlockLength / 2));
  let state = { evenIn: 0, evenMid: 0, evenOut: 0, oddIn: 0, oddMid: 0, oddOut: 0, isEven: true };

  return (block) => {
    const oddFirst = calculateAllPassCoefficient(1);
    const evenFirst = calculateAllPassCoefficient(2);
    const oddSecond = calculateAllPassCoefficient(3);
    const evenSecond = calculateAllPassCoefficient(4);
    let { evenIn, evenMid, evenOut, oddIn, oddMid, oddOut, isEven } = state;
    let outputCount = 0;
    const sampleCount = block.length;

    for (let index = 0; index < sampleCount; index += 1) {
      // `index` is in range, and a check for undefined would run for every sample.
      const sample = block[index] as number;
      if (isEven) {
        const mid = evenFirst * (sample - evenMid) + evenIn;
        evenOut = evenSecond * (mid - evenOut) + evenMid;
        evenMid = mid;
        evenIn = sample;
      } else {
        const mid = oddFirst * (sample - oddMid) + oddIn;
        oddOut = oddSecond * (mid - oddOut) + oddMid;
        oddMid = mid;
        oddIn = sample;
        output[outputCount] = (evenOut + oddOut) / 2;
        outputCount += 1;
      }
      isEven = !isEven;
    }

    state = { evenIn, evenMid, evenOut, oddIn, oddMid, oddOut, isEven };
    return output.subarray(0, outputCount);
  };
}
