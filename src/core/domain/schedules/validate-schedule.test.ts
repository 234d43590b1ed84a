import { getTransferPayeeId, insertAccount } from '../../../../test/support/builders';
import { createTestBudget, TEST_TODAY } from '../../../../test/support/test-budget';
import { createEmptyDraft, createRecurrence } from './schedule-draft';
import { validateScheduleDraft } from './validate-schedule';

let budget;
beforeEach(() => {
  budget = createTestBudget();
});

describe('validateScheduleDraft', () => {
  const validateDraft = (fields) =>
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
  ])('rejects with %s', (expectedRejection, fields) => {
    expect(validateDraft(fields).rejection).toBe(expectedRejection);
  });

  it('rejects a transfer to the same account', () => {
    const accountId = insertAccount(budget);

    expect(validateDraft({ accountId, payeeId: getTransferPayeeId(budget, accountId) }).rejection).toBe(
      'transferToSameAccount',
    );
  });
});
