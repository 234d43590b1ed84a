import { useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, type ModalProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { HeaderButton } from '../controls/header-button';
import { SheetFrame } from './sheet-frame';
import { CanShowKeyboardContext } from '../controls/text-input';
import { ToastHost } from '../feedback/toast-host';
import { useFitsSheetCard } from '../theme/use-fits-sheet-card';
import { useModalPresentation } from './use-modal-presentation';

const SYSTEM_PRESENTATION: ModalProps = {
  animationType: 'slide',
  presentationStyle: 'formSheet',
  // The default on an iPhone is portrait only.
  supportedOrientations: ['portrait', 'portrait-upside-down', 'landscape'],
};
const CARD_PRESENTATION: ModalProps = { animationType: 'fade', transparent: true };

interface SheetProps {
  title: string;
  onClose: () => void;
  /** `Done` suits a sheet whose actions are saved at once. */
  closeLabel?: 'Cancel' | 'Done';
  /** The trailing header button. */
  action?: { label: string; onPress: () => void; isDisabled?: boolean };
  children: ReactNode;
}

/**
 * A native sheet that is open while it is mounted. iOS cannot present a sheet while a sibling closes, so render a
 * second sheet inside the first.
 */
export function Sheet({ title, onClose, closeLabel = 'Cancel', action, children }: SheetProps): ReactElement {
  // iOS centers a form sheet itself, and Android has no such presentation.
  const isCard = useFitsSheetCard() && Platform.OS !== 'ios';
  const { key, isVisible } = useModalPresentation();
  // Android mounts the content in a window that is not focusable until it is shown.
  const [canShowKeyboard, setCanShowKeyboard] = useState(Platform.OS !== 'android');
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
          leadingButton={<HeaderButton label={closeLabel} onPress={onClose} />}
          trailingButton={action && <HeaderButton {...action} />}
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
