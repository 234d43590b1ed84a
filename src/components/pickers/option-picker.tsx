import { useState, type ReactElement, type ReactNode } from 'react';
import { foldText } from '../../core/foundation/text/fold-text';
import { SearchField } from '../../ui/controls/search-field';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { ListHeading } from '../../ui/elements/list-heading';
import { Separator } from '../../ui/elements/separator';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Sheet } from '../../ui/layout/sheet';
import { ListRow } from '../../ui/lists/list-row';
import { VirtualList } from '../../ui/lists/virtual-list';
import { useTranslator } from '../../ui/use-translator';

export interface PickerOption<Id> {
  id: Id;
  title: string;
  /** Adjacent options with the same section share a heading. */
  section?: string;
  value?: ReactNode;
}

interface OptionPickerProps<Id> {
  title: string;
  options: PickerOption<Id>[];
  selectedId?: Id | null;
  onSelect: (id: Id) => void;
  onClose: () => void;
  /** Offers to create an option from the search text. */
  onCreate?: (title: string) => void;
}

const MIN_SEARCHABLE_OPTION_COUNT = 9;

/** A sheet for choosing one option, with search when the list is long. It closes itself after a choice. */
export function OptionPicker<Id extends string | number | null>({
  title,
  options,
  selectedId,
  onSelect,
  onClose,
  onCreate,
}: OptionPickerProps<Id>): ReactElement {
  const t = useTranslator();
  const [searchText, setSearchText] = useState('');
  const newTitle = searchText.trim();
  const searchTerm = foldText(newTitle);
  const matches = searchTerm === '' ? options : options.filter((option) => foldText(option.title).includes(searchTerm));
  const canCreate =
    onCreate !== undefined &&
    newTitle !== '' &&
    !matches.some((option) => option.title.toLowerCase() === newTitle.toLowerCase());

  function selectOption(id: Id): void {
    onSelect(id);
    onClose();
  }

  function createOption(): void {
    onCreate?.(newTitle);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {(onCreate !== undefined || options.length >= MIN_SEARCHABLE_OPTION_COUNT) && (
        <SearchField
          label={t('Search')}
          value={searchText}
          onChangeText={setSearchText}
          autoFocus={onCreate !== undefined}
        />
      )}
      <VirtualList
        data={matches}
        keyExtractor={(option) => String(option.id)}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          canCreate ? (
            <ListRow
              title={t('Create “{{name}}”', { name: newTitle })}
              titleColor="accent"
              icon={ICONS.add}
              accessory={null}
              onPress={createOption}
            />
          ) : null
        }
        ListEmptyComponent={
          canCreate ? null : (
            <EmptyState
              title={
                newTitle === ''
                  ? t('Nothing to choose yet')
                  : t('No match for “{{searchText}}”', { searchText: newTitle })
              }
            />
          )
        }
        renderItem={({ item, index }) => (
          <>
            {item.section !== undefined && item.section !== matches[index - 1]?.section ? (
              <ListHeading title={item.section} />
            ) : (
              index > 0 && <Separator />
            )}
            <ListRow
              title={item.title}
              value={item.value}
              aria-selected={item.id === selectedId}
              accessory={item.id === selectedId ? <Icon source={ICONS.check} color="accent" size={18} /> : null}
              onPress={() => selectOption(item.id)}
            />
          </>
        )}
      />
    </Sheet>
  );
}
