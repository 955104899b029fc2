import InCallManager from 'react-native-incall-manager';
import type { Ringer } from '@shared/device/Telephony';

const RING_DURATION_SEC = 45;
const PULSE_MS = 600;
const PAUSE_MS = 1200;
const PULSE_COUNT = Math.floor((RING_DURATION_SEC * 1000) / (PULSE_MS + PAUSE_MS));

/** react-native-incall-manager plays a pattern once, so this one lasts for the whole ring. */
const VIBRATION_PATTERN_MS = [
  0,
  ...Array.from({ length: PULSE_COUNT }, () => [PULSE_MS, PAUSE_MS]).flat(),
];

export const ringer: Ringer = {
  start: () =>
    InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN_MS, 'default', RING_DURATION_SEC),
  stop: () => InCallManager.stopRingtone(),
};
