import type { MediaStreamTrack } from 'react-native-webrtc';
import type { AudioOutput, RtpReceiver } from '@shared/device/WebRtc';

/** libwebrtc plays every remote audio track by itself, so an output only controls its volume. */
export function createAudioOutput(receiver: RtpReceiver, initialGain: number): AudioOutput {
  const track = receiver.track as MediaStreamTrack;
  let currentGain = initialGain;

  function setGain(gain: number): void {
    currentGain = gain;
    // Despite the underscore, this is the library's public volume API.
    track._setVolume(gain);
  }

  async function readLevel(): Promise<number> {
    const report = await receiver.getStats();
    const level = [...report.values()].find(({ type }) => type === 'inbound-rtp')?.audioLevel ?? 0;
    // libwebrtc measures the level after it applies the gain.
    return currentGain > 0 ? Math.min(level / currentGain, 1) : 0;
  }

  setGain(initialGain);
  return { setGain, readLevel, close: () => setGain(0) };
}
