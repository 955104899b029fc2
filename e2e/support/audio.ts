import { expect } from '@playwright/test';
import type { Phone } from './Phone';

/** Tones that are far enough apart to be measured separately. */
export const TONES_HZ = [440, 1000, 1900];

/**
 * Runs in the page. It replaces the microphone with a tone and copies what the page sends to the
 * loudspeaker into an analyser.
 */
function installAudioProbe(toneHz: number) {
  if (location.protocol === 'about:') {
    return;
  }
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async constraints => {
    if (constraints.video) {
      return getUserMedia(constraints);
    }
    const context = new AudioContext();
    const oscillator = new OscillatorNode(context, { frequency: toneHz });
    const destination = context.createMediaStreamDestination();
    oscillator.connect(new GainNode(context, { gain: 0.2 })).connect(destination);
    oscillator.start();
    return destination.stream;
  };
  const connect = AudioNode.prototype.connect;
  AudioNode.prototype.connect = function (target, ...options) {
    if (target instanceof AudioDestinationNode) {
      window.speakerProbe ??= new AnalyserNode(this.context, {
        fftSize: 4096,
        smoothingTimeConstant: 0,
      });
      connect.call(this, window.speakerProbe);
    }
    return connect.call(this, target, ...options);
  };
}

export function useToneMicrophone(phone: Phone, toneHz: number) {
  return phone.page.addInitScript(installAudioProbe, toneHz);
}

/** Returns the median amplitude of `toneHz` at the phone's loudspeaker over half a second. */
export function measureTone(phone: Phone, toneHz: number): Promise<number> {
  return phone.page.evaluate(async frequency => {
    const probe = window.speakerProbe;
    const amplitudes = [];
    for (let count = 0; probe && count < 9; count += 1) {
      const decibels = new Float32Array(probe.frequencyBinCount);
      probe.getFloatFrequencyData(decibels);
      const bin = Math.round((frequency * probe.fftSize) / probe.context.sampleRate);
      amplitudes.push(10 ** (Math.max(...decibels.slice(bin - 2, bin + 3)) / 20));
      await new Promise(resolve => setTimeout(resolve, 60));
    }
    return amplitudes.sort((a, b) => a - b)[4] ?? 0;
  }, toneHz);
}

// The tone measures about 0.04 at 100%.
export async function expectAudible(phone: Phone, toneHz: number, timeout = 15_000) {
  await expect.poll(() => measureTone(phone, toneHz), { timeout }).toBeGreaterThan(0.01);
}

export async function expectSilent(phone: Phone, toneHz: number, timeout = 10_000) {
  await expect.poll(() => measureTone(phone, toneHz), { timeout }).toBeLessThan(0.001);
}
