import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 700;
const MIN_WIDE_WIDTH = 1000;

/** A phone in landscape is wide enough for a card, but needs its whole height for the form. */
const MIN_CARD_WINDOW_HEIGHT = 600;

/** Returns the window's width class. From `regular`, forms are centered; `wide` also shows a detail beside its list. */
export function useWindowClass(): 'compact' | 'regular' | 'wide' {
  const { width } = useWindowDimensions();
  if (width >= MIN_WIDE_WIDTH) {
    return 'wide';
  }
  return width >= MIN_REGULAR_WIDTH ? 'regular' : 'compact';
}

/** Returns whether the window is large enough to show a form as a centered card. */
export function useFitsSheetCard(): boolean {
  const { height } = useWindowDimensions();
  return useWindowClass() !== 'compact' && height >= MIN_CARD_WINDOW_HEIGHT;
}
