// The generators stay within the behavior that the engines of 26.10 and 27.1 share.
import * as fc from 'fast-check';
import { addCalendarDays } from '../../src/core/foundation/dates/calendar-date';
import { WEEKDAY_CODES } from '../../src/core/foundation/dates/recurrence';

const TEXTS = ['SQ *PINE 0042', 'Pine', 'CAFÉ 7', 'lunch #Work', '#work#trip ##home', 'oak (2)'];
const PATTERNS = ['^sq', '\\D{2}$', 'pine|oak', '('];
const ORDER_OPERATORS = ['is', 'isapprox', 'gt', 'gte', 'lt', 'lte'];

export const TEMPLATES = [
  ['notes', '{{imported_payee}} <{{payee_name}}> {{cleared}}'],
  [
    'notes',
    '{{regex notes "/[aeiou]/gi" "_"}}|{{regex notes "\\d+" "N"}}|{{replace notes "." "-"}}|{{replaceAll notes "#" ""}}',
  ],
  [
    'notes',
    '{{fixed (div amount 100) 1}} {{mod amount 7}} {{min amount 5 0}} {{max amount 5}} {{ceil 1.2}} {{floor -1.2}}',
  ],
  ['notes', '{{concat (day date) "/" (month date) "/" (year date)}} {{format date "MMM yyyy"}}'],
  ['notes', '{{addDays date 20}} {{subDays date 1}} {{addWeeks date 2}} {{subWeeks date 1}} {{setDay date 0}}'],
  ['notes', '{{subMonths date 2}} {{addYears date 1}} {{subYears date 3}}{{#if cleared}} paid{{/if}}'],
  ['amount', '{{round (mul (abs (sub (add amount 5 6) 1)) -0.3)}}'],
  ['date', '{{addMonths date 1}}'],
  ['date', '{{year date}}-{{month date}}-1'],
  ['cleared', '{{#unless cleared}}true{{/unless}}'],
];

const pickFrom = (values) => fc.constantFrom(...values);
const generateDate = (dayCount) => fc.nat(dayCount).map((offset) => addCalendarDays('2026-12-20', offset));
const date = generateDate(45);
const amount = pickFrom([-10001, -1076, -1075, -1000, -999, 0, 1000, 2500]);
const text = pickFrom(TEXTS);

const dayPattern = fc.record({ type: fc.constant('day'), value: pickFrom([-1, 1, 2, 15, 28]) });
const weekdayPattern = fc.record({ type: pickFrom(WEEKDAY_CODES), value: pickFrom([-1, 1, 2, 3, 4]) });

/** 26.10 skips short months after day 28, and counts occurrences separately for day and weekday patterns. */
export const recurrence = fc
  .record({
    start: date.filter((start) => Number(start.slice(8)) <= 28),
    frequency: pickFrom(['daily', 'weekly', 'monthly', 'monthly', 'yearly']),
    interval: pickFrom([1, 1, 2, 3, 5]),
    patterns: fc.array(fc.oneof(dayPattern, weekdayPattern), { maxLength: 3 }),
    endMode: pickFrom(['never', 'after_n_occurrences', 'on_date']),
    endOccurrences: fc.integer({ min: 1, max: 9 }),
    endDate: generateDate(700).map((endDate) => addCalendarDays(endDate, 45)),
    skipWeekend: fc.boolean(),
    weekendSolveMode: pickFrom(['before', 'after']),
  })
  .filter(
    ({ endMode, patterns }) =>
      endMode !== 'after_n_occurrences' || new Set(patterns.map((pattern) => pattern.type === 'day')).size < 2,
  );

function generatePart(fields, operators, value, options = fc.constant(undefined)) {
  return fc.record({ field: pickFrom(fields), op: pickFrom(operators), value, options });
}

function generateCondition(ids) {
  const direction = pickFrom([undefined, { inflow: true }, { outflow: true }]);
  return fc.oneof(
    generatePart(['imported_payee', 'payee_name', 'notes'], ['is', 'isNot', 'contains', 'doesNotContain'], text),
    generatePart(['imported_payee', 'notes'], ['matches'], pickFrom(PATTERNS)),
    generatePart(['imported_payee'], ['oneOf', 'notOneOf'], fc.subarray(TEXTS)),
    generatePart(['notes'], ['hasTags', 'hasAnyTag'], pickFrom(['#work', 'Trip #work', '#home'])),
    ...Object.entries(ids).flatMap(([field, fieldIds]) => [
      generatePart([field], ['is', 'isNot'], pickFrom([...fieldIds, null])),
      generatePart([field], ['oneOf', 'notOneOf'], fc.subarray(fieldIds)),
    ]),
    generatePart(['account'], ['onBudget', 'offBudget'], fc.constant(null)),
    generatePart(['amount'], ORDER_OPERATORS, amount, direction),
    generatePart(['amount'], ['isbetween'], fc.record({ num1: amount, num2: amount }), direction),
    generatePart(['date'], ORDER_OPERATORS, date),
    generatePart(['date'], ['is'], pickFrom(['2026', '2027-01'])),
    generatePart(['date'], ['is', 'isapprox'], recurrence),
    generatePart(['cleared', 'reconciled'], ['is'], fc.boolean()),
  );
}

function generateLineAction(ids) {
  return fc.oneof(
    generatePart(['payee'], ['set'], pickFrom(ids.payee)),
    generatePart(['category'], ['set'], pickFrom([...ids.category, null])),
    generatePart(['notes'], ['set', 'prepend-notes', 'append-notes'], text),
  );
}

function generateAction(ids) {
  return fc.oneof(
    { arbitrary: generateLineAction(ids), weight: 5 },
    generatePart(['account'], ['set'], pickFrom(ids.account)),
    generatePart(['payee_name'], ['set'], fc.constant('PINE')),
    generatePart(['amount'], ['set'], amount),
    generatePart(['date'], ['set'], date),
    generatePart(['cleared'], ['set'], fc.boolean()),
    generatePart([undefined], ['delete-transaction', 'link-schedule'], fc.constant('schedule-id')),
  );
}

function generateRule(ids, actions, stages) {
  return fc.record({
    id: fc.uuid(),
    stage: pickFrom(stages),
    conditionsOp: pickFrom(['and', 'and', 'or']),
    conditions: fc.array(generateCondition(ids), { minLength: 1, maxLength: 3 }),
    actions,
  });
}

/** Returns the last line takes the remainder, because this app balances a split and Actual does not. */
function generateSplitActions(ids) {
  const share = pickFrom([
    ['fixed-amount', -300],
    ['fixed-percent', 33],
    ['fixed-percent', 12.5],
    ['remainder', null],
  ]);
  const line = fc.tuple(share, fc.array(generateLineAction(ids), { maxLength: 2 }));
  return fc
    .array(line, { minLength: 1, maxLength: 3 })
    .map((lines) =>
      [...lines, [['remainder', null], []]].flatMap(([[method, value], actions], index) => [
        { op: 'set-split-amount', value, options: { method, splitIndex: index + 1 } },
        ...actions.map((action) => ({ ...action, options: { splitIndex: index + 1 } })),
      ]),
    );
}

/** `ids` holds the ids of each id field. Only the last rule splits: Actual garbles a second split. */
export function generateScenario(ids) {
  const rule = generateRule(ids, fc.array(generateAction(ids), { minLength: 1, maxLength: 2 }), ['pre', 'default']);
  const splitRule = generateRule(ids, generateSplitActions(ids), ['post']);
  const draft = fc.record({
    accountId: pickFrom(ids.account),
    payeeId: pickFrom([...ids.payee, null]),
    categoryId: pickFrom([...ids.category, null]),
    importedPayee: fc.option(text),
    notes: fc.option(text),
    isCleared: fc.boolean(),
    date,
    amount,
  });
  return fc.record({
    rules: fc.tuple(splitRule, ...Array(7).fill(rule)),
    drafts: fc.array(draft, { minLength: 10, maxLength: 10 }),
  });
}
