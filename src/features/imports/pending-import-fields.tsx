import { useState, type ReactElement } from 'react';
import { AmountRow } from '../../components/amounts/amount-row';
import { NotesField } from '../../components/forms/notes-field';
import { AccountPicker } from '../../components/pickers/account-picker';
import { CategoryPicker } from '../../components/pickers/category-picker';
import { DateRow } from '../../components/pickers/date-row';
import { PayeePicker } from '../../components/pickers/payee-picker';
import type { DisplayNames } from '../../core/domain/accounts/get-display-names';
import { getCategorySide } from '../../core/domain/transactions/category-side';
import type { Translator } from '../../core/foundation/i18n/translator';
import { isCaptured, type Direction } from '../../core/imports/import-entry';
import type { ImportEdits, PendingImport } from '../../core/imports/pending-import-queries';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { getImportLabels } from './describe-imports';

function listDirectionOptions(t: Translator): { id: Direction; title: string }[] {
  return [
    { id: 'outflow', title: t('Paid') },
    { id: 'inflow', title: t('Received') },
  ];
}

interface PendingImportFieldsProps {
  item: PendingImport;
  names: DisplayNames;
  onEdit: (edits: ImportEdits) => void;
}

export function PendingImportFields({ item, names, onEdit }: PendingImportFieldsProps): ReactElement {
  const t = useTranslator();
  const [openPicker, setOpenPicker] = useState<'account' | 'payee' | 'transfer' | 'category' | null>(null);
  const { record, magnitude, direction, payeeId, categoryId, rejection } = item;
  const labels = getImportLabels(t, item, names);
  const categorySide = useBudgetQuery(getCategorySide, record.accountId ?? '', payeeId);
  const transferTitle = direction === 'inflow' ? t('Transfer From') : t('Transfer To');
  const transferAccountId = names.payees[payeeId ?? '']?.transferAccountId;
  const canChooseAccount = isCaptured(record.source) || rejection === 'accountMissing';
  const canEditAmount = isCaptured(record.source) || record.amount === null;
  const closePicker = (): void => setOpenPicker(null);
  const selectPayee = (id: string | null): void => onEdit({ payee: { payeeId: id, newPayeeName: null } });

  return (
    <>
      {canEditAmount && (
        <SegmentedControl
          label={t('Direction')}
          options={listDirectionOptions(t)}
          selectedId={direction}
          onSelect={(id) => onEdit({ direction: id })}
        />
      )}
      <Section>
        {canEditAmount && (
          <AmountRow title={t('Amount')} amount={magnitude} onChange={(amount) => onEdit({ magnitude: amount })} />
        )}
        {isCaptured(record.source) && (
          <DateRow title={t('Date')} date={record.date} onChange={(date) => onEdit({ date })} />
        )}
        <ListRow title={t('Payee')} value={labels.payee} onPress={() => setOpenPicker('payee')} />
        {(categorySide !== 'none' || rejection !== null) && (
          <ListRow
            title={t('Category')}
            value={names.categories[categoryId ?? '']?.name ?? labels.category}
            onPress={() => setOpenPicker('category')}
          />
        )}
        <ListRow
          title={t('Account')}
          value={labels.account}
          onPress={canChooseAccount ? () => setOpenPicker('account') : undefined}
        />
        <ListRow
          title={transferTitle}
          value={names.accounts[transferAccountId ?? '']?.name ?? t('None')}
          onPress={() => setOpenPicker('transfer')}
        />
        <NotesField value={item.notes ?? ''} onChangeText={(notes) => onEdit({ notes })} />
      </Section>
      {openPicker === 'payee' && (
        <PayeePicker
          selectedId={payeeId}
          allowsTransfers={false}
          isInflow={(item.amount ?? 0) > 0}
          onSelect={selectPayee}
          onCreate={(newPayeeName) => onEdit({ payee: { payeeId: null, newPayeeName } })}
          onClear={() => selectPayee(null)}
          onClose={closePicker}
        />
      )}
      {openPicker === 'category' && (
        <CategoryPicker
          selectedId={categoryId}
          isInflow={(item.amount ?? 0) > 0}
          noCategoryTitle={t('Uncategorized')}
          onSelect={(id) => onEdit({ categoryId: id })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'account' && (
        <AccountPicker
          selectedId={record.accountId}
          onSelect={(accountId) => onEdit({ accountId })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'transfer' && (
        <AccountPicker
          title={transferTitle}
          selectedId={transferAccountId}
          excludedId={record.accountId}
          onSelect={(id) =>
            selectPayee(Object.values(names.payees).find((payee) => payee.transferAccountId === id)?.id ?? null)
          }
          onClose={closePicker}
        />
      )}
    </>
  );
}
