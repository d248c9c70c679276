// Writes the in-app alarm, client/assets/sounds/timer.wav: three groups of four beeps.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { REPOSITORY_ROOT } from '../repository-root';

const SAMPLE_RATE_HZ = 8000;
const TONE_HZ = 1760;
const GROUP_COUNT = 3;
const BEEPS_PER_GROUP = 4;
const BEEP_INTERVAL_S = 0.15;
const BEEP_DURATION_S = 0.1;
const PEAK_AMPLITUDE = 28_000;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTES = 44;

/** Each group lasts one second. A half-sine envelope keeps the beeps free of clicks. */
function calculateSample(timeS: number): number {
  const groupTimeS = timeS % 1;
  const beepTimeS = groupTimeS % BEEP_INTERVAL_S;
  if (groupTimeS >= BEEPS_PER_GROUP * BEEP_INTERVAL_S || beepTimeS > BEEP_DURATION_S) return 0;
  const envelope = Math.sin((Math.PI * beepTimeS) / BEEP_DURATION_S);
  return PEAK_AMPLITUDE * envelope * Math.sin(2 * Math.PI * TONE_HZ * timeS);
}

/** Returns the RIFF header of 16-bit mono PCM. */
function createWavHeader(dataBytes: number): Buffer {
  const header = Buffer.alloc(HEADER_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_BYTES - 8 + dataBytes, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataBytes, 40);
  return header;
}

const samples = Int16Array.from({ length: GROUP_COUNT * SAMPLE_RATE_HZ }, (_, index) =>
  calculateSample(index / SAMPLE_RATE_HZ),
);
writeFileSync(
  join(REPOSITORY_ROOT, 'client/assets/sounds/timer.wav'),
  Buffer.concat([createWavHeader(samples.byteLength), Buffer.from(samples.buffer)]),
);
