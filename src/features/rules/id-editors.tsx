import { useState, type ReactElement } from 'react';
import { OptionPicker, type PickerOption } from '../../components/pickers/option-picker';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { AddRow } from './add-row';
import { listRuleOptions } from '../../components/rules/list-rule-options';
import { ID_FIELD_TEXTS } from '../../components/rules/rule-labels';
import { SentenceRow } from './sentence-row';
import { toList } from './value-kind';

interface IdEditorProps {
  label: string;
  field: string;
  value: unknown;
  onChange: (value: unknown) => void;
}

export function IdEditor({ label, field, value, onChange }: IdEditorProps): ReactElement {
  const t = useTranslator();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const rowOptions = useBudgetQuery(listRuleOptions, t, field);
  // Every transaction has an account, and a category group condition never matches an uncategorized one.
  const options: PickerOption<string | null>[] =
    field === 'account' || field === 'category_group' ? rowOptions : [{ id: null, title: t('Nothing') }, ...rowOptions];
  const selectedOption = options.find(({ id }) => id === value);
  return (
    <>
      <Section>
        <ListRow
          title={label}
          value={selectedOption?.title ?? (value ? t('Deleted') : t('Choose'))}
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
  const t = useTranslator();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const options = useBudgetQuery(listRuleOptions, t, field);
  const ids = toList(value);
  return (
    <>
      <Section>
        {ids.map((id, index) => (
          <SentenceRow
            key={index}
            sentences={[[{ text: options.find((option) => option.id === id)?.title ?? t('Deleted') }]]}
            onRemove={() => onChange(ids.filter((otherId) => otherId !== id))}
          />
        ))}
        <AddRow title={ID_FIELD_TEXTS.get(field)?.addButtonTitle(t) ?? label} onPress={() => setIsPickerOpen(true)} />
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
