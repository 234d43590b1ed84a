import { createSetAction } from '../../../../test/support/rule-builders';
import { addAction, createSplitAmountAction, removeSplitLine } from './edit-actions';

describe('editing split actions', () => {
  const firstLine = createSplitAmountAction(1, 'fixed-amount', -500);
  const secondLine = createSplitAmountAction(2, 'remainder', null);

  it('adds an action before those of later lines', () => {
    const action = createSetAction('notes', 'a', { splitIndex: 1 });

    expect(addAction([firstLine, secondLine], action)).toEqual([firstLine, action, secondLine]);
  });

  it('renumbers the lines after a removed one', () => {
    expect(removeSplitLine([firstLine, secondLine], 1)).toEqual([createSplitAmountAction(1, 'remainder', null)]);
  });
});
