import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { Text } from '../elements/text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/theme';
import { Touchable } from './touchable';
import { useFontScale } from '../theme/use-is-large-text';

interface SegmentedControlProps<Id> {
  label: string;
  options: readonly { id: Id; title: string }[];
  /** Null when nothing is chosen yet. */
  selectedId: Id | null;
  onSelect: (id: Id) => void;
}

/** A choice between two to four short options. With large text they wrap onto further lines. */
export function SegmentedControl<Id extends string>({
  label,
  options,
  selectedId,
  onSelect,
}: SegmentedControlProps<Id>): ReactElement {
  const styles = useStyles();
  // Enlarged text can be wider than an equal share, and would break within a word.
  const hasEqualWidths = useFontScale() <= 1;
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map(({ id, title }) => (
        <Touchable
          key={id}
          role="radio"
          aria-checked={id === selectedId}
          onPress={() => onSelect(id)}
          style={[styles.target, hasEqualWidths && styles.equalTarget]}
        >
          <View style={[styles.segment, id === selectedId && styles.selectedSegment]}>
            <Text
              variant="secondary"
              color={id === selectedId ? 'accent' : 'textSecondary'}
              style={[styles.title, id === selectedId && styles.selectedTitle]}
            >
              {title}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  control: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.control, backgroundColor: colors.surface },
  target: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, padding: SPACING.xs },
  equalTarget: { flexBasis: 0 },
  segment: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xs, borderRadius: RADIUS.control - SPACING.xs },
  selectedSegment: { backgroundColor: colors.accentFill },
  title: { textAlign: 'center' },
  selectedTitle: { fontWeight: '600' },
}));
