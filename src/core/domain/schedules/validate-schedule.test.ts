import { getTransferPayeeId, insertAccount } from '../../../../test/support/builders';
import { createTestBudget, TEST_TODAY } from '../../../../test/support/test-budget';
import { createEmptyDraft, createRecurrence } from './schedule-draft';
import { validateScheduleDraft } from './validate-schedule';

let budget;
beforeEach(() => {
  budget = createTestBudget();
});

describe('validateScheduleDraft', () => {
  const findReason = (fields) =>
    validateScheduleDraft(budget.database, { ...createEmptyDraft(null, TEST_TODAY), ...fields }, TEST_TODAY);

  it.each([
    ['needsAccount', { postsTransaction: true }],
    ['startsTooEarly', { dateCondition: { op: 'is', value: '1994-12-31' } }],
    [
      'neverOccurs',
      {
        dateCondition: {
          op: 'is',
          value: { ...createRecurrence(TEST_TODAY), endMode: 'on_date', endDate: '2027-01-01' },
        },
      },
    ],
  ])('finds %s', (expectedReason, fields) => {
    expect(findReason(fields)).toBe(expectedReason);
  });

  it('finds a transfer to the same account', () => {
    const accountId = insertAccount(budget);

    expect(findReason({ accountId, payeeId: getTransferPayeeId(budget, accountId) })).toBe('transferToSameAccount');
  });
});
