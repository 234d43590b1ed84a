import { Stack, usePathname, type NativeStackNavigationOptions } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { createStyles } from '../theme/create-styles';
import { LazyTab } from './tab-stack';
import { RetainedView } from '../layout/retained-view';
import { STACK_LISTENERS, STACK_OPTIONS } from './stack-options';
import { SidebarContext } from './use-detail-link';
import { useWindowClass } from '../theme/use-window-class';

const DETAIL_OPTIONS: NativeStackNavigationOptions = {
  ...STACK_OPTIONS,
  animation: 'none',
  gestureEnabled: false,
  headerBackVisible: false,
  headerLeft: () => null,
};

interface SidebarStackProps {
  /** The path of the tab's index route, such as "/accounts". */
  indexPath: string;
  sidebar: ReactNode;
}

/**
 * The layout of a tab whose index is a list. In a wide window the list is a sidebar, and the stack is the detail pane.
 * The stack never remounts, so an open screen keeps its state when the width changes. See also `SidebarIndex`.
 */
export function SidebarStack({ indexPath, sidebar }: SidebarStackProps): ReactElement {
  const styles = useStyles();
  const isWide = useWindowClass() === 'wide';
  return (
    <SafeAreaProvider>
      <LazyTab>
        <View style={styles.panes}>
          <RetainedView isVisible={isWide} style={styles.sidebar}>
            <SafeAreaView edges={['top']} style={styles.fill}>
              <SidebarProvider indexPath={indexPath}>{sidebar}</SidebarProvider>
            </SafeAreaView>
          </RetainedView>
          <View style={styles.fill}>
            <Stack screenListeners={STACK_LISTENERS} screenOptions={isWide ? DETAIL_OPTIONS : STACK_OPTIONS} />
          </View>
        </View>
      </LazyTab>
    </SafeAreaProvider>
  );
}

function SidebarProvider({ indexPath, children }: { indexPath: string; children: ReactNode }): ReactElement {
  const pathname = usePathname();
  // The selection stays while a sheet or another tab has the focus.
  const [tabPath, setTabPath] = useState(indexPath);
  if (pathname !== tabPath && `${pathname}/`.startsWith(`${indexPath}/`)) {
    setTabPath(pathname);
  }
  return <SidebarContext value={{ detailPath: tabPath === indexPath ? null : tabPath }}>{children}</SidebarContext>;
}

const useStyles = createStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  sidebar: { width: 380, borderEndWidth: StyleSheet.hairlineWidth, borderColor: colors.separator },
  fill: { flex: 1 },
}));
