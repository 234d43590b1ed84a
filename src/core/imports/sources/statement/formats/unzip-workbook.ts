import { DecodeUTF8, Unzip, UnzipInflate } from 'fflate';
import type { SteppedTask } from '../../../../foundation/async/stepped-task';
import { MAX_BYTE_COUNT, StatementError } from '../statement-error';

/** Deflate expands a byte at most 1,032 times, which bounds the work of one step. */
const PUSH_BYTE_COUNT = 512;
const STEP_BYTE_COUNT = 64 * 1024;

const PART_PATH_PATTERN =
  /^xl\/(workbook\.xml|_rels\/workbook\.xml\.rels|styles\.xml|sharedstrings\.xml|worksheets\/[^/]+\.xml)$/;

/** Returns the XML of the workbook's sheets and of the parts that they refer to, by lowercase path. */
export function* unzipWorkbook(bytes: Uint8Array): SteppedTask<Map<string, string>> {
  const parts = new Map<string, string>();
  let openPartCount = 0;
  let unpackedByteCount = 0;

  function assertSize(byteCount: number): void {
    if (byteCount > MAX_BYTE_COUNT) {
      throw new StatementError('tooLarge');
    }
  }

  const unzip = new Unzip((file) => {
    const path = file.name.toLowerCase();
    if (!PART_PATH_PATTERN.test(path)) {
      return;
    }
    // The declared size allows an early rejection, but it can be absent or false.
    assertSize(unpackedByteCount + (file.originalSize ?? 0));
    const decoder = new DecodeUTF8((text) => parts.set(path, (parts.get(path) ?? '') + text));
    openPartCount += 1;
    file.ondata = (error, data, isFinal) => {
      if (error) {
        throw error;
      }
      unpackedByteCount += data.length;
      assertSize(unpackedByteCount);
      decoder.push(data, isFinal);
      openPartCount -= Number(isFinal);
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  let nextStepByteCount = STEP_BYTE_COUNT;
  for (let offset = 0; offset < bytes.length; offset += PUSH_BYTE_COUNT) {
    try {
      unzip.push(bytes.subarray(offset, offset + PUSH_BYTE_COUNT), offset + PUSH_BYTE_COUNT >= bytes.length);
    } catch (cause) {
      throw cause instanceof StatementError ? cause : new StatementError('incomplete', { cause });
    }
    if (offset + unpackedByteCount >= nextStepByteCount) {
      nextStepByteCount = offset + unpackedByteCount + STEP_BYTE_COUNT;
      yield;
    }
  }
  if (openPartCount > 0) {
    throw new StatementError('incomplete');
  }
  return parts;
}
