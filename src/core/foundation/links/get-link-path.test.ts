import { getLinkPath } from './get-link-path';

describe('getLinkPath', () => {
  it.each([
    ['budgetclient://add-transaction?payee=A%26B&notes=%23work', '/add-transaction?payee=A%26B&notes=%23work'],
    ['budgetclient:///accounts/all', '/accounts/all'],
    ['BudgetClient://budget', '/budget'],
    ['budgetclient:////example.com', '/example.com'],
  ])('turns %s into %s', (url, expectedPath) => {
    expect(getLinkPath(url)).toBe(expectedPath);
  });

  it.each([
    'budgetclient://',
    'budgetclient:///',
    'budgetclient://?amount=1',
    'actualbudget://localhost/openid-cb',
    '',
  ])('returns null for "%s"', (url) => {
    expect(getLinkPath(url)).toBeNull();
  });
});
