import { Stack, useIsFocused, useRouter, type Href } from 'expo-router';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../elements/text';
import { RetainedView } from '../layout/retained-view';
import { createStyles } from '../theme/create-styles';
import { useWindowClass } from '../theme/use-window-class';

interface SidebarIndexProps {
  title: string;
  headerRight?: () => ReactElement;
  /** Opens when the tab's first visit is in a wide window. */
  initialDetailPath: Href;
  /** Fills the detail pane while nothing is selected. */
  emptyDetailText: string;
  children: ReactNode;
}

/** The index route of a `SidebarStack`. It shows `children`, the tab's list, unless the sidebar does. */
export function SidebarIndex({
  title,
  headerRight,
  initialDetailPath,
  emptyDetailText,
  children,
}: SidebarIndexProps): ReactElement {
  const styles = useStyles();
  const router = useRouter();
  const isFocused = useIsFocused();
  const isWide = useWindowClass() === 'wide';
  const wasVisitedRef = useRef(false);
  // Opening it at every visit would make Android's back button return to the same detail forever.
  useEffect(() => {
    if (isFocused && !wasVisitedRef.current) {
      wasVisitedRef.current = true;
      if (isWide) {
        router.navigate(initialDetailPath);
      }
    }
  }, [isFocused, isWide, router, initialDetailPath]);

  return (
    <>
      <Stack.Screen options={{ title, headerRight, headerShown: !isWide }} />
      <RetainedView isVisible={!isWide} style={styles.list}>
        {children}
      </RetainedView>
      {isWide && (
        <View style={styles.emptyDetail}>
          <Text variant="title" color="textSecondary">
            {emptyDetailText}
          </Text>
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(() => ({
  list: { flex: 1 },
  emptyDetail: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
