import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { Coordinates } from '../../core/domain/payees/location-provider';
import { suggestPayees } from '../../core/domain/payees/suggest-payees';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { Chip } from '../../ui/controls/chip';
import { IconButton } from '../../ui/controls/icon-button';
import type { IconSource } from '../../ui/elements/icon';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

const NEARBY_ICON: IconSource = { ios: 'location.fill', material: 'near_me' };

interface PayeeSuggestionsProps {
  coordinates: Coordinates | null;
  isInflow: boolean;
  selectedId: string | null;
  onSelect: (payeeId: string) => void;
  /** Adds a button that asks for location access. */
  onRequestLocation?: () => void;
}

export function PayeeSuggestions({
  coordinates,
  isInflow,
  selectedId,
  onSelect,
  onRequestLocation,
}: PayeeSuggestionsProps): ReactElement | null {
  const t = useTranslator();
  const styles = useStyles();
  const suggestions = useBudgetQuery(suggestPayees, coordinates, isInflow);
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {onRequestLocation && (
        <IconButton label={t('Suggest nearby payees')} icon={NEARBY_ICON} onPress={onRequestLocation} />
      )}
      {suggestions.map(({ id, name, isNearby }) => (
        <Chip
          key={id}
          label={name}
          icon={isNearby ? NEARBY_ICON : undefined}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(() => ({
  // The chips scroll to the screen's edges, and their touch targets overlap the gaps above and below.
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm },
  chips: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
