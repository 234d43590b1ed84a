import { rankRules } from './rank-rules';

function createRule(id, operators, stage = 'default') {
  return { id, stage, conditions: operators.map((op) => ({ field: 'amount', op })) };
}

const listRankedIds = (rules) => rankRules(rules).map(({ id }) => id);

describe('rankRules', () => {
  it('puts a rule with only exact operators after one with more conditions', () => {
    expect(listRankedIds([createRule('exact', ['is']), createRule('mixed', ['is', 'gt'])])).toEqual(['mixed', 'exact']);
  });

  it('orders by stage before specificity', () => {
    expect(listRankedIds([createRule('post', ['gt'], 'post'), createRule('pre', ['is'], 'pre')])).toEqual([
      'pre',
      'post',
    ]);
  });
});
