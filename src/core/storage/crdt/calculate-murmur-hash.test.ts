import * as fc from 'fast-check';
import murmurhash from 'murmurhash';
import { calculateMurmurHash } from './calculate-murmur-hash';

describe('calculateMurmurHash', () => {
  it('equals the hash of the package that Actual uses', async () => {
    const property = fc.property(fc.uint8Array(), fc.uint8Array({ maxLength: 60, size: 'max' }), (prefix, bytes) => {
      const view = new DataView(new Uint8Array([...prefix, ...bytes]).buffer);

      expect(calculateMurmurHash(view, prefix.length, bytes.length)).toBe(murmurhash.v3(bytes) | 0);
    });

    await fc.assert(property, { seed: 1 });
  });
});
