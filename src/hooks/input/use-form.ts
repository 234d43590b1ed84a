import { useNavigation, usePreventRemove } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import type { Translator } from '../../core/foundation/i18n/translator';
import type { Confirmation } from '../../ui/controls/controls';
import { useTranslator } from '../../ui/use-translator';
import { useServices } from '../runtime/use-services';
import { useConfirmAction } from './use-confirm-action';

interface Form {
  /**
   * Runs `saveInput`, and closes the form unless that returns null. After a successful save it returns null without
   * running `saveInput`, because buttons still receive taps while the form closes.
   */
  submitForm: <Value>(saveInput: () => Value | null) => Value | null;
  /** Closes the form, after a confirmation if it has unsaved input. */
  cancelForm: () => Promise<void>;
}

/**
 * Returns the actions that close a form. A form in a `Sheet` passes `onClose`. Any other form is a route, which also asks
 * before a swipe or the back button discards unsaved input.
 */
export function useForm(hasUnsavedInput: boolean, onClose?: () => void): Form {
  const t = useTranslator();
  const { haptics } = useServices();
  const confirmAction = useConfirmAction();
  const navigation = useNavigation();
  const [isClosing, setIsClosing] = useState(false);
  const isSavedRef = useRef(false);
  const confirmDiscard = (): Promise<boolean> => confirmAction(createDiscardConfirmation(t));
  const isRouteGuarded = onClose === undefined && hasUnsavedInput && !isClosing;
  const disableRouteGuard = usePreventRemove(isRouteGuarded, async ({ repeat }) => {
    if (await confirmDiscard()) {
      setIsClosing(true);
      repeat();
    }
  });

  function closeRoute(): void {
    setIsClosing(true);
    disableRouteGuard();
    // `router.back` is queued, so every navigator would render once for the guard and again for the navigation.
    navigation.dispatchSync(CommonActions.goBack());
  }

  const closeForm = onClose ?? closeRoute;
  return {
    submitForm(saveInput) {
      const value = isSavedRef.current ? null : saveInput();
      if (value !== null) {
        isSavedRef.current = true;
        haptics.playFeedback('success');
        closeForm();
      }
      return value;
    },
    async cancelForm() {
      if (!hasUnsavedInput || (await confirmDiscard())) {
        closeForm();
      }
    },
  };
}

function createDiscardConfirmation(t: Translator): Confirmation {
  return { title: t('Discard changes?'), confirmLabel: t('Discard'), isDestructive: true };
}
