import * as fc from 'fast-check';
import { MAX_SOURCE_LENGTH } from '../patterns/step-limit';
import { evaluateFormula, STANDARD_FUNCTIONS } from './evaluate-formula';
import { MAX_NESTING_DEPTH } from './parse-formula';

const FUZZ_OPTIONS = { seed: 20270110, numRuns: 3000 };

function evaluateSource(source) {
  return evaluateFormula(source, {
    today: '2027-01-15',
    getFormat: () => ({ groupSeparator: ',', decimalSeparator: '.', numberDecimalCount: 2, currencyDecimalCount: 2 }),
    findVariable: (name) => (name === 'price' ? 4 : undefined),
    functions: {},
  });
}

describe('evaluateFormula', () => {
  it.each([
    ['=1 + 2 * 3', 7],
    ['=-2^2', 4],
    ['=2^3^2', 64],
    ['=0.1 + 0.2 = 0.3', true],
    ['=MOD(-7, 3)', 2],
    ['=1 / 3', 0.33333333333],
    ['=sum(Price,\n 1)', 5],
    ['=IF(price > 0, 1, 1 / 0)', 1],
    ['=TEXT(TODAY() + 17, "YYYY-MM-DD")', '2027-02-01'],
    ['=VALUE("(5)")', -5],
    ['=REGEXMATCH("Shop", "^s", "i")', true],
    ['=REGEXEXTRACT("inv 2041", "v (\\d+)")', '2041'],
    ['=REGEXEXTRACT("inv", "\\d+")', ''],
    ['=CONCATENATE(REGEXEXTRACT("a1b2", "\\d", "g"))', '12'],
    [`=REGEXEXTRACT("${'a'.repeat(40)} 7", "^(?:a+)+ (\\d)")`, '7'],
    ['=REGEXREPLACE("a-b-c", "-", "")', 'abc'],
    [`=0${'+1'.repeat(2000)}`, 2000],
  ])('calculates case %#', (source, expectedValue) => {
    expect(evaluateSource(source)).toEqual({ isOk: true, value: expectedValue });
  });

  it.each([
    ['=1 / 0', 'DIV_BY_ZERO'],
    ['="abc" + 1', 'VALUE'],
    ['=IF(TRUE, 1, 2)', 'NAME'],
    ['=10^400', 'NUM'],
    ['=ABS(1, 2)', 'NA'],
    ['=REGEXMATCH("a", "(")', 'VALUE'],
  ])('rejects %s with the spreadsheet error %s', (source, errorType) => {
    expect(evaluateSource(source).rejection).toEqual({ code: 'error', errorType });
  });

  it.each(['', '1', '=', '=1 +', '=(1', '="a', '=1 2', '=SUM (1)'])('rejects the syntax of %j', (source) => {
    expect(evaluateSource(source).rejection).toEqual({ code: 'invalidSyntax' });
  });

  it.each([
    ['=IFERROR(vlookup(1), 0)', 'VLOOKUP'],
    ['=constructor()', 'CONSTRUCTOR'],
    ['=A1 + 1', 'A1'],
    ['=IFERROR(TEXT(1, "mmmm"), "")', 'TEXT(…, "mmmm")'],
  ])('names the unsupported part of %s', (source, name) => {
    expect(evaluateSource(source).rejection).toEqual({ code: 'unsupported', name });
  });

  it.each([
    ['length', `=${'1'.repeat(MAX_SOURCE_LENGTH)}`],
    ['nesting', `=${'('.repeat(MAX_NESTING_DEPTH + 1)}1${')'.repeat(MAX_NESTING_DEPTH + 1)}`],
    ['text', '=IFERROR(REPT("ab", 1e9), "")'],
    ['pattern work', `=REGEXMATCH("${'a'.repeat(60)}!", "^(?=a)(a+)+$")`],
    ['period count', '=CUMIPMT(0.1, 1e9, 1, 1, 1e9, 0)'],
  ])('rejects a formula above the limit of %s', (_limit, source) => {
    expect(evaluateSource(source).rejection).toEqual({ code: 'tooComplex' });
  });
});

describe('evaluateFormula with random input', () => {
  const operand = fc.oneof(
    fc.constantFrom(
      '0',
      '1',
      '-1',
      '0.5',
      '46402',
      '1e9',
      '-1e300',
      '1e999',
      '',
      'price',
      '{1,"a"}',
      '{"a"}',
      'TRUE()',
    ),
    fc.string().map((text) => JSON.stringify(text)),
  );
  const { expression } = fc.letrec((tie) => ({
    expression: fc.oneof({ maxDepth: 3 }, operand, tie('call'), tie('call'), tie('operation')),
    operation: fc
      .tuple(tie('expression'), fc.constantFrom(...'+-*/^&=<'), tie('expression'))
      .map((parts) => parts.join('')),
    call: fc
      .tuple(
        fc.constantFrom(...Object.keys(STANDARD_FUNCTIONS)),
        fc.array(fc.oneof(operand, tie('expression')), { maxLength: 4 }),
      )
      .map(([name, args]) => `${name}(${args})`),
  }));
  const symbols = fc.string({ unit: fc.constantFrom(...'()+-%,;{}"\\.1e a<>', 'SUM('), maxLength: 30 });

  it.each([
    ['any text', fc.string({ unit: 'binary' })],
    ['formula symbols', symbols],
    ['calls of every function', expression],
  ])('returns a finite value or a rejection for %s', async (_title, body) => {
    await fc.assert(
      fc.property(body, (text) => {
        expect([NaN, Infinity, -Infinity]).not.toContainEqual(evaluateSource(`=${text}`).value);
      }),
      FUZZ_OPTIONS,
    );
  });
});
