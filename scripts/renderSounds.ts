import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const SAMPLE_RATE = 22_050;
const PEAK_AMPLITUDE = 0.6 * 0x7fff;
/** A tone that starts or stops abruptly clicks. */
const FADE_SAMPLE_COUNT = 110;
const OUTPUT_DIRECTORY = path.join('assets', 'sounds');

/** A `frequencyHz` of 0 gives silence. */
function createTone(frequencyHz: number, durationMs: number): number[] {
  const sampleCount = Math.round((SAMPLE_RATE * durationMs) / 1000);
  return Array.from({ length: sampleCount }, (_, index) => {
    const gain = Math.min(index, sampleCount - index, FADE_SAMPLE_COUNT) / FADE_SAMPLE_COUNT;
    return Math.round(PEAK_AMPLITUDE * gain * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE));
  });
}

/** Encodes 16-bit mono PCM. */
function encodeWav(samples: number[]): Buffer {
  const data = Buffer.alloc(2 * samples.length);
  samples.forEach((sample, index) => data.writeInt16LE(sample, 2 * index));
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(2 * SAMPLE_RATE, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per sample
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

const SAMPLES_BY_FILE_NAME = {
  'success.wav': createTone(2093, 110),
  'warning.wav': [...createTone(622, 110), ...createTone(0, 50), ...createTone(466, 170)],
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [fileName, samples] of Object.entries(SAMPLES_BY_FILE_NAME)) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), encodeWav(samples));
}
