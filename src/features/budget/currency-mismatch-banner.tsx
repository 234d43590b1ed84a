import { type } from 'arktype';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Setting } from '../../core/storage/settings/settings-store';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useServices } from '../../hooks/runtime/use-services';
import { useSetting } from '../../hooks/runtime/use-setting';
import { Button } from '../../ui/controls/button';
import { createStyles } from '../../ui/theme/create-styles';
import { IconButton } from '../../ui/controls/icon-button';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { RADIUS, SPACING } from '../../ui/theme/theme';

/** A setting of the phone, so that it survives a new download of the budget. */
const DISMISSED_FILE_IDS: Setting<string[]> = {
  key: 'currencyMismatchDismissedFileIds',
  schema: type('string[]'),
  defaultValue: [],
};

/** Appears while the budget has another currency than the device's region, until the user dismisses it. */
export function CurrencyMismatchBanner(): ReactElement | null {
  const styles = useStyles();
  const router = useRouter();
  const { fileId } = useBudgetSession().localBudget;
  const { currencyCode } = useDisplayPreferences();
  const deviceCurrencyCode = useServices().deviceInfo.getCurrencyCode();
  const [dismissedFileIds, setDismissedFileIds] = useSetting(DISMISSED_FILE_IDS);

  const isMismatch = currencyCode !== '' && deviceCurrencyCode !== null && currencyCode !== deviceCurrencyCode;
  if (!isMismatch || dismissedFileIds.includes(fileId)) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <View style={styles.content}>
        <Text variant="secondary" style={styles.message}>
          This budget is in {currencyCode}, but this device uses {deviceCurrencyCode}.
        </Text>
        <Button variant="plain" label="Currency Settings" onPress={() => router.navigate('/currency')} />
      </View>
      <IconButton
        label="Dismiss currency notice"
        icon={ICONS.close}
        color="textSecondary"
        onPress={() => setDismissedFileIds([...dismissedFileIds, fileId])}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  banner: { flexDirection: 'row', borderRadius: RADIUS.card, backgroundColor: colors.accentFill },
  content: { flex: 1, alignItems: 'flex-start' },
  message: { paddingStart: SPACING.lg, paddingTop: SPACING.md },
}));
