import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Button } from './button';
import { createStyles } from './create-styles';
import { Text } from './text';
import { SPACING } from './theme';
import { ToastHost } from './toast-host';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** The trailing header button. */
  action?: { label: string; onPress: () => void; isDisabled?: boolean };
  children: ReactNode;
}

/**
 * A native sheet that is open while it is mounted. iOS cannot present a sheet while a sibling closes, so render a
 * second sheet inside the first.
 */
export function Sheet({ title, onClose, action, children }: SheetProps): ReactElement {
  const styles = useStyles();
  return (
    <Modal animationType="slide" presentationStyle="formSheet" onRequestClose={onClose}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <SafeAreaView edges={['top', 'left', 'right']} style={styles.sheet}>
            <View style={styles.header}>
              <View style={styles.leadingSlot}>
                <Button variant="plain" label="Cancel" onPress={onClose} />
              </View>
              <Text role="heading" variant="headline" numberOfLines={1} style={styles.title}>
                {title}
              </Text>
              <View style={styles.trailingSlot}>{action && <Button variant="plain" {...action} />}</View>
            </View>
            {children}
          </SafeAreaView>
          {/* Only iOS can draw the root's toasts above a modal window. */}
          {Platform.OS !== 'ios' && <ToastHost />}
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  sheet: { flex: 1, backgroundColor: colors.background },
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.xs },
  leadingSlot: { minWidth: 88, alignItems: 'flex-start' },
  title: { flex: 1, textAlign: 'center' },
  trailingSlot: { minWidth: 88, alignItems: 'flex-end' },
}));
