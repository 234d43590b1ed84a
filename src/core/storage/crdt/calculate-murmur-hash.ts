const { imul } = Math;

// As signed integers, these need no conversion from floating point at each use.
const BLOCK_FACTOR_1 = 0xcc9e2d51 | 0;
const BLOCK_FACTOR_2 = 0x1b873593 | 0;

/**
 * MurmurHash3 (x86, 32 bits, seed 0) of `byteCount` bytes at `startOffset`, as a signed integer. The `murmurhash`
 * package emulates 32-bit multiplication, which is slow without a JIT compiler.
 */
export function calculateMurmurHash(view: DataView, startOffset: number, byteCount: number): number {
  const endOffset = startOffset + byteCount;
  const tailOffset = endOffset - (byteCount % 4);
  let hash = 0;
  for (let offset = startOffset; offset < tailOffset; offset += 4) {
    hash ^= scrambleBlock(view.getInt32(offset, true));
    hash = (imul((hash << 13) | (hash >>> 19), 5) + (0xe6546b64 | 0)) | 0;
  }

  let tailBlock = 0;
  for (let offset = endOffset - 1; offset >= tailOffset; offset -= 1) {
    tailBlock = (tailBlock << 8) | view.getUint8(offset);
  }
  hash ^= scrambleBlock(tailBlock) ^ byteCount;
  hash = imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return hash ^ (hash >>> 16);
}

function scrambleBlock(block: number): number {
  const product = imul(block, BLOCK_FACTOR_1);
  return imul((product << 15) | (product >>> 17), BLOCK_FACTOR_2);
}
