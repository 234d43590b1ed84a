import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, type ModalProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { HeaderButton } from '../controls/header-button';
import { CanShowKeyboardContext } from '../controls/text-input';
import { dismissToast } from '../feedback/show-toast';
import { ToastHost } from '../feedback/toast-host';
import { useFitsSheetCard } from '../theme/use-window-class';
import { useTranslator } from '../use-translator';
import { SheetFrame } from './sheet-frame';

const SYSTEM_PRESENTATION: ModalProps = {
  animationType: 'slide',
  presentationStyle: 'formSheet',
  // The default on an iPhone is portrait only.
  supportedOrientations: ['portrait', 'portrait-upside-down', 'landscape'],
};
const CARD_PRESENTATION: ModalProps = { animationType: 'fade', transparent: true };

/** iOS cannot present a modal until the route above has finished its closing animation. */
const REMOUNT_DELAY_MS = 700;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Defaults to Cancel. A sheet whose actions are saved at once passes Done. */
  closeLabel?: string;
  children: ReactNode;
}

/**
 * A native sheet that is open while it is mounted. iOS cannot present a sheet while a sibling closes, so render a
 * second sheet inside the first.
 */
export function Sheet({ title, onClose, closeLabel, children }: SheetProps): ReactElement {
  const t = useTranslator();
  // iOS centers a form sheet itself, and Android has no such presentation.
  const isCard = useFitsSheetCard() && Platform.OS !== 'ios';
  const { key, isVisible } = useModalPresentation();
  // Android mounts the content in a window that is not focusable until it is shown.
  const [canShowKeyboard, setCanShowKeyboard] = useState(Platform.OS !== 'android');
  useEffect(() => dismissToast(), []);
  return (
    <Modal
      key={key}
      visible={isVisible}
      {...(isCard ? CARD_PRESENTATION : SYSTEM_PRESENTATION)}
      onShow={() => setCanShowKeyboard(true)}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <SheetFrame
          title={title}
          leadingButton={<HeaderButton label={closeLabel ?? t('Cancel')} onPress={onClose} />}
          isCard={isCard}
        >
          <CanShowKeyboardContext value={canShowKeyboard}>{children}</CanShowKeyboardContext>
        </SheetFrame>
        {/* Only iOS can draw the root's toasts above a modal window. */}
        {Platform.OS !== 'ios' && <ToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}

/**
 * Returns the `key` and `visible` props that hide a `Modal` under a route that a link opens above its screen, and
 * show it again afterwards. Android would keep it on top. iOS dismisses it without an event, and needs a remount.
 */
function useModalPresentation(): { key: number; isVisible: boolean } {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [focusCount, setFocusCount] = useState(0);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = navigation.addListener('focus', () => {
      clearTimeout(timer);
      timer = setTimeout(() => setFocusCount((count) => count + 1), REMOUNT_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [navigation]);
  return Platform.OS === 'ios' ? { key: focusCount, isVisible: true } : { key: 0, isVisible: isFocused };
}
