/// <reference lib="dom" />
import type { Browser } from '@playwright/test';
import { SOUND_SECONDS } from './sounds';

declare const MediaStreamTrackProcessor: new (options: {
  track?: MediaStreamTrack;
  maxBufferSize: number;
}) => { readable: ReadableStream<AudioData> };

/** The time that the noise estimate and the gain control get to converge. */
const WARM_UP_SECONDS = 5;
/** getUserMedia needs a secure context. The request is intercepted and never sent. */
const PAGE_URL = 'http://127.0.0.1/';

interface CaptureOptions {
  constraints: Record<string, boolean>;
  startSeconds: number;
  endSeconds: number;
}

/** Runs in the page, so it must not refer to anything else in this module. */
async function captureMeanSquare(options: CaptureOptions): Promise<number> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: options.constraints });
  const [track] = stream.getAudioTracks();
  const reader = new MediaStreamTrackProcessor({ track, maxBufferSize: 1000 }).readable.getReader();
  let [seconds, energy, sampleCount] = [0, 0, 0];
  while (seconds < options.endSeconds) {
    const { value: frame } = await reader.read();
    if (!frame) {
      throw new Error(`The microphone track ended after ${seconds} s`);
    }
    if (seconds >= options.startSeconds) {
      const samples = new Float32Array(frame.numberOfFrames);
      frame.copyTo(samples, { planeIndex: 0, format: 'f32-planar' });
      energy += samples.reduce((sum, sample) => sum + sample ** 2, 0);
      sampleCount += samples.length;
    }
    seconds += frame.numberOfFrames / frame.sampleRate;
    frame.close();
  }
  return energy / sampleCount;
}

/** Resolves to the RMS level, in dBFS, of the browser's microphone processed with `constraints`. */
export async function measureLevel(
  browser: Browser,
  constraints: Record<string, boolean>,
): Promise<number> {
  const page = await browser.newPage();
  await page.route(PAGE_URL, route => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(PAGE_URL);
  const meanSquare = await page.evaluate(captureMeanSquare, {
    constraints,
    startSeconds: WARM_UP_SECONDS,
    endSeconds: WARM_UP_SECONDS + SOUND_SECONDS,
  });
  await page.close();
  return 10 * Math.log10(meanSquare);
}
