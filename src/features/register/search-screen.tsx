import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { StatusFilter } from '../../core/domain/registers/list-register-transactions';
import { useSelection } from '../../hooks/input/use-selection';
import { SearchField } from '../../ui/controls/search-field';
import { useReadableWidth } from '../../ui/theme/use-readable-width';
import { useTranslator } from '../../ui/use-translator';
import { RegisterList } from './register-list';
import { StatusFilters } from './status-filters';

/** Searches all accounts. Until the user types, it lists the latest transactions. */
export function SearchScreen(): ReactElement {
  const t = useTranslator();
  const readableWidth = useReadableWidth();
  const selection = useSelection();
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<StatusFilter>('all');
  return (
    <>
      <View style={readableWidth}>
        <SearchField label={t('Search all accounts')} value={searchText} onChangeText={setSearchText} autoFocus />
        <StatusFilters selectedStatus={status} onSelect={setStatus} />
      </View>
      <RegisterList filter={{ accountId: null, searchText, status }} selection={selection} />
    </>
  );
}
