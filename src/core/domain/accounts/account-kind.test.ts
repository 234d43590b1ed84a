import { getAccountKind } from './account-kind';

describe('getAccountKind', () => {
  it.each([
    ['mortgage', 'loan'],
    ['investment', 'savings'],
    ['constructor', 'checking'],
    [null, 'checking'],
  ])('reads type %s as %s', (accountType, expectedKind) => {
    expect(getAccountKind(accountType)).toBe(expectedKind);
  });
});
