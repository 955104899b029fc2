// Prints how Chromium's WebRTC audio processing changes the level of each test sound.
// Each argument is the path of a further WAV file, ten seconds long, to measure.
import fs from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import which from 'which';
import { getAudioConstraints } from '@shared/device/WebRtc';
import { encodeWav } from './encodeWav';
import { measureLevel } from './measureLevel';
import {
  SAMPLE_RATE,
  synthesizeFan,
  synthesizeSpeech,
  synthesizeTyping,
  synthesizeVacuumCleaner,
} from './sounds';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/noise');
const SOUNDS = {
  typing: synthesizeTyping,
  fan: synthesizeFan,
  vacuumCleaner: synthesizeVacuumCleaner,
  speech: synthesizeSpeech,
};
const UNPROCESSED = { noiseSuppression: false, echoCancellation: false, autoGainControl: false };
/** Each variant overrides the shipped constraints. */
const VARIANTS = {
  shipped: {},
  'gain control on': { autoGainControl: true },
  'echo cancellation off': { echoCancellation: false },
  'gain control on, echo cancellation off': { autoGainControl: true, echoCancellation: false },
};

function writeSounds(): string[] {
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  return Object.entries(SOUNDS).map(([name, synthesize]) => {
    const soundPath = path.join(OUTPUT_DIRECTORY, `${name}.wav`);
    fs.writeFileSync(soundPath, encodeWav(synthesize(), SAMPLE_RATE));
    return soundPath;
  });
}

async function measureSound(soundPath: string): Promise<void> {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      `--use-file-for-fake-audio-capture=${path.resolve(soundPath)}`,
    ],
  });
  try {
    const inputLevel = await measureLevel(browser, UNPROCESSED);
    const measureChange = async (constraints: Record<string, boolean>): Promise<number> =>
      Number(((await measureLevel(browser, constraints)) - inputLevel).toFixed(1));
    const rows = [];
    for (const [variant, overrides] of Object.entries(VARIANTS)) {
      const [suppressionOff, suppressionOn] = await Promise.all([
        measureChange({ ...getAudioConstraints(false), ...overrides }),
        measureChange({ ...getAudioConstraints(true), ...overrides }),
      ]);
      rows.push({ variant, suppressionOff, suppressionOn });
    }
    console.log(`${path.basename(soundPath)}: change in dB from ${inputLevel.toFixed(1)} dBFS`);
    console.table(rows);
  } finally {
    await browser.close();
  }
}

async function measureSounds(): Promise<void> {
  for (const soundPath of [...writeSounds(), ...process.argv.slice(2)]) {
    await measureSound(soundPath);
  }
}

void measureSounds();
