import { useState, type ReactElement, type ReactNode } from 'react';
import { foldText } from '../../core/foundation/text/fold-text';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { ListHeading } from '../../ui/elements/list-heading';
import { ListRow } from '../../ui/lists/list-row';
import { SearchField } from '../../ui/controls/search-field';
import { Separator } from '../../ui/elements/separator';
import { Sheet } from '../../ui/layout/sheet';
import { VirtualList } from '../../ui/lists/virtual-list';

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
          label="Search"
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
              title={`Create “${newTitle}”`}
              titleColor="accent"
              icon={ICONS.add}
              accessory={null}
              onPress={createOption}
            />
          ) : null
        }
        ListEmptyComponent={
          canCreate ? null : (
            <EmptyState title={newTitle === '' ? 'Nothing to choose yet' : `No match for “${newTitle}”`} />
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
