import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../ui/theme/create-styles';
import { Text } from '../../ui/elements/text';
import { RADIUS, SPACING } from '../../ui/theme/theme';

/** Numbered instructions, as one row of a `Section`. */
export function StepList({ steps }: { steps: string[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.badge}>
            <Text variant="caption" color="accent" style={styles.number}>
              {index + 1}
            </Text>
          </View>
          <Text variant="secondary" style={styles.instruction}>
            {step}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  list: { gap: SPACING.md, padding: SPACING.lg },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  badge: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentFill,
  },
  number: { fontWeight: '600' },
  instruction: { flex: 1, paddingTop: 2 },
}));
