import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FilterChips } from '../../../components/filters/filter-chips';
import type { Filter } from '../../../core/domain/filters/filter';
import { Text } from '../../../ui/elements/text';
import { SPACING } from '../../../ui/theme/theme';

interface FilterSectionProps {
  title: string;
  filter: Filter;
  onChange: (filter: Filter) => void;
}

/** The filter chips as a section of a form. They scroll to the edges of the screen. */
export function FilterSection({ title, filter, onChange }: FilterSectionProps): ReactElement {
  return (
    <View style={{ marginHorizontal: -SPACING.lg }}>
      <Text
        role="heading"
        variant="secondary"
        color="textSecondary"
        style={{ paddingHorizontal: SPACING.xxl, fontWeight: '600' }}
      >
        {title}
      </Text>
      <FilterChips filter={filter} onChange={onChange} hiddenFacets={['date']} />
    </View>
  );
}
