import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { TextPromptSheet } from '../../components/forms/text-prompt-sheet';
import { createFilter } from '../../core/domain/filters/filter';
import {
  createSavedFilter,
  deleteSavedFilter,
  listSavedFilters,
  type SavedFilter,
} from '../../core/domain/filters/saved-filters';
import { describeErrorCode } from '../../core/foundation/errors/describe-error';
import { validateName } from '../../core/foundation/errors/validate-name';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { Chip } from '../../ui/controls/chip';
import type { MenuAction } from '../../ui/controls/controls';
import type { IconSource } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { showErrorToast } from '../../ui/feedback/show-toast';
import { OverlaySheet } from '../../ui/layout/overlay-sheet';
import { MenuSections } from '../../ui/lists/menu-sections';
import { useTranslator } from '../../ui/use-translator';
import type { ListSearch } from './use-list-search';

const BOOKMARK_ICON: IconSource = { ios: 'bookmark', material: 'bookmark' };

/** Applies, saves and deletes the filters that Actual shares. It is hidden while there is nothing to apply or save. */
export function SavedFilterChip({ search }: { search: ListSearch }): ReactElement | null {
  const t = useTranslator();
  const { runUndoableCommand } = useBudgetCommands();
  const [openSheet, setOpenSheet] = useState<'menu' | 'name' | null>(null);
  const savedFilters = useBudgetQuery(listSavedFilters);
  const { savedFilter, chipFilter } = search;
  const canSave = savedFilter === null && chipFilter.conditions.length > 0;
  const closeSheet = (): void => setOpenSheet(null);

  function openMenu(): void {
    Keyboard.dismiss();
    setOpenSheet('menu');
  }

  function toggleFilter({ id, filter }: SavedFilter): void {
    if (filter === null) {
      showErrorToast(t('This filter can’t be read. Open it in Actual.'));
    } else {
      search.setSavedFilterId(id === savedFilter?.id ? null : id);
    }
  }

  function findNameError(name: string): string | null {
    const validation = validateName(name, savedFilters);
    return validation.isOk ? null : describeErrorCode(t, validation.rejection);
  }

  function saveFilter(name: string): boolean {
    const committedChange = runUndoableCommand({ type: 'saveFilter', name: name.trim() }, (change) =>
      createSavedFilter(change, name, chipFilter),
    );
    if (committedChange !== null) {
      search.setSavedFilterId(committedChange.result);
      search.setChipFilter(createFilter([]));
    }
    return committedChange !== null;
  }

  function listEditActions(): MenuAction[] {
    if (savedFilter === null) {
      return canSave ? [{ title: t('Save This Filter…'), icon: ICONS.add, onSelect: () => setOpenSheet('name') }] : [];
    }
    const { id, name } = savedFilter;
    const deleteFilter = (): void =>
      void runUndoableCommand({ type: 'deleteFilter', name }, (change) => deleteSavedFilter(change, id));
    return [
      { title: t('Delete “{{name}}”', { name }), icon: ICONS.delete, isDestructive: true, onSelect: deleteFilter },
    ];
  }

  if (savedFilters.length === 0 && !canSave) {
    return null;
  }
  const filterActions = savedFilters.map((item) => ({
    title: item.name,
    isChecked: item.id === savedFilter?.id,
    onSelect: () => toggleFilter(item),
  }));
  return (
    <>
      <Chip
        label={savedFilter?.name || (canSave ? t('Save Filter') : t('Saved'))}
        icon={BOOKMARK_ICON}
        isSelected={savedFilter !== null}
        onPress={openMenu}
      />
      {openSheet === 'menu' && (
        <OverlaySheet title={t('Saved Filters')} onClose={closeSheet}>
          <MenuSections sections={[listEditActions(), filterActions]} onClose={closeSheet} />
        </OverlaySheet>
      )}
      {openSheet === 'name' && (
        <TextPromptSheet
          title={t('Save Filter')}
          label={t('Name')}
          validateText={findNameError}
          onSave={saveFilter}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
