import InCallManager from 'react-native-incall-manager';
import { ringer } from './ringer';

jest.mock('react-native-incall-manager', () => ({ startRingtone: jest.fn() }));

test('vibrates for the 45 seconds of a ring', () => {
  ringer.start();

  const patternMs = jest.mocked(InCallManager.startRingtone).mock.calls[0]?.[1] as number[];
  expect(patternMs.reduce((totalMs, durationMs) => totalMs + durationMs)).toBe(45_000);
});
