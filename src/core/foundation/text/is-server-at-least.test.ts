import { isServerAtLeast } from './is-server-at-least';

describe('isServerAtLeast', () => {
  it.each([
    ['26.9.0', true],
    ['26.10.0', true],
    ['27.1.0', true],
    ['26.9.0-nightly.20260815', true],
    ['26.8.1', false],
    ['25.12.0', false],
    ['unknown', false],
    [undefined, false],
  ])('compares %s with 26.9 as %s', (version, expectedResult) => {
    expect(isServerAtLeast(version, '26.9')).toBe(expectedResult);
  });
});
