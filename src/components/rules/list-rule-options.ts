import type { PickerOption } from '../pickers/option-picker';
import { listAccountGroups } from '../../core/domain/accounts/account-groups';
import { listAccounts } from '../../core/domain/accounts/list-accounts';
import { listCategoryGroups } from '../../core/domain/categories/list-category-groups';
import { listPayees } from '../../core/domain/payees/payee-queries';
import { listScheduleLinks } from '../../core/domain/rules/rule-queries';
import type { Translator } from '../../core/foundation/i18n/translator';
import { getWritableColumns } from '../../core/storage/changes/writable-columns';
import type { Database } from '../../core/storage/database/database';

const ID_FIELDS = ['payee', 'account', 'account_group', 'category', 'category_group'];

/** Returns the rows that the value of an id field can refer to. */
export function listRuleOptions(database: Database, t: Translator, field: string): PickerOption<string>[] {
  switch (field) {
    case 'payee':
      return listPayees(database).map((payee) =>
        toOption(payee, payee.transferAccountId ? t('Transfer To/From') : t('Payees')),
      );
    case 'account':
      return listAccounts(database)
        .sort((first, second) => Number(first.isClosed) - Number(second.isClosed))
        .map((account) => toOption(account, account.isClosed ? t('Closed') : undefined));
    case 'account_group':
      return getWritableColumns(database).has('account_groups')
        ? listAccountGroups(database).map((group) => toOption(group))
        : [];
    case 'category':
      return listCategoryGroups(database).flatMap((group) =>
        group.categories.map((item) => toOption(item, group.name)),
      );
    case 'category_group':
      return listCategoryGroups(database).map((group) => toOption(group));
    default:
      return [];
  }
}

function toOption({ id, name }: { id: string; name: string }, section?: string): PickerOption<string> {
  return { id, title: name, section };
}

/** Returns the id and name of every row that a rule can refer to. An unnamed schedule has an empty name. */
export function listRuleNames(database: Database, t: Translator): [id: string, name: string][] {
  const schedules = listScheduleLinks(database).map((link) => ({
    id: link.scheduleId,
    title: link.name ?? '',
  }));
  return [...ID_FIELDS.flatMap((field) => listRuleOptions(database, t, field)), ...schedules].map(({ id, title }) => [
    id,
    title,
  ]);
}
