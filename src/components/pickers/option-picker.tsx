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

interface OptionListProps<Id> {
  options: PickerOption<Id>[];
  selectedId?: Id | null;
  /** Replaces `selectedId` when several options can be chosen. */
  selectedIds?: Id[];
  onSelect: (id: Id) => void;
  /** Offers to create an option from the search text. */
  onCreate?: (title: string) => void;
  shouldFocusSearch?: boolean;
}

interface OptionPickerProps<Id> extends Omit<OptionListProps<Id>, 'shouldFocusSearch' | 'selectedIds'> {
  title: string;
  onClose: () => void;
}

const MIN_SEARCHABLE_OPTION_COUNT = 9;

/** Returns `options` with those of `ids` first, in that order and under the heading `section`. */
export function moveOptionsToTop<Id>(
  options: PickerOption<Id>[],
  ids: readonly Id[],
  section: string,
): PickerOption<Id>[] {
  const movedOptions = ids.flatMap((id) => options.find((option) => option.id === id) ?? []);
  return [...movedOptions.map((option) => ({ ...option, section })), ...options.filter(({ id }) => !ids.includes(id))];
}

/** A sheet for choosing one option. It closes itself after a choice. */
export function OptionPicker<Id extends string | number | null>({
  title,
  onSelect,
  onCreate,
  onClose,
  ...listProps
}: OptionPickerProps<Id>): ReactElement {
  function selectOption(id: Id): void {
    onSelect(id);
    onClose();
  }

  function createOption(newTitle: string): void {
    onCreate?.(newTitle);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList
        {...listProps}
        shouldFocusSearch={onCreate !== undefined}
        onSelect={selectOption}
        onCreate={onCreate && createOption}
      />
    </Sheet>
  );
}

/** The content of a picker, with search when the list is long. A sheet with several steps renders it directly. */
export function OptionList<Id extends string | number | null>({
  options,
  selectedId,
  selectedIds,
  onSelect,
  onCreate,
  shouldFocusSearch = false,
}: OptionListProps<Id>): ReactElement {
  const t = useTranslator();
  const [searchText, setSearchText] = useState('');
  const newTitle = searchText.trim();
  const searchTerm = foldText(newTitle);
  const matches = searchTerm === '' ? options : options.filter((option) => foldText(option.title).includes(searchTerm));
  const canCreate =
    onCreate !== undefined &&
    newTitle !== '' &&
    !matches.some((option) => option.title.toLowerCase() === newTitle.toLowerCase());
  const isSelected = (id: Id): boolean => selectedIds?.includes(id) ?? id === selectedId;

  return (
    <>
      {(onCreate !== undefined || options.length >= MIN_SEARCHABLE_OPTION_COUNT) && (
        <SearchField
          label={t('Search')}
          placeholder={onCreate && t('Search or create')}
          value={searchText}
          onChangeText={setSearchText}
          autoFocus={shouldFocusSearch}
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
              onPress={() => onCreate(newTitle)}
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
              aria-selected={isSelected(item.id)}
              accessory={isSelected(item.id) ? <Icon source={ICONS.check} color="accent" size={18} /> : null}
              onPress={() => onSelect(item.id)}
            />
          </>
        )}
      />
    </>
  );
}
