import { ANY_TRANSACTION, createSetAction } from '../../../../test/support/rule-builders';
import { findRuleWarning } from './rule-warnings';

describe('findRuleWarning', () => {
  it.each([
    ['invalidCondition', { field: 'weather', op: 'is', value: 'rain' }, createSetAction('notes', 'a')],
    ['invalidPattern', { field: 'notes', op: 'matches', value: '[' }, createSetAction('notes', 'a')],
    ['complexPattern', { field: 'notes', op: 'matches', value: '^(?=(a+)+$)' }, createSetAction('notes', 'a')],
    [null, { field: 'notes', op: 'matches', value: '^(a+)+$' }, createSetAction('notes', 'a')],
    ['invalidAction', ANY_TRANSACTION, createSetAction('account', null)],
    ['invalidAction', ANY_TRANSACTION, createSetAction('notes', 'a', { splitIndex: 1e9 })],
    ['invalidTemplate', ANY_TRANSACTION, createSetAction('notes', null, { template: '{{notes' })],
    ['formula', ANY_TRANSACTION, createSetAction('amount', null, { formula: '=RAND()' })],
    [null, ANY_TRANSACTION, createSetAction('notes', null, { template: '{{notes}}' })],
  ])('returns %s for %j and %j', (expectedWarning, condition, action) => {
    expect(findRuleWarning({ conditions: [condition], actions: [action] })).toBe(expectedWarning);
  });

  it.each([
    ['nested replacements', `{{${'replaceAll ('.repeat(8)}replaceAll notes${' "a" "aaaaaaaaaa")'.repeat(8)} "a" "b"}}`],
    [
      'text that doubles',
      `{{#with notes}}${'{{#with (concat this this)}}'.repeat(30)}{{this}}${'{{/with}}'.repeat(31)}`,
    ],
    ['a replacement that repeats the text', `{{regex notes "/|/g" "${"$'".repeat(300)}"}}`],
    ['a pattern that backtracks', '{{regex notes "^(?=(.+)+x)" ""}}'],
    ['nested loops', `${'{{#each @root}}'.repeat(12)}${'{{/each}}'.repeat(12)}`],
    ['a partial that calls itself', '{{#*inline "a"}}{{> a}}{{> a}}{{/inline}}{{> a}}'],
    ['hundreds of tags', '{{notes}}'.repeat(500)],
  ])('returns complexTemplate for %s', (_title, template) => {
    const actions = [createSetAction('notes', null, { template })];

    expect(findRuleWarning({ conditions: [ANY_TRANSACTION], actions })).toBe('complexTemplate');
  });
});
