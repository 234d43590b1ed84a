import { calculateColumnWidth } from './calculate-column-width';

const formatAmount = (amount) => (amount / 100).toLocaleString('en-US', { minimumFractionDigits: 2 });

describe('calculateColumnWidth', () => {
  it.each([
    ['fits the heading', [500, -1200], 60],
    ['fits the longest amount', [500, -1_250_000], 74],
    ['ignores an amount that is too long for a column', [500, 150_000_000], 60],
  ])('%s', (_title, amounts, expectedWidth) => {
    expect(calculateColumnWidth(amounts, formatAmount)).toBe(expectedWidth);
  });
});
