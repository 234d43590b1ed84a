import { useState, type ReactElement } from 'react';
import { ChoiceRow } from '../../components/pickers/choice-row';
import { formatDate } from '../../core/foundation/dates/format-date';
import { changeColumn, readFirstTransaction } from '../../core/imports/sources/statement/manual-mapping';
import type { ColumnMapping, ColumnRole } from '../../core/imports/sources/statement/mapping/column-mapping';
import { canBeInHundredths } from '../../core/imports/sources/statement/mapping/list-cell-formats';
import { hasFixedColumns, type StatementTable } from '../../core/imports/sources/statement/mapping/statement-table';
import { describeStatementError } from '../../core/imports/sources/statement/statement-error';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useForm } from '../../hooks/input/use-form';
import { SavePanel } from '../../ui/layout/save-panel';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Sheet } from '../../ui/layout/sheet';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';

interface ColumnMappingSheetProps {
  table: StatementTable;
  initialMapping: ColumnMapping;
  onSave: (mapping: ColumnMapping) => void;
  onClose: () => void;
}

export function ColumnMappingSheet({ table, initialMapping, onSave, onClose }: ColumnMappingSheetProps): ReactElement {
  const t = useTranslator();
  const { maskText } = useMoneyFormatter();
  const [editedMapping, setMapping] = useState<ColumnMapping | null>(null);
  const { submitForm, cancelForm } = useForm(editedMapping !== null, onClose);
  const mapping = editedMapping ?? initialMapping;
  const directionCells = table.columns.find(({ index }) => index === mapping.columns.direction)?.filledCells;
  const columnOptions = [
    { id: null, title: t('None') },
    ...table.columns.map(({ index, name, filledCells }) => ({
      id: index,
      title: name || t('Column {{number}}', { number: index + 1 }),
      value: maskText(filledCells[0] ?? ''),
    })),
  ];

  function renderColumnRow(title: string, role: ColumnRole): ReactElement | null {
    return hasFixedColumns(table) ? null : (
      <ChoiceRow<number | null>
        title={title}
        options={columnOptions}
        selectedId={mapping.columns[role] ?? null}
        onSelect={(columnIndex) => setMapping(changeColumn(mapping, role, columnIndex ?? undefined))}
      />
    );
  }

  return (
    <Sheet title={t('Columns')} onClose={cancelForm}>
      <ScrollScreen>
        <Section>
          {renderColumnRow(t('Date'), 'date')}
          <ChoiceRow<ColumnMapping['dateOrder']>
            title={t('Date Order')}
            options={[
              { id: 'dayFirst', title: t('Day, month, year') },
              { id: 'monthFirst', title: t('Month, day, year') },
              { id: 'yearFirst', title: t('Year, month, day') },
            ]}
            selectedId={mapping.dateOrder}
            onSelect={(dateOrder) => setMapping({ ...mapping, dateOrder })}
          />
          {renderColumnRow(t('Payee'), 'payee')}
          {renderColumnRow(t('Notes'), 'notes')}
        </Section>
        <Section>
          {renderColumnRow(t('Amount'), 'amount')}
          {renderColumnRow(t('Outflow'), 'outflow')}
          {renderColumnRow(t('Inflow'), 'inflow')}
          {mapping.columns.amount !== undefined && renderColumnRow(t('Debit or Credit'), 'direction')}
          {directionCells && (
            <ChoiceRow<string | null>
              title={t('Value for a Debit')}
              options={[
                { id: null, title: t('Automatic') },
                ...[...new Set(directionCells)].map((cell) => ({ id: cell, title: maskText(cell) })),
              ]}
              selectedId={mapping.outflowText ?? null}
              onSelect={(outflowText) => setMapping({ ...mapping, outflowText: outflowText ?? undefined })}
            />
          )}
          <ChoiceRow<ColumnMapping['sign']>
            title={t('Signs')}
            options={[
              { id: 'asWritten', title: t('As in the file') },
              { id: 'reversed', title: t('Reversed') },
              { id: 'unsignedIsOutflow', title: t('No sign means spent') },
            ]}
            selectedId={mapping.sign}
            onSelect={(sign) => setMapping({ ...mapping, sign })}
          />
          <ChoiceRow<ColumnMapping['decimalMark']>
            title={t('Decimal Mark')}
            options={[
              { id: '.', title: t('Point') },
              { id: ',', title: t('Comma') },
              ...(canBeInHundredths(table, mapping.columns)
                ? [{ id: 'implied' as const, title: t('None, in Cents') }]
                : []),
            ]}
            selectedId={mapping.decimalMark}
            onSelect={(decimalMark) => setMapping({ ...mapping, decimalMark })}
          />
        </Section>
        <Section>
          {renderColumnRow(t('Fee'), 'fee')}
          {renderColumnRow(t('Currency'), 'currency')}
          {renderColumnRow(t('Category'), 'category')}
          {renderColumnRow(t('Account'), 'account')}
        </Section>
      </ScrollScreen>
      <MappingSavePanel table={table} mapping={mapping} onSave={() => submitForm(() => onSave(mapping))} />
    </Sheet>
  );
}

interface MappingSavePanelProps {
  table: StatementTable;
  mapping: ColumnMapping;
  onSave: () => void;
}

/** Shows how `mapping` reads the first transaction, or why it cannot. */
function MappingSavePanel({ table, mapping, onSave }: MappingSavePanelProps): ReactElement {
  const t = useTranslator();
  const { dateFormat } = useDisplayPreferences();
  const { formatAmount, maskText } = useMoneyFormatter();
  const result = readFirstTransaction(table, mapping);
  if (!result.isOk) {
    return (
      <SavePanel errorMessage={describeStatementError(t, result.rejection, maskText)} isDisabled onSave={onSave} />
    );
  }
  if (result.value === undefined) {
    return <SavePanel hint={t('Choose the columns of the date and the amount.')} isDisabled onSave={onSave} />;
  }
  const date = formatDate(t, result.value.date, dateFormat, 'monthDayYear');
  const amount = formatAmount(result.value.amount, { showPlusSign: true });
  return <SavePanel hint={t('First row: {{amount}} on {{date}}', { amount, date })} onSave={onSave} />;
}
