import { deserializeValue, serializeValue } from './message';

describe('deserializeValue', () => {
  it.each([null, '', 'N:5', -1234, 0.5])('reverses serializeValue for %p', (value) => {
    expect(deserializeValue(serializeValue(value))).toBe(value);
  });

  it.each(['N16:12345', 'S2:text', '01:', 'B:1', 'N', ''])('returns undefined for the unknown type of "%s"', (text) => {
    expect(deserializeValue(text)).toBeUndefined();
  });
});
