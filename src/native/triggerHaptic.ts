import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type { HapticFeedback } from '@shared/device/Device';

const FEEDBACK_TYPES: Record<HapticFeedback, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  impact: HapticFeedbackTypes.impactMedium,
  success: HapticFeedbackTypes.notificationSuccess,
  error: HapticFeedbackTypes.notificationError,
};

export function triggerHaptic(feedback: HapticFeedback): void {
  trigger(FEEDBACK_TYPES[feedback]);
}
