import HapticFeedback from 'react-native-haptic-feedback';
import type { Haptics } from '../src/device';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const haptics: Haptics = {
  trigger: kind => HapticFeedback.trigger(FEEDBACK_TYPES[kind]),
};
