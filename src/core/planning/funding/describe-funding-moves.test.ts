import { t } from '../../../../test/support/test-translator';
import { describeFundingMoves } from './describe-funding-moves';

const categories = Object.fromEntries(['Buffer', 'Gifts', 'Travel', 'Pets'].map((name) => [name, { name }]));

function createMove(targetCategoryId, runMonth = '2027-02') {
  return { sourceCategoryId: 'Buffer', targetCategoryId, amount: 40, month: '2027-02', runMonth };
}

describe('describeFundingMoves', () => {
  it.each([
    ['Funding moved 40 in February, from Buffer to Gifts.', [createMove('Gifts')]],
    [
      'Funding moved 120 in February, from Buffer to 3 categories.',
      [createMove('Gifts'), createMove('Travel'), createMove('Pets')],
    ],
    [
      'Funding moved 80 in February, from Buffer to Gifts and Travel. 40 was due in January.',
      [createMove('Gifts', '2027-01'), createMove('Travel')],
    ],
  ])('returns "%s"', (expectedText, moves) => {
    expect(describeFundingMoves(t, moves, { categories }, String)).toBe(expectedText);
  });
});
