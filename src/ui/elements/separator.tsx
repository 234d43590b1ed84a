import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { SPACING } from '../theme/theme';

export function Separator(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.separator} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { backgroundColor: colors.surface },
  separator: { height: StyleSheet.hairlineWidth, marginStart: SPACING.lg, backgroundColor: colors.separator },
}));
