import type { StoredFormat } from '@shared/storage/StoredFormat';
import { useStoredValue } from '@shared/storage/useStoredValue';
import { useVoiceSession } from './useVoice';

export const noiseSuppressionFormat: StoredFormat<boolean> = {
  name: 'noise-suppression',
  migrations: [],
};

export function useNoiseSuppression(): [boolean, (isEnabled: boolean) => void] {
  const session = useVoiceSession();
  const [isEnabled = true, storeIsEnabled] = useStoredValue(noiseSuppressionFormat);
  return [
    isEnabled,
    value => {
      storeIsEnabled(value);
      session.setNoiseSuppression(value);
    },
  ];
}
