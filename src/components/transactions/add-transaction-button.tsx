import { useRouter } from 'expo-router';
import { use, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { SidebarContext } from '../../ui/navigation/use-detail-link';
import { createStyles } from '../../ui/theme/create-styles';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

const BUTTON_SIZE = 56;

/** The space that scrolling content leaves under its last row. */
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + SPACING.lg;

export function AddTransactionButton({ accountId }: { accountId?: string }): ReactElement | null {
  const t = useTranslator();
  const styles = useStyles();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  // The screen beside a sidebar has its own button.
  if (use(SidebarContext) !== null) {
    return null;
  }
  return (
    <Touchable
      aria-label={t('Add Transaction')}
      onPress={() => router.navigate({ pathname: '/add-transaction', params: { accountId } })}
      style={[styles.button, FLOATING_SHADOW, { bottom: insets.bottom + SPACING.lg }]}
    >
      <Icon source={ICONS.add} color="onAccent" size={26} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    position: 'absolute',
    // At the trailing edge it would cover the amount of a row.
    alignSelf: 'center',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
