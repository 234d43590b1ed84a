import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CategoryFilter } from '../../../core/domain/budget/view-settings';
import type { LazyText } from '../../../core/foundation/i18n/translator';
import { useServices } from '../../../hooks/runtime/use-services';
import { Icon, type IconSource } from '../../../ui/elements/icon';
import { Text } from '../../../ui/elements/text';
import { EmptyState } from '../../../ui/feedback/empty-state';
import { createStyles } from '../../../ui/theme/create-styles';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../ui/theme/theme';
import { useTranslator } from '../../../ui/use-translator';
import { useCategoryFilter } from './use-category-filter';

const FILTER_ICON: IconSource = { ios: 'line.3.horizontal.decrease', material: 'filter_list' };

const FILTER_TITLES: Record<CategoryFilter, LazyText> = {
  all: (t) => t('All Categories'),
  pinned: (t) => t('Pinned'),
  underfunded: (t) => t('Underfunded'),
  overspent: (t) => t('Overspent'),
};

const NO_MATCH_TITLES: Record<Exclude<CategoryFilter, 'all'>, LazyText> = {
  pinned: (t) => t('No pinned categories'),
  underfunded: (t) => t('Nothing is underfunded'),
  overspent: (t) => t('Nothing is overspent'),
};

/** A button that opens the menu of filters, and names the filter while one is on. */
export function CategoryFilterMenu(): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { Menu } = useServices().controls;
  const { filter, availableFilters, setFilter } = useCategoryFilter();
  const isActive = filter !== 'all';
  const actions = availableFilters.map((option) => ({
    title: FILTER_TITLES[option](t),
    isChecked: option === filter,
    onSelect: () => setFilter(option),
  }));
  return (
    <Menu label={t('Filter, {{name}}', { name: FILTER_TITLES[filter](t) })} sections={[actions]}>
      <View style={[styles.button, isActive && styles.activeButton]}>
        <Icon source={FILTER_ICON} color={isActive ? 'onAccent' : 'accent'} size={20} />
        {isActive && (
          <Text variant="caption" color="onAccent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.title}>
            {FILTER_TITLES[filter](t)}
          </Text>
        )}
      </View>
    </Menu>
  );
}

/** Replaces the rows when the filter matches no category. */
export function NoMatchingCategories(): ReactElement | null {
  const t = useTranslator();
  const { filter, setFilter } = useCategoryFilter();
  if (filter === 'all') {
    return null;
  }
  return (
    <EmptyState
      title={NO_MATCH_TITLES[filter](t)}
      message={filter === 'pinned' ? t('Touch and hold a category to pin it.') : undefined}
      action={{ label: t('Show All'), onPress: () => setFilter('all') }}
    />
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  activeButton: { backgroundColor: colors.accent },
  title: { fontWeight: '600' },
}));
