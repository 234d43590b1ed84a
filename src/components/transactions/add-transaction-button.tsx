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

interface AddTransactionButtonProps {
  accountId?: string;
  /** The button must cover no amounts, so `start` is for rows whose amount columns reach the center. */
  alignment?: 'center' | 'start';
}

export function AddTransactionButton({
  accountId,
  alignment = 'center',
}: AddTransactionButtonProps): ReactElement | null {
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
      style={[
        styles.button,
        FLOATING_SHADOW,
        { bottom: insets.bottom + SPACING.lg },
        alignment === 'start' && { start: insets.left + SPACING.lg },
      ]}
    >
      <Icon source={ICONS.add} color="onAccent" size={26} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    position: 'absolute',
    alignSelf: 'center',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
