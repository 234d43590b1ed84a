import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { CategoryMatches } from '../../components/categories/category-matches';
import { useSelection } from '../../hooks/input/use-selection';
import { IconButton } from '../../ui/controls/icon-button';
import { ICONS } from '../../ui/elements/icons';
import { useTranslator } from '../../ui/use-translator';
import { FilterBar } from './filter-bar';
import { ExportProgress, useListExport } from './list-export';
import { RegisterList } from './register-list';
import { useListSearch } from './use-list-search';

/** Searches the categories and all accounts. Until the user types or filters, it lists the latest transactions. */
export function SearchScreen(): ReactElement {
  const t = useTranslator();
  const selection = useSelection();
  const search = useListSearch({ accountId: null });
  const listExport = useListExport(t('Transactions'), search.filter);
  const renderShareButton = (): ReactElement => (
    <IconButton label={t('Share CSV')} icon={ICONS.share} onPress={listExport.shareList} />
  );
  return (
    <>
      <Stack.Screen options={{ headerRight: renderShareButton }} />
      <FilterBar search={search} searchLabel={t('Search all accounts')} />
      <ExportProgress listExport={listExport} />
      <RegisterList search={search} selection={selection} header={<CategoryMatches searchText={search.searchText} />} />
    </>
  );
}
