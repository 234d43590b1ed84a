import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import type { Translator } from '../../core/foundation/i18n/translator';
import { Button } from '../../ui/controls/button';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { showErrorToast } from '../../ui/feedback/show-toast';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

async function openSystemSettings(t: Translator): Promise<void> {
  try {
    await Linking.openSettings();
  } catch {
    showErrorToast(t('Settings didn’t open. Open it from your home screen and choose Budget.'));
  }
}

/** A row for a `Section`. `message` says what is unavailable without the permission. */
export function PermissionDeniedNotice({ message }: { message: string }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Icon source={ICONS.warning} color="warning" size={20} />
      <View style={styles.content}>
        <Text variant="secondary" color="warning" aria-live="polite">
          {message}
        </Text>
        <Button
          variant="plain"
          label={t('Open Settings')}
          onPress={() => openSystemSettings(t)}
          style={styles.button}
        />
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
