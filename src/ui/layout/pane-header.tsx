import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { Text } from '../elements/text';
import { SPACING } from '../theme/theme';

/** The title of a pane that has no native header. `children` are its buttons. */
export function PaneHeader({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createStyles(() => ({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.xxl,
    paddingEnd: SPACING.sm,
  },
  title: { flex: 1 },
}));
