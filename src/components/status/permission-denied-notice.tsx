import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { Button } from '../../ui/controls/button';
import { createStyles } from '../../ui/theme/create-styles';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { showErrorToast } from '../../ui/feedback/show-toast';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';

async function openSystemSettings(): Promise<void> {
  try {
    await Linking.openSettings();
  } catch {
    showErrorToast('Settings didn’t open. Open it from your home screen and choose Budget.');
  }
}

/** A row for a `Section`. `message` says what is unavailable without the permission. */
export function PermissionDeniedNotice({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Icon source={ICONS.warning} color="warning" size={20} />
      <View style={styles.content}>
        <Text variant="secondary" color="warning" aria-live="polite">
          {message}
        </Text>
        <Button variant="plain" label="Open Settings" onPress={openSystemSettings} style={styles.button} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    backgroundColor: colors.warningFill,
  },
  content: { flex: 1, alignItems: 'flex-start' },
  button: { paddingHorizontal: 0 },
}));
