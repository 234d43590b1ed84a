import { createTestBudget, TEST_TODAY } from '../../../../test/support/test-budget';
import { t } from '../../../../test/support/test-translator';
import { createCardCalculator } from './card-calculator';

const REQUEST = { typeId: 'summary-card', meta: {}, today: TEST_TODAY };

describe('createCardCalculator', () => {
  it('reuses the result of an equal request', async () => {
    const calculator = createCardCalculator(createTestBudget().database);

    const result = await calculator.calculateCard(undefined, t, REQUEST);

    expect(await calculator.calculateCard(undefined, t, { ...REQUEST })).toBe(result);
  });

  it('skips a cancelled request and calculates the next one', async () => {
    const calculator = createCardCalculator(createTestBudget().database);

    const outcomes = await Promise.allSettled([
      calculator.calculateCard(AbortSignal.abort(), t, REQUEST),
      calculator.calculateCard(undefined, t, REQUEST),
    ]);

    expect(outcomes).toMatchObject([{ reason: { code: 'cancelled' } }, { value: { data: { value: 0 } } }]);
  });
});
