import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { BELLS_FILE_NAME } from '@/lib/reminders/notification';
import { ROOT_DIRECTORY } from '../content/paths';
import { runCommand } from '../content/runCommand';

const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'assets', 'sounds', BELLS_FILE_NAME);
const SAMPLE_RATE = 22_050;
const BYTES_PER_SAMPLE = 2;
const PEAK_SAMPLE_VALUE = 29_000;

/** iOS plays the default tone in place of a sound longer than 30 seconds. */
const DURATION_SECONDS = 7;
const FADE_OUT_SECONDS = 1.5;
const ATTACK_SECONDS = 0.002;

/** Two bells a fourth apart. They are tuned high, because a phone's speaker plays little below 300 Hz. */
const STRIKES = [
  { startSeconds: 0, frequency: 523.25 },
  { startSeconds: 0.7, frequency: 392 },
  { startSeconds: 1.5, frequency: 523.25 },
  { startSeconds: 2.2, frequency: 392 },
  { startSeconds: 3, frequency: 523.25 },
  { startSeconds: 3.7, frequency: 392 },
];

/** A cast bell's partials: hum, prime, minor third, fifth, nominal, and the short-lived upper ones. */
const PARTIALS = [
  { frequencyRatio: 0.5, amplitude: 0.45, decaySeconds: 2.6 },
  { frequencyRatio: 1, amplitude: 0.6, decaySeconds: 1.6 },
  { frequencyRatio: 1.19, amplitude: 0.7, decaySeconds: 1.3 },
  { frequencyRatio: 1.5, amplitude: 0.2, decaySeconds: 0.8 },
  { frequencyRatio: 2, amplitude: 1, decaySeconds: 0.9 },
  { frequencyRatio: 2.52, amplitude: 0.25, decaySeconds: 0.35 },
  { frequencyRatio: 2.67, amplitude: 0.25, decaySeconds: 0.3 },
  { frequencyRatio: 3, amplitude: 0.6, decaySeconds: 0.4 },
  { frequencyRatio: 4.14, amplitude: 0.4, decaySeconds: 0.22 },
  { frequencyRatio: 5.41, amplitude: 0.25, decaySeconds: 0.12 },
  { frequencyRatio: 6.78, amplitude: 0.15, decaySeconds: 0.07 },
];

/** A bell is never quite round, so each partial has a slightly detuned copy that beats against it. */
const DETUNE_RATIO = 1.003;
const DETUNED_AMPLITUDE = 0.35;

function computeStrikeSample(frequency: number, elapsedSeconds: number): number {
  if (elapsedSeconds < 0) return 0;

  let sample = 0;
  for (const { frequencyRatio, amplitude, decaySeconds } of PARTIALS) {
    const phase = 2 * Math.PI * frequency * frequencyRatio * elapsedSeconds;
    const wave = Math.sin(phase) + DETUNED_AMPLITUDE * Math.sin(phase * DETUNE_RATIO);
    sample += amplitude * Math.exp(-elapsedSeconds / decaySeconds) * wave;
  }
  return sample * Math.min(1, elapsedSeconds / ATTACK_SECONDS);
}

function computeSample(seconds: number): number {
  const sample = STRIKES.reduce(
    (sum, { startSeconds, frequency }) => sum + computeStrikeSample(frequency, seconds - startSeconds),
    0,
  );
  return sample * Math.min(1, (DURATION_SECONDS - seconds) / FADE_OUT_SECONDS);
}

/** Encodes mono 16-bit PCM, a notification sound format of both platforms, at a normalized volume. */
function encodeWav(samples: number[]): Buffer {
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) =>
    data.writeInt16LE(Math.round((sample / peak) * PEAK_SAMPLE_VALUE), index * BYTES_PER_SAMPLE),
  );

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

runCommand(async () => {
  const samples = Array.from({ length: SAMPLE_RATE * DURATION_SECONDS }, (_, index) =>
    computeSample(index / SAMPLE_RATE),
  );
  await writeFile(OUTPUT_PATH, encodeWav(samples));
});
