import { compilePattern } from './compile-pattern';
import { createStepLimit, MAX_STEP_COUNT } from './step-limit';

const TEXTS = [
  '',
  'sq *pine florist 0042',
  'AMZN Mktp US*2K4LM0 amazon.com refund 2027-01-15',
  'POS DEBIT\u00a0Café Zürich 12.50 EUR\nref 998877 card 4321, thank you for your purchase at store 17 in Zürich',
];

describe.each([
  /^amzn|amazon/i,
  /.*pine.*\d+.*/,
  /^(?!.*refund).*florist/,
  /.*(?<=ref )(\d+).*/,
  /(\d)\1/g,
  /\s*(\d+)\s*/g,
  /(?<first>\w+)\s+(\S+)\s+(\w+)/,
  /^(.*?)\s+(?:\d+[-.]?)+$/gm,
])('compilePattern with %s', (regExp) => {
  const planSearch = compilePattern(regExp);

  it('stays within the step limit', () => {
    expect(planSearch(200).stepCount).toBeLessThan(MAX_STEP_COUNT);
  });

  it("gives JavaScript's replacements", () => {
    const results = TEXTS.map((text) => planSearch(text.length).replace(text, '[$1|$&]', createStepLimit()));

    expect(results).toEqual(TEXTS.map((text) => text.replace(regExp, '[$1|$&]')));
  });
});

describe('compilePattern', () => {
  it.each([
    ['a'.repeat(50), true],
    [`${'a'.repeat(49)}!`, false],
  ])('tests nested repeats on %s as %s', (text, expectedResult) => {
    expect(compilePattern(/^(\w+\s?)+$/)(text.length).test(text)).toBe(expectedResult);
  });

  it.each([
    ['nested repeats in a lookahead', /^(?=(\w+\s?)+$)/],
    ['nested repeats with a backreference', /^(a|a)*\1$/],
    ['many adjacent repeats with a lookahead', /(?!b).*.*.*.*.*.*x/],
    ['large counted repeats', /((a?){900}){900}/],
    ['too many characters', new RegExp('a'.repeat(5001))],
  ])('exceeds the step limit for %s', (_title, regExp) => {
    expect(compilePattern(regExp)(50).stepCount).toBeGreaterThan(MAX_STEP_COUNT);
  });
});
