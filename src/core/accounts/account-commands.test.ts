import {
  insertAccount,
  insertCategory,
  insertTransaction,
  readAccount,
  readCategoryMonth,
} from '../../../test/support/builders';
import { createTestBudget, getStoredRow, runCommand } from '../../../test/support/test-budget';
import {
  createAccountGroup,
  deleteAccountGroup,
  listAccountGroups,
  listSupportedAccountGroups,
} from './account-groups';
import { getAccountKind } from './account-kind';
import { closeAccount } from './close-account';
import { createAccount } from './create-account';
import { groupAccounts } from './group-accounts';
import { listAccounts } from './list-accounts';
import { updateAccount } from './update-account';

let budget;
beforeEach(() => {
  budget = createTestBudget();
});

const addAccount = (draft) => runCommand(budget, (change) => createAccount(change, { name: 'Wallet', ...draft }));
const addGroup = (name = 'Bank') => runCommand(budget, (change) => createAccountGroup(change, name));
const editAccount = (accountId, patch) => runCommand(budget, (change) => updateAccount(change, accountId, patch));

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

describe('createAccount', () => {
  it.each([
    ['emptyName', '  '],
    ['duplicateName', ' CHECKING '],
    ['textTooLong', 'x'.repeat(201)],
  ])('throws %s for an invalid name', (code, name) => {
    insertAccount(budget, { name: 'Checking' });

    expect(() => addAccount({ name })).toThrow(expect.objectContaining({ code }));
  });

  it('uses any income category when Starting Balances does not exist', () => {
    const categoryId = insertCategory(budget, { name: 'Salary', isIncome: true });

    addAccount({ startingBalance: 2500 });

    expect(readCategoryMonth(budget, categoryId).spent).toBe(2500);
  });
});

describe('updateAccount', () => {
  it.each([
    ['cash', 'other'],
    ['loan', 'debt'],
  ])('stores kind %s as type %s', (kind, expectedType) => {
    const accountId = insertAccount(budget);

    editAccount(accountId, { kind });

    expect(getStoredRow(budget, 'accounts', accountId).type).toBe(expectedType);
  });

  it('puts the account in a new group', () => {
    const accountId = insertAccount(budget);

    editAccount(accountId, { newGroupName: 'Bank' });

    expect(listAccountGroups(budget.database)).toMatchObject([
      { id: readAccount(budget, accountId).groupId, name: 'Bank' },
    ]);
  });

  it('refuses a deleted group', () => {
    const groupId = addGroup();
    runCommand(budget, (change) => deleteAccountGroup(change, groupId));

    expect(() => editAccount(insertAccount(budget), { groupId })).toThrow(
      expect.objectContaining({ code: 'rowDeleted' }),
    );
  });
});

describe('closeAccount', () => {
  it('requires a transfer for a balance other than zero', () => {
    const accountId = addAccount({ startingBalance: 100 });

    expect(() => runCommand(budget, (change) => closeAccount(change, accountId))).toThrow('transfer is required');
  });

  it('categorizes the on-budget side when an off-budget account closes', () => {
    const accountId = addAccount({ isOffBudget: true, startingBalance: 4000 });
    const transfer = { accountId: insertAccount(budget), categoryId: insertCategory(budget) };

    runCommand(budget, (change) => closeAccount(change, accountId, transfer));

    expect(readCategoryMonth(budget, transfer.categoryId).spent).toBe(4000);
  });
});

describe('account groups', () => {
  const readSections = () => groupAccounts(listAccounts(budget.database), listAccountGroups(budget.database));

  it('refuses a name that differs only in letter case', () => {
    addGroup('Épargne');

    expect(() => addGroup('épargne')).toThrow(expect.objectContaining({ code: 'duplicateName' }));
  });

  it('has separate subtotals for the on-budget and off-budget accounts of a group', () => {
    const groupId = addGroup();
    addAccount({ name: 'Checking', groupId, startingBalance: 1000 });
    addAccount({ name: 'Savings', groupId, startingBalance: 200 });
    addAccount({ name: 'Mortgage', groupId, startingBalance: -9000, isOffBudget: true });

    expect(readSections().map((section) => section.subsections[1].subtotal)).toEqual([1200, -9000]);
  });

  it('treats an account of a deleted group as ungrouped', () => {
    const groupId = addGroup();
    addAccount({ name: 'Checking', groupId });

    runCommand(budget, (change) => change.deleteRow('account_groups', groupId));

    expect(readSections()[0].subsections).toMatchObject([{ group: null, accounts: [{ name: 'Checking' }] }]);
  });

  it('omits closed accounts', () => {
    insertTransaction(budget, { accountId: insertAccount(budget, { isClosed: true }) });

    expect(readSections()[0]).toMatchObject({ total: 0, subsections: [{ accounts: [] }] });
  });

  it.each([
    ['26.8.1', null],
    [null, null],
    ['26.9.0', []],
    ['26.10.0', []],
  ])('with server version %s lists %j', (serverVersion, expectedGroups) => {
    expect(listSupportedAccountGroups(budget.database, serverVersion)).toEqual(expectedGroups);
  });
});
