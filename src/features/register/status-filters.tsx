import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { StatusFilter } from '../../core/domain/registers/list-register-transactions';
import type { LazyText } from '../../core/foundation/i18n/translator';
import { Chip } from '../../ui/controls/chip';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

export const STATUS_FILTER_OPTIONS: { status: StatusFilter; getTitle: LazyText; getMenuTitle: LazyText }[] = [
  { status: 'all', getTitle: (t) => t('All'), getMenuTitle: (t) => t('Show All') },
  { status: 'uncleared', getTitle: (t) => t('Uncleared'), getMenuTitle: (t) => t('Show Uncleared') },
  { status: 'cleared', getTitle: (t) => t('Cleared'), getMenuTitle: (t) => t('Show Cleared') },
  { status: 'reconciled', getTitle: (t) => t('Reconciled'), getMenuTitle: (t) => t('Show Reconciled') },
];

interface StatusFiltersProps {
  selectedStatus: StatusFilter;
  onSelect: (status: StatusFilter) => void;
}

export function StatusFilters({ selectedStatus, onSelect }: StatusFiltersProps): ReactElement {
  const t = useTranslator();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: SPACING.sm, paddingHorizontal: SPACING.lg }}
    >
      {STATUS_FILTER_OPTIONS.map(({ status, getTitle }) => (
        <Chip
          key={status}
          label={getTitle(t)}
          isSelected={status === selectedStatus}
          onPress={() => onSelect(status)}
        />
      ))}
    </ScrollView>
  );
}
