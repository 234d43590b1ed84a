import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { RetainedView } from './retained-view';
import { useWindowClass } from '../theme/use-window-class';

/** Shows `detail` beside `children` in a wide window. Neither remounts when the width changes. */
export function SplitView({ detail, children }: { detail: ReactNode; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const isWide = useWindowClass() === 'wide';
  return (
    <View style={styles.panes}>
      <View style={styles.primary}>{children}</View>
      <RetainedView isVisible={isWide} style={styles.detail}>
        {detail}
      </RetainedView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  primary: { flex: 1 },
  detail: { width: '42%', borderStartWidth: StyleSheet.hairlineWidth, borderColor: colors.separator },
}));
