import { WaveFile } from 'wavefile';

/** WAVE_FORMAT_IEEE_FLOAT as the subformat of a WAVE_FORMAT_EXTENSIBLE file. */
const FLOAT_SUBFORMAT = 3;

/** Written by a recorder that streams to a pipe and cannot return to the header. */
const UNKNOWN_CHUNK_SIZE = 0xffff_ffff;

// wavefile declares `data` and `fmt` as plain objects.
type WavData = { chunkSize: number; samples: Uint8Array };
type WavFormat = { numChannels: number; sampleRate: number; subformat: number[] };

function parseWav(bytes: Uint8Array): WaveFile {
  try {
    return new WaveFile(bytes);
  } catch (error) {
    throw new Error(`the input is not a readable WAV file (${String(error)})`, { cause: error });
  }
}

/** Interleaved samples in [-1, 1]. */
function decodeSamples(wav: WaveFile, format: WavFormat): Float32Array {
  // wavefile ignores the subformat and reads such floats as integers; the bits are intact.
  if (wav.bitDepth === '32' && format.subformat[0] === FLOAT_SUBFORMAT) {
    return new Float32Array(wav.getSamples(true, Int32Array).buffer);
  }
  if (wav.bitDepth !== '32f') wav.toBitDepth('32f');
  return Float32Array.from(wav.getSamples(true));
}

/** Of several channels it returns the loudest, because mixing them down can lower the level. */
export function readWav(bytes: Uint8Array): { sampleRateHz: number; samples: Float32Array } {
  const wav = parseWav(bytes);
  const { chunkSize, samples: sampleBytes } = wav.data as WavData;
  if (chunkSize !== UNKNOWN_CHUNK_SIZE && sampleBytes.length < chunkSize) {
    throw new Error(
      `the WAV file is truncated: expected ${chunkSize} data bytes, found ${sampleBytes.length}`,
    );
  }

  // `toBitDepth` resets the original object.
  const format = { ...(wav.fmt as WavFormat) };
  const interleaved = decodeSamples(wav, format);
  const channels = Array.from({ length: format.numChannels }, (_, channelIndex) => {
    const samples = interleaved.filter(
      (_sample, index) => index % format.numChannels === channelIndex,
    );
    return { samples, energy: samples.reduce((sum, sample) => sum + sample * sample, 0) };
  });
  const loudest = channels.reduce((first, second) =>
    second.energy > first.energy ? second : first,
  );
  return { sampleRateHz: format.sampleRate, samples: loudest.samples };
}
