import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyles } from './create-styles';
import { SPACING } from './theme';

export function Separator(): ReactElement {
  return <View style={useStyles().separator} />;
}

const useStyles = createStyles((colors) => ({
  separator: { height: StyleSheet.hairlineWidth, marginStart: SPACING.lg, backgroundColor: colors.separator },
}));
