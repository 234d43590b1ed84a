import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Change } from '../../core/storage/changes/change';
import type { ChangeDescription } from '../../core/storage/changes/change-description';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useServices } from '../../hooks/runtime/use-services';
import { Button } from '../../ui/controls/button';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';

export interface ReviewAction {
  label: string;
  onPress: () => void;
}

/** Returns a function that commits the answer to a review or a question, and offers Undo. */
export function useResolveReview(): (description: ChangeDescription, command: (change: Change) => void) => void {
  const { haptics } = useServices();
  const { runUndoableCommand } = useBudgetCommands();
  return (description, command) => {
    if (runUndoableCommand(description, command) !== null) {
      haptics.playFeedback('success');
    }
  };
}

export function ReviewHeading({ title, message }: { title: string; message?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View style={styles.titleLine}>
        <Icon source={ICONS.warning} color="warning" size={18} />
        <Text role="heading" variant="headline" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
      </View>
      <Text variant="secondary" color="textSecondary">
        {message}
      </Text>
    </View>
  );
}

export function ReviewActions({
  keepAction,
  mainAction,
}: Record<'keepAction' | 'mainAction', ReviewAction>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.actions}>
      <Button variant="secondary" {...keepAction} style={styles.action} />
      <Button variant="secondary" {...mainAction} style={styles.action} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  heading: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  action: { flexGrow: 1, minWidth: '48%' },
}));
