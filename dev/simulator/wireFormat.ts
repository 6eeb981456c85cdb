import { SECOND_MS } from '../../src/domain/time';
import type { HubFrame } from './simulatedHubs';

/** The payload of one notification at Bluetooth LE's smallest MTU. */
const CHUNK_BYTES = 20;

export function serializeFrame(frame: HubFrame): string {
  return `${JSON.stringify({ ts: Math.floor(Date.now() / SECOND_MS), ...frame })}\n`;
}

export function splitIntoChunks(bytes: Uint8Array): Uint8Array[] {
  const chunks: Uint8Array[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    chunks.push(bytes.subarray(offset, offset + CHUNK_BYTES));
  }
  return chunks;
}

export function encodeChunks(text: string): Uint8Array[] {
  return splitIntoChunks(new TextEncoder().encode(text));
}
