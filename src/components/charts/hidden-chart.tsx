import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../ui/create-styles';
import { Icon, type IconSource } from '../../ui/icon';
import { Text } from '../../ui/text';
import { RADIUS, SPACING } from '../../ui/theme';

const HIDDEN_ICON: IconSource = { ios: 'eye.slash', material: 'visibility_off' };

/** Replaces a chart while Hide Balances is on, because a shape reveals signs and proportions. */
export function HiddenChart(): ReactElement {
  return (
    <View style={useStyles().placeholder}>
      <Icon source={HIDDEN_ICON} size={18} />
      <Text variant="secondary" color="textSecondary">
        Chart hidden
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
