import { MAX_LINE_BYTES } from './hubProtocol';

const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;

interface LineListener {
  onLine(line: string, byteLength: number): void;
  onOversizedLine(byteLength: number): void;
}

/**
 * Returns a `splitLines` function for one connection. It buffers bytes, not text, because a
 * chunk can end inside a multibyte character. Blank lines are skipped.
 */
export function createLineSplitter(listener: LineListener): (chunk: Uint8Array) => void {
  const decoder = new TextDecoder();
  // One extra byte holds the carriage return of a line of the maximum length.
  const buffer = new Uint8Array(MAX_LINE_BYTES + 1);
  let receivedByteCount = 0;

  function endLine(): void {
    const hasCarriageReturn = buffer[receivedByteCount - 1] === CARRIAGE_RETURN;
    const byteLength = hasCarriageReturn ? receivedByteCount - 1 : receivedByteCount;
    receivedByteCount = 0;
    if (byteLength > MAX_LINE_BYTES) {
      listener.onOversizedLine(byteLength);
      return;
    }
    const line = decoder.decode(buffer.subarray(0, byteLength));
    if (line.trim() !== '') listener.onLine(line, byteLength);
  }

  return function splitLines(chunk) {
    for (const byte of chunk) {
      if (byte === LINE_FEED) {
        endLine();
      } else {
        if (receivedByteCount < buffer.length) buffer[receivedByteCount] = byte;
        receivedByteCount += 1;
      }
    }
  };
}
