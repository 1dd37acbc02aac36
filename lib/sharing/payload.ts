import { fromUint8Array, toUint8Array } from 'js-base64';
import { deflate, gzip, Inflate } from 'pako';

import { workoutDraftSchema, type WorkoutDraft } from '@/lib/workout/schema';

// A payload is one version character, zlib-compressed JSON in unpadded base64url, and a checksum of both.

export const MAX_LINK_LENGTH = 2000;

const PAYLOAD_VERSION = '1';
const CHECKSUM_LENGTH = 8;
const MAX_INFLATED_BYTES = 64 * 1024;

type DecodedPayload =
  { status: 'valid'; draft: WorkoutDraft; sharedId: string } | { status: 'damaged' | 'newerVersion' };

/** Validates `value` and keeps only the prescription: no ids, source material, unparsed text or own loads. */
function extractPrescription(value: unknown): WorkoutDraft {
  const { title, coachWarmup, parts } = workoutDraftSchema.parse(value);
  return {
    title,
    coachWarmup,
    parts: parts.map((part) => ({ ...part, lines: part.lines.map(({ scaledLoadKg, ...line }) => line) })),
  };
}

/**
 * Returns the CRC-32 of `text` in hex, read from its gzip trailer. The zlib checksum is not sufficient: it
 * covers neither the version nor the padding bits of deflate and base64.
 */
function computeChecksum(text: string): string {
  const trailer = gzip(text, { level: 0 }).slice(-8);
  return new DataView(trailer.buffer).getUint32(0, true).toString(16).padStart(CHECKSUM_LENGTH, '0');
}

function inflateText(bytes: Uint8Array): string {
  const inflator = new Inflate({ chunkSize: 1024 });
  let byteCount = 0;
  inflator.onData = (chunk) => {
    byteCount += chunk.length;
    if (byteCount > MAX_INFLATED_BYTES) throw new RangeError(`Output exceeds ${MAX_INFLATED_BYTES} bytes`);
    inflator.chunks.push(chunk);
  };
  if (!inflator.push(bytes, true)) throw new Error(`Inflation failed: ${inflator.msg}`);
  return new TextDecoder().decode(inflator.result);
}

/** Returns undefined when the prescription exceeds the inflation limit of `decodePayload`. */
export function encodePayload(draft: WorkoutDraft): string | undefined {
  const bytes = new TextEncoder().encode(JSON.stringify(extractPrescription(draft)));
  if (bytes.length > MAX_INFLATED_BYTES) return undefined;
  const body = PAYLOAD_VERSION + fromUint8Array(deflate(bytes, { level: 9 }), true);
  return body + computeChecksum(body);
}

export function decodePayload(payload: string): DecodedPayload {
  const body = payload.slice(0, -CHECKSUM_LENGTH);
  if (!body || payload.length > MAX_LINK_LENGTH || payload !== body + computeChecksum(body)) {
    return { status: 'damaged' };
  }
  if (!body.startsWith(PAYLOAD_VERSION)) return { status: 'newerVersion' };
  try {
    const draft = extractPrescription(JSON.parse(inflateText(toUint8Array(body.slice(1)))));
    // The last characters hold two independent 32-bit checksums of the content.
    return { status: 'valid', draft, sharedId: `link:${payload.slice(-2 * CHECKSUM_LENGTH)}` };
  } catch {
    return { status: 'damaged' };
  }
}
