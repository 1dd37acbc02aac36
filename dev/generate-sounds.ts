import { writeFileSync } from 'node:fs';

// Writes assets/sounds/*.wav as 16-bit mono PCM. Usage: npx tsx dev/generate-sounds.ts
const SAMPLE_RATE_HZ = 16_000;
const FADE_SAMPLE_COUNT = 160;

/** Each note is a frequency in Hz, where 0 is silence, and a duration in ms. */
const SOUNDS: Record<string, [number, number][]> = {
  count: [[880, 120]],
  work: [[1320, 400]],
  rest: [
    [880, 160],
    [660, 260],
  ],
  notice: [
    [1100, 80],
    [0, 50],
    [1100, 80],
  ],
  finish: [
    [880, 150],
    [1100, 150],
    [1320, 600],
  ],
  silence: [[0, 1000]],
};

function synthesizeNote([frequencyHz, durationMs]: [number, number]): number[] {
  const length = (SAMPLE_RATE_HZ * durationMs) / 1000;
  return Array.from({ length }, (_, index) => {
    const angle = (2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ;
    const envelope = Math.min(1, index / FADE_SAMPLE_COUNT, (length - index) / FADE_SAMPLE_COUNT);
    // The third harmonic makes the tone audible over music.
    return 30_000 * envelope * (Math.sin(angle) + 0.25 * Math.sin(3 * angle));
  });
}

function encodeWav(samples: number[]): Buffer {
  const data = Buffer.from(Int16Array.from(samples).buffer);
  const encodeUint32 = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer);
  const encodeUint16 = (...values: number[]) => Buffer.from(Uint16Array.from(values).buffer);
  const encodeChunk = (id: string, ...parts: Buffer[]) => {
    const body = Buffer.concat(parts);
    return Buffer.concat([Buffer.from(id), encodeUint32(body.length), body]);
  };
  // PCM and one channel; sample rate and byte rate; block size and bit depth.
  const format = [encodeUint16(1, 1), encodeUint32(SAMPLE_RATE_HZ, 2 * SAMPLE_RATE_HZ), encodeUint16(2, 16)];
  return encodeChunk('RIFF', Buffer.from('WAVE'), encodeChunk('fmt ', ...format), encodeChunk('data', data));
}

for (const [name, notes] of Object.entries(SOUNDS))
  writeFileSync(`assets/sounds/${name}.wav`, encodeWav(notes.flatMap(synthesizeNote)));
