import { parseMonthCount, parseRatePercent } from './account-terms';

describe('parseRatePercent', () => {
  it.each([
    ['5.25', 5.25],
    ['5,125', 5.125],
    [',5', 0.5],
    ['5.', 5],
    [' 7 % ', 7],
    ['٥٫٥', 5.5],
    ['0', 0],
  ])('returns for "%s": %d', (text, expectedRate) => {
    expect(parseRatePercent(text)).toBe(expectedRate);
  });

  it.each(['', '.', '-1', '1e2', '1.2,3', '501'])('rejects "%s"', (text) => {
    expect(parseRatePercent(text)).toBeNull();
  });
});

describe('parseMonthCount', () => {
  it.each(['', '0', '1.5', '1201'])('rejects "%s"', (text) => {
    expect(parseMonthCount(text)).toBeNull();
  });
});
