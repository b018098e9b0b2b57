export type HapticFeedback = 'selection' | 'success' | 'warning' | 'lightImpact';

export interface Haptics {
  playFeedback: (feedback: HapticFeedback) => void;
}
