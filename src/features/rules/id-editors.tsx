import { useState, type ReactElement } from 'react';
import { OptionPicker, type PickerOption } from '../../components/pickers/option-picker';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { AddRow } from './add-row';
import { listRuleOptions } from './list-rule-options';
import { SentenceRow } from './sentence-row';
import { toList } from './value-kind';

interface IdEditorProps {
  label: string;
  field: string;
  value: unknown;
  onChange: (value: unknown) => void;
}

const NOTHING_OPTION: PickerOption<string | null> = { id: null, title: 'Nothing' };

export function IdEditor({ label, field, value, onChange }: IdEditorProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const rowOptions = useBudgetQuery(listRuleOptions, field);
  // Every transaction has an account, and a category group condition never matches an uncategorized one.
  const options = field === 'account' || field === 'category_group' ? rowOptions : [NOTHING_OPTION, ...rowOptions];
  const selectedOption = options.find(({ id }) => id === value);
  return (
    <>
      <Section>
        <ListRow
          title={label}
          value={selectedOption?.title ?? (value ? 'Deleted' : 'Choose')}
          onPress={() => setIsPickerOpen(true)}
        />
      </Section>
      {isPickerOpen && (
        <OptionPicker
          title={label}
          options={options}
          selectedId={selectedOption?.id}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function IdListEditor({ label, field, value, onChange }: IdEditorProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const options = useBudgetQuery(listRuleOptions, field);
  const ids = toList(value);
  return (
    <>
      <Section>
        {ids.map((id, index) => (
          <SentenceRow
            key={index}
            sentences={[[{ text: options.find((option) => option.id === id)?.title ?? 'Deleted' }]]}
            onRemove={() => onChange(ids.filter((otherId) => otherId !== id))}
          />
        ))}
        <AddRow title={`Add ${label}`} onPress={() => setIsPickerOpen(true)} />
      </Section>
      {isPickerOpen && (
        <OptionPicker
          title={label}
          options={options.filter((option) => !ids.includes(option.id))}
          onSelect={(id) => onChange([...ids, id])}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
