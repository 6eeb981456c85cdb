import fc from 'fast-check';

import { parseFrame } from '../frame';
import { createLineSplitter } from '../lineSplitter';

const encodeText = (text) => new TextEncoder().encode(text);

function splitChunks(...chunks) {
  const lines = [];
  const oversizedByteLengths = [];
  const splitLines = createLineSplitter({
    onLine: (line) => lines.push(line),
    onOversizedLine: (byteLength) => oversizedByteLengths.push(byteLength),
  });
  for (const chunk of chunks) splitLines(chunk);
  return { lines, oversizedByteLengths };
}

function createChunks(bytes, chunkSizes) {
  const chunks = [];
  for (let offset = 0; offset < bytes.length; offset += chunks.at(-1).length) {
    chunks.push(bytes.subarray(offset, offset + chunkSizes[chunks.length % chunkSizes.length]));
  }
  return chunks;
}

it('emits each line of one chunk', () => {
  expect(splitChunks(encodeText('first\nsecond\n')).lines).toEqual(['first', 'second']);
});

it('holds a line until its line feed arrives', () => {
  expect(splitChunks(encodeText('first\nsec')).lines).toEqual(['first']);
});

it('joins a multibyte character that spans two chunks', () => {
  const bytes = encodeText('Tür\n');

  expect(splitChunks(bytes.subarray(0, 2), bytes.subarray(2)).lines).toEqual(['Tür']);
});

it('accepts CRLF and skips blank lines', () => {
  expect(splitChunks(encodeText('\nfirst\r\n\r\n  \nsecond\r\n')).lines).toEqual([
    'first',
    'second',
  ]);
});

describe.each(['\n', '\r\n'])('with the line ending %j', (lineEnding) => {
  it('accepts a line of 1,024 bytes', () => {
    const line = 'ü'.repeat(512);

    expect(splitChunks(encodeText(line + lineEnding)).lines).toEqual([line]);
  });

  it('drops a line of 1,025 bytes and reads the next one', () => {
    const { lines, oversizedByteLengths } = splitChunks(
      encodeText(`${'ü'.repeat(512)}x${lineEnding}next${lineEnding}`),
    );

    expect(oversizedByteLengths).toHaveLength(1);
    expect(lines).toEqual(['next']);
  });
});

it('gives the same frames for any chunking of a stream', () => {
  const frameArbitrary = fc.record({
    s: fc.string({ unit: 'binary', minLength: 1, maxLength: 20 }),
    k: fc.constant('drawbar'),
    v: fc.integer({ min: -100, max: 500 }),
  });
  const chunkSizesArbitrary = fc.array(fc.integer({ min: 1, max: 244 }), { minLength: 1 });

  fc.assert(
    fc.property(fc.array(frameArbitrary), chunkSizesArbitrary, (frames, chunkSizes) => {
      const bytes = encodeText(frames.map((frame) => `${JSON.stringify(frame)}\r\n`).join(''));

      const { lines } = splitChunks(...createChunks(bytes, chunkSizes));

      expect(lines.map(parseFrame)).toMatchObject(
        frames.map(({ s, v }) => ({ sensorId: s, value: v })),
      );
    }),
    { seed: 1 },
  );
});

it('reads the next line after arbitrary bytes', () => {
  const leakLine = encodeText('\n{"s":"gasLeak","k":"gasLeak","st":"leak"}\n');

  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 3000, size: 'max' }), (bytes) => {
      const results = splitChunks(bytes, leakLine).lines.map(parseFrame);

      expect(results.at(-1)).toMatchObject({ state: 'leak' });
    }),
    { seed: 1 },
  );
});
