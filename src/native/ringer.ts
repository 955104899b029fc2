import InCallManager from 'react-native-incall-manager';
import type { Ringer } from '@shared/device/Telephony';

const VIBRATION_PATTERN_MS = [0, 600, 1200];
const RING_DURATION_SEC = 45;

export const ringer: Ringer = {
  start: () =>
    InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN_MS, 'default', RING_DURATION_SEC),
  stop: () => InCallManager.stopRingtone(),
};
