import { useState, type ReactElement } from 'react';
import { AccountPicker } from '../../components/pickers/account-picker';
import { CategoryPicker } from '../../components/pickers/category-picker';
import { DateRow } from '../../components/pickers/date-row';
import { PayeePicker } from '../../components/pickers/payee-picker';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import { useToday } from '../../hooks/runtime/use-today';
import { SavePanel } from '../../ui/layout/save-panel';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Sheet } from '../../ui/layout/sheet';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { TagSheet } from './tag-sheet';
import type { TransactionActions } from './use-transaction-actions';

export type SelectionField = 'category' | 'tag' | 'payee' | 'date' | 'account';

interface SelectionSheetProps {
  field: SelectionField;
  actions: TransactionActions;
  onClose: () => void;
}

/** Asks for the new value of `field`, and applies it to the selection. */
export function SelectionSheet({ field, actions, onClose }: SelectionSheetProps): ReactElement {
  const t = useTranslator();
  switch (field) {
    case 'category':
      return <CategoryPicker onSelect={actions.setCategory} onClose={onClose} />;
    case 'tag':
      return <TagSheet onSelect={actions.addTag} onClose={onClose} />;
    case 'payee':
      return (
        <PayeePicker
          allowsTransfers={false}
          onSelect={(id) => actions.setPayee({ id })}
          onCreate={(name) => actions.setPayee({ name })}
          onClose={onClose}
        />
      );
    case 'date':
      return <DateSheet onSelect={actions.setDate} onClose={onClose} />;
    case 'account':
      return <AccountPicker title={t('Move to Account')} onSelect={actions.moveToAccount} onClose={onClose} />;
  }
}

function DateSheet({
  onSelect,
  onClose,
}: {
  onSelect: (date: CalendarDate) => void;
  onClose: () => void;
}): ReactElement {
  const t = useTranslator();
  const [date, setDate] = useState(useToday());

  function submitDate(): void {
    onClose();
    onSelect(date);
  }

  return (
    <Sheet title={t('Change Date')} onClose={onClose}>
      <ScrollScreen>
        <Section>
          <DateRow title={t('Date')} date={date} onChange={setDate} />
        </Section>
      </ScrollScreen>
      <SavePanel onSave={submitDate} />
    </Sheet>
  );
}
