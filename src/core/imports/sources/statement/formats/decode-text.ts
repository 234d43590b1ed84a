import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';
import type { SteppedTask } from '../../../../foundation/async/stepped-task';
import { StatementError } from '../statement-error';

const SAMPLE_BYTE_COUNT = 1024;
const STEP_BYTE_COUNT = 128 * 1024;

export interface DecodedText {
  text: string;
  /** chardet's name of the encoding. */
  encoding: string | undefined;
}

/** Decodes `bytes` in the encoding that chardet detects. A byte order mark takes precedence. */
export function* decodeText(bytes: Uint8Array): SteppedTask<DecodedText> {
  const encoding = detect(yield* selectSample(bytes)) ?? undefined;
  yield;
  try {
    return { text: legacyHookDecode(bytes, encoding), encoding };
  } catch (cause) {
    throw new StatementError('unknownFormat', { cause });
  }
}

/** Returns the bytes around the first one that is not ASCII. chardet would need minutes for the whole of a large file. */
function* selectSample(bytes: Uint8Array): SteppedTask<Uint8Array> {
  for (let offset = 0; offset < bytes.length; offset += STEP_BYTE_COUNT) {
    const index = bytes.subarray(offset, offset + STEP_BYTE_COUNT).findIndex((byte) => byte > 0x7f);
    yield;
    if (index !== -1) {
      const startIndex = Math.max(0, offset + index - SAMPLE_BYTE_COUNT / 16);
      return repeatSample(bytes.subarray(startIndex, startIndex + SAMPLE_BYTE_COUNT));
    }
  }
  return bytes.subarray(0, SAMPLE_BYTE_COUNT);
}

/** chardet is certain of UTF-8 only after four characters that are not ASCII, and a statement may have just one. */
function repeatSample(sample: Uint8Array): Uint8Array {
  // The last character of the sample can be incomplete.
  const characters =
    sample.length < SAMPLE_BYTE_COUNT ? sample : sample.subarray(0, sample.findLastIndex((byte) => byte <= 0x7f) + 1);
  return Uint8Array.from([...characters, ...characters, ...characters, ...characters]);
}
