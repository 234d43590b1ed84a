export type HapticFeedback = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}
