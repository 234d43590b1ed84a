import { useState, type ReactElement } from 'react';
import { ListRow, type ListRowProps } from '../../ui/lists/list-row';
import { useTranslator } from '../../ui/use-translator';
import { OptionPicker, type PickerOption } from './option-picker';

interface ChoiceRowProps<Id> extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  options: PickerOption<Id>[];
  selectedId: Id;
  onSelect: (id: Id) => void;
}

/** A form row that shows the selected option and opens a picker. */
export function ChoiceRow<Id extends string | number | null>({
  options,
  selectedId,
  onSelect,
  ...rowProps
}: ChoiceRowProps<Id>): ReactElement {
  const t = useTranslator();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListRow
        {...rowProps}
        value={options.find(({ id }) => id === selectedId)?.title ?? t('Choose')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <OptionPicker
          title={rowProps.title}
          options={options}
          selectedId={selectedId}
          onSelect={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
