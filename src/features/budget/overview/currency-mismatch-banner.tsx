import { type } from 'arktype';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Setting } from '../../../core/storage/settings/settings-store';
import { useDisplayPreferences } from '../../../hooks/data/use-display-preferences';
import { useBudgetSession } from '../../../hooks/runtime/use-budget-session';
import { useServices } from '../../../hooks/runtime/use-services';
import { useSetting } from '../../../hooks/runtime/use-setting';
import { Button } from '../../../ui/controls/button';
import { IconButton } from '../../../ui/controls/icon-button';
import { ICONS } from '../../../ui/elements/icons';
import { Text } from '../../../ui/elements/text';
import { createStyles } from '../../../ui/theme/create-styles';
import { RADIUS, SPACING } from '../../../ui/theme/theme';
import { useTranslator } from '../../../ui/use-translator';

/** A device setting, so that it survives a new download of the budget. */
const DISMISSED_FILE_IDS: Setting<string[]> = {
  key: 'currencyMismatchDismissedFileIds',
  schema: type('string[]'),
  defaultValue: [],
};

/** Appears while the budget has another currency than the device's region, until the user dismisses it. */
export function CurrencyMismatchBanner(): ReactElement | null {
  const t = useTranslator();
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
        <Text variant="secondary" style={styles.text}>
          {t('This budget is in {{currencyCode}}, but this device uses {{deviceCurrencyCode}}.', {
            currencyCode,
            deviceCurrencyCode,
          })}
        </Text>
        <Button variant="plain" label={t('Currency Settings')} onPress={() => router.navigate('/currency')} />
      </View>
      <IconButton
        label={t('Dismiss currency notice')}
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
  text: { paddingStart: SPACING.lg, paddingTop: SPACING.md },
}));
