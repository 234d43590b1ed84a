import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../ui/theme/create-styles';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { RADIUS, SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

/** Replaces a chart while Hide Balances is on, because a shape reveals signs and proportions. */
export function HiddenChart(): ReactElement {
  const t = useTranslator();
  return (
    <View style={useStyles().placeholder}>
      <Icon source={ICONS.hidden} size={18} />
      <Text variant="secondary" color="textSecondary">
        {t('Chart hidden')}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  placeholder: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
}));
