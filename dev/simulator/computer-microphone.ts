import { createPcmAnalyzer } from '@/domain/acoustics/pcm-analyzer';
import type { Reading } from '@/domain/acoustics/reading';

const SAMPLE_RATE_HZ = 48_000;
/** A computer's sensitivity is unknown; this is of the order of a phone's. */
const INPUT_GAIN_DB = 20;

const PROCESSOR_SOURCE = `
registerProcessor('pcm-forwarder', class extends AudioWorkletProcessor {
  process([channels]) {
    if (channels.length > 0) this.port.postMessage(channels[0]);
    return true;
  }
});`;

/** Runs the computer's microphone through the app's filters. Resolves to the close function. */
export async function openComputerMicrophone(
  onReading: (reading: Reading) => void,
): Promise<() => void> {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: { autoGainControl: false, echoCancellation: false, noiseSuppression: false },
  });
  const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
  await context.audioWorklet.addModule(
    URL.createObjectURL(new Blob([PROCESSOR_SOURCE], { type: 'text/javascript' })),
  );
  const analyzer = createPcmAnalyzer({
    sampleRateHz: context.sampleRate,
    inputGainDb: INPUT_GAIN_DB,
    hasOctaveBands: true,
    onReading,
  });
  const forwarder = new AudioWorkletNode(context, 'pcm-forwarder', { numberOfOutputs: 0 });
  forwarder.port.onmessage = (event: MessageEvent<Float32Array>) => analyzer.process(event.data);
  context.createMediaStreamSource(stream).connect(forwarder);

  return () => {
    stream.getTracks().forEach((track) => track.stop());
    void context.close();
  };
}
