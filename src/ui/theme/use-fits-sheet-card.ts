import { useWindowDimensions } from 'react-native';
import { useWindowClass } from './use-window-class';

/** A phone in landscape is wide enough for a card, but needs its whole height for the form. */
const MIN_WINDOW_HEIGHT = 600;

/** Whether the window is large enough to show a form as a centered card. */
export function useFitsSheetCard(): boolean {
  const { height } = useWindowDimensions();
  return useWindowClass() !== 'compact' && height >= MIN_WINDOW_HEIGHT;
}
