import { createSetAction } from '../../../test/support/rule-builders';
import { t } from '../../../test/support/test-translator';
import { RULE_FIELDS } from '../../core/domain/rules/rule-fields';
import { describeAction, describeRule, describeCondition } from './describe-rule';
import { getSentenceText } from './sentence';

import * as fc from 'fast-check';

const FORMAT = { names: new Map(), formatAmount: String, dateFormat: 'MM/dd/yyyy' };

describe('describeCondition', () => {
  it.each([
    [{ field: 'amount', op: 'isbetween', value: { num1: 1, num2: 2 } }, 'amount is between 1 and 2'],
    [{ field: 'date', op: 'gt', value: '2027-01-02' }, 'date is after 01/02/2027'],
    [{ field: 'account', op: 'onBudget' }, 'account is on budget'],
    [{ field: 'imported_payee', op: 'oneOf', value: ['a', 'b', 'c'] }, 'imported payee is one of “a”, “b” or “c”'],
    [{ field: 'notes', op: 'contains', value: '{{text}} $& $t(a)' }, 'notes contains “{{text}} $& $t(a)”'],
  ])('describes %j as %s', (condition, expectedText) => {
    expect(getSentenceText(describeCondition(t, condition, FORMAT))).toBe(expectedText);
  });

  it('emphasizes the value where the translation puts it', () => {
    const translateReversed = (_key, placeholders) =>
      placeholders ? `${placeholders.value} = ${placeholders.field}` : 'Betrag';

    const sentence = describeCondition(translateReversed, { field: 'amount', op: 'is', value: 5 }, FORMAT);

    expect(sentence).toEqual([{ text: '5' }, ' = Betrag']);
  });
});

describe('describeAction', () => {
  it('marks a deleted row as missing', () => {
    expect(describeAction(t, createSetAction('category', 'deleted-id'), FORMAT)).toEqual([
      'set category to ',
      { text: 'a deleted category', isMissing: true },
    ]);
  });
});

describe('describeRule', () => {
  it('describes a rule with any stored value', async () => {
    const partArbitrary = fc.record({
      field: fc.constantFrom(...Object.keys(RULE_FIELDS), 'constructor'),
      op: fc.constantFrom('is', 'oneOf', 'isbetween', 'matches', 'set', 'set-split-amount', 'link-schedule'),
      value: fc.oneof(fc.jsonValue(), fc.constantFrom('2027-13', { num1: null, num2: [] }, { frequency: 'daily' })),
    });
    const property = fc.property(partArbitrary, (part) => {
      const sentences = describeRule(t, { conditions: [part], conditionsOp: 'and', actions: [part] }, FORMAT);

      expect(sentences.map(getSentenceText)).toEqual([
        expect.stringMatching(/^If ./),
        expect.stringMatching(/^Then ./),
      ]);
    });

    await fc.assert(property, { seed: 7, numRuns: 300 });
  });
});
