import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { StatusFilter } from '../../core/domain/transactions/list-register-transactions';
import { Chip } from '../../ui/controls/chip';
import { SPACING } from '../../ui/theme/theme';

export const STATUS_FILTER_OPTIONS: { status: StatusFilter; title: string }[] = [
  { status: 'all', title: 'All' },
  { status: 'uncleared', title: 'Uncleared' },
  { status: 'cleared', title: 'Cleared' },
  { status: 'reconciled', title: 'Reconciled' },
];

interface StatusFiltersProps {
  selectedStatus: StatusFilter;
  onSelect: (status: StatusFilter) => void;
}

export function StatusFilters({ selectedStatus, onSelect }: StatusFiltersProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: SPACING.sm, paddingHorizontal: SPACING.lg }}
    >
      {STATUS_FILTER_OPTIONS.map(({ status, title }) => (
        <Chip key={status} label={title} isSelected={status === selectedStatus} onPress={() => onSelect(status)} />
      ))}
    </ScrollView>
  );
}
