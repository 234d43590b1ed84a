import * as fc from 'fast-check';
import { parseDecimalAmount } from '../../src/core/imports/parse-decimal-amount';
import { isValidAmount } from '../../src/core/foundation/money/amount';
import { evaluateAmountExpression } from '../../src/core/foundation/money/evaluate-amount-expression';
import { parseAmountText } from '../../src/core/foundation/money/parse-amount-text';

const FUZZ_OPTIONS = { seed: 20270108, numRuns: 300 };

const fragment = fc.oneof(
  { weight: 9, arbitrary: fc.constantFrom(..."0159.,' -+()×÷$€٤", '000', 'USD', 'Rs.', 'e9') },
  fc.string({ unit: 'binary', maxLength: 2 }),
);
const amountText = fc
  .tuple(fc.array(fragment, { maxLength: 8 }), fc.constantFrom(1, 1, 1, 40, 20_000))
  .map(([fragments, repeatCount]) => fragments.join('').repeat(repeatCount));

describe.each([
  [
    'parseAmountText',
    (text) => parseAmountText(text, { currencyCode: 'USD', numberFormat: 'comma-dot' }).value?.amount,
  ],
  ['evaluateAmountExpression', (text) => evaluateAmountExpression(text).value],
  ['parseDecimalAmount', parseDecimalAmount],
])('%s with generated text', (_name, parseAmount) => {
  it('returns a valid amount or none', async () => {
    await fc.assert(
      fc.property(amountText, (text) => {
        expect(isValidAmount(parseAmount(text) ?? 0)).toBe(true);
      }),
      FUZZ_OPTIONS,
    );
  });
});
