import { useState, type ReactElement } from 'react';
import { OptionList, type PickerOption } from '../../../components/pickers/option-picker';
import { formatList } from '../../../core/foundation/i18n/format-list';
import { Sheet } from '../../../ui/layout/sheet';
import { ListRow } from '../../../ui/lists/list-row';
import { useTranslator } from '../../../ui/use-translator';

/** The id of the option that stands for all the others. No row has it. */
const ALL_OPTION_ID = '';

interface MultiChoiceRowProps {
  title: string;
  options: PickerOption<string>[];
  /** Undefined selects every option, including later ones. */
  selectedIds: string[] | undefined;
  onChange: (ids: string[] | undefined) => void;
}

/** A form row that selects all of `options`, or some of them. */
export function MultiChoiceRow({ title, options, selectedIds, onChange }: MultiChoiceRowProps): ReactElement {
  const t = useTranslator();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const allOptions = [{ id: ALL_OPTION_ID, title: t('All') }, ...options];
  const checkedIds = selectedIds ?? [ALL_OPTION_ID];
  const checkedTitles = allOptions.filter(({ id }) => checkedIds.includes(id)).map((option) => option.title);

  function toggleOption(id: string): void {
    const ids = checkedIds.includes(id) ? checkedIds.filter((otherId) => otherId !== id) : [...(selectedIds ?? []), id];
    onChange(id === ALL_OPTION_ID || ids.length === 0 ? undefined : ids);
  }

  return (
    <>
      <ListRow
        title={title}
        value={formatList(t, checkedTitles, 'and') || t('None')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <Sheet title={title} closeLabel={t('Done')} onClose={() => setIsPickerOpen(false)}>
          <OptionList options={allOptions} selectedIds={checkedIds} onSelect={toggleOption} />
        </Sheet>
      )}
    </>
  );
}
